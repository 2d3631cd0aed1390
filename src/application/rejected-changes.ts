import { and, eq, type SQL } from 'drizzle-orm';

import { isInList } from '@/src/database/bulk-statements';
import { setUploadState } from '@/src/database/repositories/local-files';
import { isListedRejection } from '@/src/database/repositories/rejected-changes';
import { saveScope } from '@/src/database/repositories/scopes';
import { localFiles } from '@/src/database/schema/local-files';
import { rejectedChanges } from '@/src/database/schema/outbox';
import { getSessionUser } from '@/src/stores/session-store';
import { deleteLocalFiles } from '@/src/sync/files/file-cache';
import { enqueueEntries } from '@/src/sync/visible-rows';

import type { AppRuntime } from './app-runtime';

function isChangeOf(recordIds: string[]): SQL | undefined {
  return and(isListedRejection, isInList(rejectedChanges.recordId, recordIds));
}

function isRejectedFileOf(recordIds: string[]): SQL | undefined {
  return and(eq(localFiles.uploadState, 'rejected'), isInList(localFiles.rootRecordId, recordIds));
}

/** Returns the items' entries to the outbox, with their ids and in their order, and their files to the queue. */
export async function retryRejectedChanges(
  { database, sessionStore, syncEngine }: AppRuntime,
  recordIds: string[],
): Promise<void> {
  const userId = getSessionUser(sessionStore).id;
  await database.runTransaction(async (transaction) => {
    const changes = await transaction.select().from(rejectedChanges).where(isChangeOf(recordIds));
    const entries = changes
      .flatMap((change) => change.entries)
      .sort((first, second) => first.sequence - second.sequence);
    await enqueueEntries(transaction, entries, userId);
    for (const scopeId of new Set(entries.map((entry) => entry.scopeId))) {
      await saveScope(transaction, { id: scopeId });
    }
    await setUploadState(transaction, 'pending', [isRejectedFileOf(recordIds)]);
    await transaction
      .update(rejectedChanges)
      .set({ isRetrying: true, entries: [] })
      .where(isChangeOf(recordIds));
  });
  syncEngine.requestSync();
}

/** Deletes the items with their text and files for good. */
export function discardRejectedChanges(runtime: AppRuntime, recordIds: string[]): Promise<void> {
  return deleteLocalFiles(runtime, async (transaction) => {
    await transaction.delete(rejectedChanges).where(isChangeOf(recordIds));
    return transaction.select().from(localFiles).where(isRejectedFileOf(recordIds));
  });
}
