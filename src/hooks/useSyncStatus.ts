import { useStore } from 'zustand';

import type { SyncStatus } from '@/src/stores/sync-status-store';

import { type Action, useAction } from './useAction';
import { useRuntime } from './useRuntime';

export function useSyncStatus<Value>(selector: (status: SyncStatus) => Value): Value {
  return useStore(useRuntime().syncStatusStore, selector);
}

export function useManualSync(): Action {
  const { syncEngine } = useRuntime();
  return useAction(() => syncEngine.synchronize());
}
