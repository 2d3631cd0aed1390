import type { UseQueryResult } from '@tanstack/react-query';

import { getSyncQueue, type SyncQueue } from '@/src/database/repositories/sync-queue';
import { localFiles } from '@/src/database/schema/local-files';
import { outboxEntries } from '@/src/database/schema/outbox';
import { tablesByEntity } from '@/src/database/schema/records';

import { type Action, useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useRuntime } from './useRuntime';

/** Later items move up as the queue drains. */
const VISIBLE_ITEM_COUNT = 20;

export function useSyncQueue(): UseQueryResult<SyncQueue> {
  return useDatabaseQuery({
    key: ['syncQueue'],
    tables: [outboxEntries, localFiles, ...Object.values(tablesByEntity)],
    read: (executor) => getSyncQueue(executor, VISIBLE_ITEM_COUNT),
  });
}

/** Runs a cycle, and restarts the upload of `recordId`, or all uploads when it is omitted. */
export function useSyncRetry(recordId?: string): Action {
  const { syncEngine } = useRuntime();
  return useAction(() => syncEngine.retryUploads(recordId));
}
