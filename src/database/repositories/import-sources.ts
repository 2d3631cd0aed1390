import { and, eq, isNull } from 'drizzle-orm';

import type { ExistingRecords, ImportKind } from '@/src/domain/imports/import-plan';

import { listKeyGroups } from './key-groups';
import { listGrantedAccesses } from './locking-plan';
import { listZones } from './zones';
import type { QueryExecutor } from '../local-database';
import { doors, keyGroupAccesses, keyGroups, zones } from '../schema/building-records';

export const IMPORT_SOURCE_TABLES = [doors, zones, keyGroups, keyGroupAccesses];

export async function loadExistingRecords(
  executor: QueryExecutor,
  propertyId: string,
  kind: ImportKind,
): Promise<ExistingRecords> {
  const doorRows = await executor
    .select()
    .from(doors)
    .where(and(eq(doors.propertyId, propertyId), isNull(doors.deletedAt)));
  const doorIds = doorRows.map(({ id }) => id);
  return {
    doors: doorRows,
    zones: await listZones(executor, propertyId),
    keyGroups: await listKeyGroups(executor, propertyId),
    grants: kind === 'lockingPlan' ? await listGrantedAccesses(executor, doorIds) : [],
  };
}
