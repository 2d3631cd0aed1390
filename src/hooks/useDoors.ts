import type { UseQueryResult } from '@tanstack/react-query';

import { type DoorDetails, findDoorDetails } from '@/src/database/repositories/door-details';
import {
  countDoors,
  DOOR_TABLES,
  type DoorFilter,
  type DoorListItem,
  listDoors,
} from '@/src/database/repositories/doors';
import { keyGroups } from '@/src/database/schema/records';

import { useDatabaseQuery } from './useDatabaseQuery';

type DoorPage = { doors: DoorListItem[]; totalCount: number };

export function useDoors(propertyId: string, filter: DoorFilter, limit: number): UseQueryResult<DoorPage> {
  return useDatabaseQuery({
    key: ['doors', propertyId, filter, limit],
    tables: DOOR_TABLES,
    keepsPreviousData: true,
    read: async (executor) => ({
      doors: await listDoors(executor, propertyId, filter, limit),
      totalCount: await countDoors(executor, propertyId, filter),
    }),
  });
}

export function useDoorCount(propertyId: string, filter: DoorFilter): UseQueryResult<number> {
  return useDatabaseQuery({
    key: ['doorCount', propertyId, filter],
    tables: DOOR_TABLES,
    read: (executor) => countDoors(executor, propertyId, filter),
  });
}

export function useDoor(propertyId: string, doorId: string): UseQueryResult<DoorDetails | null> {
  return useDatabaseQuery({
    key: ['door', propertyId, doorId],
    tables: [...DOOR_TABLES, keyGroups],
    read: (executor) => findDoorDetails(executor, propertyId, doorId),
  });
}
