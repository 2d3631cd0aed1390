import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { KeyGroupAccessPayload } from '@/src/api/generated/types.gen';
import { setDoorAccess } from '@/src/application/doors';
import {
  listGrantedAccesses,
  loadLockingPlan,
  type LockingPlan,
} from '@/src/database/repositories/locking-plan';
import { doors, keyGroupAccesses, keyGroups, zones } from '@/src/database/schema/records';
import type { LockingPlanDoorRow } from '@/src/domain/locking-plan-rows';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

export function useLockingPlan(propertyId: string): UseQueryResult<LockingPlan> {
  return useDatabaseQuery({
    key: ['lockingPlan', propertyId],
    tables: [doors, zones, keyGroups],
    read: (executor) => loadLockingPlan(executor, propertyId),
  });
}

/**
 * Returns undefined while loading. The rows of one page share a query, which leaves the cache when the last of
 * them unmounts.
 */
export function useGrantedKeyGroupIds({ door, pageDoorIds }: LockingPlanDoorRow): string[] | undefined {
  const { data: accesses } = useDatabaseQuery({
    key: ['grantedAccesses', pageDoorIds],
    tables: [keyGroupAccesses],
    read: (executor) => listGrantedAccesses(executor, pageDoorIds),
  });
  return useMemo(
    () => accesses?.filter(({ doorId }) => doorId === door.id).map(({ keyGroupId }) => keyGroupId),
    [accesses, door.id],
  );
}

/** Unlike `useAction`, this accepts a call while the previous one is running, so that no quick tap is lost. */
export function useSetDoorAccess(propertyId: string): (access: KeyGroupAccessPayload) => void {
  const runtime = useRuntime();
  const { showError } = useFeedback();
  const { mutate } = useMutation({
    mutationFn: (access: KeyGroupAccessPayload) => setDoorAccess(runtime, propertyId, access),
    onError: showError,
  });
  return mutate;
}
