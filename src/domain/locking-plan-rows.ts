import { groupByKey } from '@/server/src/rules/group-by';
import type { Door, Zone } from '@/src/api/generated/types.gen';

const DOORS_PER_PAGE = 25;

type PlanZone = Pick<Zone, 'id' | 'name' | 'colorHex'>;
export type PlanDoor = Pick<Door, 'id' | 'label' | 'cylinderNo' | 'zoneId' | 'keyGroupId'>;

/** `pageDoorIds` are the adjacent doors, this one included, whose accesses load in one query. */
export type LockingPlanDoorRow = { type: 'door'; door: PlanDoor; pageDoorIds: string[] };

export type LockingPlanRow = { type: 'zone'; zone: PlanZone } | LockingPlanDoorRow;

/** Returns each zone that has doors, followed by its doors. Both keep their order. */
export function buildLockingPlanRows(
  zones: readonly PlanZone[],
  doors: readonly PlanDoor[],
): LockingPlanRow[] {
  const doorsByZoneId = groupByKey(doors, (door) => door.zoneId);
  const rows: LockingPlanRow[] = [];
  for (const zone of zones) {
    const zoneDoors = doorsByZoneId.get(zone.id) ?? [];
    if (zoneDoors.length > 0) {
      rows.push({ type: 'zone', zone });
    }
    for (let startIndex = 0; startIndex < zoneDoors.length; startIndex += DOORS_PER_PAGE) {
      const pageDoors = zoneDoors.slice(startIndex, startIndex + DOORS_PER_PAGE);
      const pageDoorIds = pageDoors.map((door) => door.id);
      pageDoors.forEach((door) => rows.push({ type: 'door', door, pageDoorIds }));
    }
  }
  return rows;
}
