import { and, eq, isNull } from 'drizzle-orm';

import { countDoors } from './doors';
import { buildCheckFailedCondition } from './inspections';
import type { QueryExecutor } from '../local-database';
import { doors, type RowByEntity, zones } from '../schema/records';

export type ZoneRow = RowByEntity['zone'];
export type ZoneWithDoorCount = ZoneRow & { doorCount: number };
export type ZoneWithDoors = ZoneRow & { doors: { id: string; label: string; isCheckFailed: boolean }[] };

/** Returns access zones and fire compartments, sorted by name. */
export function listZones(executor: QueryExecutor, propertyId: string): Promise<ZoneRow[]> {
  return executor
    .select()
    .from(zones)
    .where(and(eq(zones.propertyId, propertyId), isNull(zones.deletedAt)))
    .orderBy(zones.sortKey);
}

/** A door counts toward its access zone and toward both of its compartments. */
export async function listZonesWithDoors(
  executor: QueryExecutor,
  propertyId: string,
): Promise<ZoneWithDoors[]> {
  const zoneRows = await listZones(executor, propertyId);
  const zonesById = new Map<string | null, ZoneWithDoors>(
    zoneRows.map((zone) => [zone.id, { ...zone, doors: [] }]),
  );
  const { id, label, zoneId, compartmentAId, compartmentBId } = doors;
  const doorRows = await executor
    .select({
      id,
      label,
      isCheckFailed: buildCheckFailedCondition(id),
      zoneId,
      compartmentAId,
      compartmentBId,
    })
    .from(doors)
    .where(and(eq(doors.propertyId, propertyId), isNull(doors.deletedAt)))
    .orderBy(doors.sortKey);

  for (const door of doorRows) {
    for (const linkedZoneId of [door.zoneId, door.compartmentAId, door.compartmentBId]) {
      zonesById.get(linkedZoneId)?.doors.push(door);
    }
  }
  return [...zonesById.values()];
}

export async function findZone(
  executor: QueryExecutor,
  propertyId: string,
  zoneId: string,
): Promise<ZoneWithDoorCount | null> {
  const zone = (await listZones(executor, propertyId)).find(({ id }) => id === zoneId);
  return zone ? { ...zone, doorCount: await countDoors(executor, propertyId, { zoneId }) } : null;
}
