import { and, eq, isNull, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../local-database';
import { doors, reminders, type RowByEntity, zones } from '../schema/records';

export type DoorGroupSources = {
  doors: Pick<RowByEntity['door'], 'id' | 'fireRating' | 'zoneId' | 'compartmentAId' | 'compartmentBId'>[];
  zones: RowByEntity['zone'][];
  reminders: { title: string; targetIds: string[] }[];
};

export const DOOR_GROUP_TABLES = [doors, zones, reminders];

/** Reads what the reminder form needs to create reminders for a group of doors. */
export async function loadDoorGroupSources(
  executor: QueryExecutor,
  propertyId: string,
): Promise<DoorGroupSources> {
  const { id, fireRating, zoneId, compartmentAId, compartmentBId } = doors;
  return {
    doors: await executor
      .select({ id, fireRating, zoneId, compartmentAId, compartmentBId })
      .from(doors)
      .where(and(eq(doors.propertyId, propertyId), isNull(doors.deletedAt))),
    zones: await executor
      .select()
      .from(zones)
      .where(and(eq(zones.propertyId, propertyId), isNull(zones.deletedAt)))
      .orderBy(zones.kind, zones.sortKey),
    reminders: await executor
      .select({
        title: reminders.title,
        targetIds: sql`json_group_array(${reminders.targetId})`.mapWith(JSON.parse),
      })
      .from(reminders)
      .where(and(eq(reminders.propertyId, propertyId), isNull(reminders.deletedAt)))
      .groupBy(reminders.title),
  };
}
