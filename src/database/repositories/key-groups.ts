import { and, eq, isNull } from 'drizzle-orm';

import type { QueryExecutor } from '../local-database';
import { countDoors } from './doors';
import { keyGroups, type RowByEntity } from '../schema/records';

export type KeyGroupRow = RowByEntity['keyGroup'];

/** `doorCount` counts the doors whose own key group this is. */
export type KeyGroupWithDoorCount = KeyGroupRow & { doorCount: number };

export function listKeyGroups(executor: QueryExecutor, propertyId: string): Promise<KeyGroupRow[]> {
  return executor
    .select()
    .from(keyGroups)
    .where(and(eq(keyGroups.propertyId, propertyId), isNull(keyGroups.deletedAt)))
    .orderBy(keyGroups.sortKey);
}

export async function findKeyGroup(
  executor: QueryExecutor,
  propertyId: string,
  keyGroupId: string,
): Promise<KeyGroupWithDoorCount | null> {
  const keyGroup = (await listKeyGroups(executor, propertyId)).find(({ id }) => id === keyGroupId);
  return keyGroup ? { ...keyGroup, doorCount: await countDoors(executor, propertyId, { keyGroupId }) } : null;
}
