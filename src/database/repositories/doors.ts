import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';

import { buildCheckFailedCondition } from './inspections';
import { buildSearchCondition } from '../derived-columns';
import type { QueryExecutor } from '../local-database';
import { doors, inspections, keyGroupAccesses, type RowByEntity, zones } from '../schema/records';

export type DoorListItem = Pick<
  RowByEntity['door'],
  'id' | 'propertyId' | 'label' | 'floor' | 'room' | 'fireRating' | 'isPending'
> & { isCheckFailed: boolean; zone: { name: string; colorHex: string } | null };

/** A field that is empty, null or missing does not filter. */
export type DoorFilter = {
  /** An access zone or a fire compartment. */
  zoneId?: string | null;
  floor?: string | null;
  searchText?: string;
  /** Matches the door's own key group only. */
  keyGroupId?: string;
  /** Matches the door's own key group and those that the locking plan grants. */
  accessKeyGroupId?: string;
};

/** The tables that the queries in this file read. */
export const DOOR_TABLES = [doors, zones, keyGroupAccesses, inspections];

function buildAccessCondition(executor: QueryExecutor, keyGroupId: string): SQL | undefined {
  const grantedDoorIds = executor
    .select({ id: keyGroupAccesses.doorId })
    .from(keyGroupAccesses)
    .where(and(eq(keyGroupAccesses.keyGroupId, keyGroupId), eq(keyGroupAccesses.granted, true)));
  return or(eq(doors.keyGroupId, keyGroupId), inArray(doors.id, grantedDoorIds));
}

function buildFilterCondition(
  executor: QueryExecutor,
  propertyId: string,
  { zoneId, floor, searchText, keyGroupId, accessKeyGroupId }: DoorFilter,
): SQL | undefined {
  return and(
    eq(doors.propertyId, propertyId),
    isNull(doors.deletedAt),
    zoneId
      ? or(eq(doors.zoneId, zoneId), eq(doors.compartmentAId, zoneId), eq(doors.compartmentBId, zoneId))
      : undefined,
    floor ? eq(doors.floor, floor) : undefined,
    keyGroupId ? eq(doors.keyGroupId, keyGroupId) : undefined,
    accessKeyGroupId ? buildAccessCondition(executor, accessKeyGroupId) : undefined,
    buildSearchCondition(doors.searchText, searchText),
  );
}

export function countDoors(executor: QueryExecutor, propertyId: string, filter: DoorFilter): Promise<number> {
  return executor.$count(doors, buildFilterCondition(executor, propertyId, filter));
}

export function listDoors(
  executor: QueryExecutor,
  propertyId: string,
  filter: DoorFilter,
  limit: number,
): Promise<DoorListItem[]> {
  return executor
    .select({
      id: doors.id,
      propertyId: doors.propertyId,
      label: doors.label,
      floor: doors.floor,
      room: doors.room,
      fireRating: doors.fireRating,
      isPending: doors.isPending,
      isCheckFailed: buildCheckFailedCondition(doors.id),
      zone: { name: zones.name, colorHex: zones.colorHex },
    })
    .from(doors)
    .leftJoin(zones, and(eq(zones.id, doors.zoneId), isNull(zones.deletedAt)))
    .where(buildFilterCondition(executor, propertyId, filter))
    .orderBy(doors.sortKey)
    .limit(limit);
}

export async function listDoorIds(
  executor: QueryExecutor,
  propertyId: string,
  filter: DoorFilter,
): Promise<string[]> {
  const rows = await executor
    .select({ id: doors.id })
    .from(doors)
    .where(buildFilterCondition(executor, propertyId, filter));
  return rows.map((row) => row.id);
}
