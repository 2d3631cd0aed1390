import { and, eq, isNull } from 'drizzle-orm';

import { buildLockingPlanRows, type LockingPlanRow } from '@/src/domain/locking-plan-rows';

import { isInList } from '../bulk-statements';
import type { QueryExecutor } from '../local-database';
import { type KeyGroupRow, listKeyGroups } from './key-groups';
import { listZones } from './zones';
import { doors, keyGroupAccesses } from '../schema/records';

/** The axes of the matrix. `listGrantedAccesses` loads its cells. */
export type LockingPlan = { rows: LockingPlanRow[]; keyGroups: KeyGroupRow[]; doorCount: number };

export type GrantedAccess = { doorId: string; keyGroupId: string };

export async function loadLockingPlan(executor: QueryExecutor, propertyId: string): Promise<LockingPlan> {
  const doorRows = await executor
    .select({
      id: doors.id,
      label: doors.label,
      cylinderNo: doors.cylinderNo,
      zoneId: doors.zoneId,
      keyGroupId: doors.keyGroupId,
    })
    .from(doors)
    .where(and(eq(doors.propertyId, propertyId), isNull(doors.deletedAt)))
    .orderBy(doors.sortKey);
  return {
    rows: buildLockingPlanRows(await listZones(executor, propertyId), doorRows),
    keyGroups: await listKeyGroups(executor, propertyId),
    doorCount: doorRows.length,
  };
}

/** Does not include the access that a door's own key group has without a grant. */
export function listGrantedAccesses(
  executor: QueryExecutor,
  doorIds: readonly string[],
): Promise<GrantedAccess[]> {
  return executor
    .select({ doorId: keyGroupAccesses.doorId, keyGroupId: keyGroupAccesses.keyGroupId })
    .from(keyGroupAccesses)
    .where(and(isInList(keyGroupAccesses.doorId, doorIds), eq(keyGroupAccesses.granted, true)));
}
