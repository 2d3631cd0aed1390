import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import { hasDoorAccess } from '@/server/src/rules/doors';

import type { QueryExecutor } from '../local-database';
import { buildCheckFailedCondition } from './inspections';
import { type KeyGroupRow, listKeyGroups } from './key-groups';
import { listGrantedAccesses } from './locking-plan';
import { listZones, type ZoneRow } from './zones';
import { doors, type RowByEntity } from '../schema/records';

/** A reference that is empty or points to a deleted record is undefined. */
export type DoorDetails = RowByEntity['door'] & {
  isCheckFailed: boolean;
  zone?: ZoneRow;
  compartmentA?: ZoneRow;
  compartmentB?: ZoneRow;
  keyGroup?: KeyGroupRow;
  keyGroupsWithAccess: KeyGroupRow[];
};

export async function findDoorDetails(
  executor: QueryExecutor,
  propertyId: string,
  doorId: string,
): Promise<DoorDetails | null> {
  const [door] = await executor
    .select({ ...getTableColumns(doors), isCheckFailed: buildCheckFailedCondition(doors.id) })
    .from(doors)
    .where(and(eq(doors.id, doorId), eq(doors.propertyId, propertyId), isNull(doors.deletedAt)));
  if (!door) {
    return null;
  }
  const zones = await listZones(executor, propertyId);
  const keyGroups = await listKeyGroups(executor, propertyId);
  const accesses = await listGrantedAccesses(executor, [doorId]);
  const grantedIds = new Set(accesses.map((access) => access.keyGroupId));
  return {
    ...door,
    zone: zones.find(({ id }) => id === door.zoneId),
    compartmentA: zones.find(({ id }) => id === door.compartmentAId),
    compartmentB: zones.find(({ id }) => id === door.compartmentBId),
    keyGroup: keyGroups.find(({ id }) => id === door.keyGroupId),
    keyGroupsWithAccess: keyGroups.filter(({ id }) => hasDoorAccess(door, id, grantedIds.has(id))),
  };
}
