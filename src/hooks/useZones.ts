import type { UseQueryResult } from '@tanstack/react-query';

import {
  findZone,
  listZones,
  listZonesWithDoors,
  type ZoneRow,
  type ZoneWithDoorCount,
  type ZoneWithDoors,
} from '@/src/database/repositories/zones';
import { doors, inspections, zones } from '@/src/database/schema/records';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useZones(propertyId: string): UseQueryResult<ZoneRow[]> {
  return useDatabaseQuery({
    key: ['zones', propertyId],
    tables: [zones],
    read: (executor) => listZones(executor, propertyId),
  });
}

export function useZonesWithDoors(propertyId: string): UseQueryResult<ZoneWithDoors[]> {
  return useDatabaseQuery({
    key: ['zonesWithDoors', propertyId],
    tables: [zones, doors, inspections],
    read: (executor) => listZonesWithDoors(executor, propertyId),
  });
}

export function useZone(propertyId: string, zoneId: string): UseQueryResult<ZoneWithDoorCount | null> {
  return useDatabaseQuery({
    key: ['zone', propertyId, zoneId],
    tables: [zones, doors],
    read: (executor) => findZone(executor, propertyId, zoneId),
  });
}
