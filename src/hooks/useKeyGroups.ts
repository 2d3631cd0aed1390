import type { UseQueryResult } from '@tanstack/react-query';

import {
  findKeyGroup,
  type KeyGroupRow,
  type KeyGroupWithDoorCount,
  listKeyGroups,
} from '@/src/database/repositories/key-groups';
import { doors, keyGroups } from '@/src/database/schema/records';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useKeyGroups(propertyId: string): UseQueryResult<KeyGroupRow[]> {
  return useDatabaseQuery({
    key: ['keyGroups', propertyId],
    tables: [keyGroups],
    read: (executor) => listKeyGroups(executor, propertyId),
  });
}

export function useKeyGroup(
  propertyId: string,
  keyGroupId: string,
): UseQueryResult<KeyGroupWithDoorCount | null> {
  return useDatabaseQuery({
    key: ['keyGroup', propertyId, keyGroupId],
    tables: [keyGroups, doors],
    read: (executor) => findKeyGroup(executor, propertyId, keyGroupId),
  });
}
