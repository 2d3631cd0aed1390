import { and, eq, isNull, ne } from 'drizzle-orm';

import { compareFloors } from '@/server/src/rules/sorting';

import type { QueryExecutor } from '../local-database';
import type { doors, measures } from '../schema/records';

export type FloorTable = typeof measures | typeof doors;

/** Returns the distinct floors of the records in `tables`, from the lowest to the highest. */
export async function listFloors(
  executor: QueryExecutor,
  propertyId: string,
  tables: FloorTable[],
): Promise<string[]> {
  const floors = new Set<string>();
  for (const table of tables) {
    const rows = await executor
      .selectDistinct({ floor: table.floor })
      .from(table)
      .where(and(eq(table.propertyId, propertyId), isNull(table.deletedAt), ne(table.floor, '')));
    rows.forEach((row) => floors.add(row.floor));
  }
  return [...floors].sort(compareFloors);
}
