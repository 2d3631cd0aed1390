import { getTableName } from 'drizzle-orm';
import { z } from 'zod';

import { findDeviceValue, setDeviceValue } from '@/src/database/repositories/device-values';
import { getSyncCounts } from '@/src/database/repositories/sync-counts';
import { localFiles } from '@/src/database/schema/local-files';
import { outboxEntries, rejectedChanges } from '@/src/database/schema/outbox';

import { createCoalescedTask } from './coalesced-task';
import type { SyncContext } from './sync-context';

const LAST_SYNCED_AT = { key: 'sync.lastSyncedAt', schema: z.string() };
const COUNTED_TABLE_NAMES = [outboxEntries, localFiles, rejectedChanges].map(getTableName);

/** Copies the counts and the time of the last sync from the database to the store. */
export function loadSyncStatus({ database, syncStatusStore }: SyncContext): Promise<void> {
  return database.runQueries(async (executor) => {
    const lastSyncedAt = await findDeviceValue(executor, LAST_SYNCED_AT);
    syncStatusStore.setState({ ...(await getSyncCounts(executor)), lastSyncedAt });
  });
}

/** Keeps the store's counts current. Returns the function that unsubscribes. */
export function subscribeToSyncCounts(context: SyncContext): () => void {
  const task = createCoalescedTask(() => loadSyncStatus(context));
  return context.database.subscribeToChanges((tableNames) => {
    if (COUNTED_TABLE_NAMES.some((tableName) => tableNames.has(tableName))) {
      void task.requestRun();
    }
  });
}

export async function recordSuccessfulSync({ database, syncStatusStore }: SyncContext): Promise<void> {
  const lastSyncedAt = new Date().toISOString();
  await setDeviceValue(database, LAST_SYNCED_AT, lastSyncedAt);
  syncStatusStore.setState({ errorCode: null, lastSyncedAt });
}
