import { and, countDistinct, eq, ne, not, or } from 'drizzle-orm';

import { isWaitingForUpload } from './local-files';
import { isPendingEntry } from './outbox';
import { isListedRejection } from './rejected-changes';
import type { QueryExecutor } from '../local-database';
import { localFiles } from '../schema/local-files';
import { outboxEntries, rejectedChanges } from '../schema/outbox';

export type SyncCounts = {
  /** Records with pending entries. A new photo counts as an upload instead. */
  pendingChangeCount: number;
  pendingUploadCount: number;
  failedUploadCount: number;
  rejectedChangeCount: number;
};

export async function getSyncCounts(executor: QueryExecutor): Promise<SyncCounts> {
  const [pendingRecords] = await executor
    .select({ count: countDistinct(outboxEntries.recordId) })
    .from(outboxEntries)
    .where(and(isPendingEntry, or(ne(outboxEntries.entity, 'photo'), not(outboxEntries.isCreate))));
  return {
    pendingChangeCount: pendingRecords?.count ?? 0,
    pendingUploadCount: await executor.$count(localFiles, eq(localFiles.uploadState, 'pending')),
    failedUploadCount: await executor.$count(localFiles, eq(localFiles.uploadState, 'failed')),
    rejectedChangeCount: await executor.$count(rejectedChanges, isListedRejection),
  };
}

/** Counts the scope's records that have a pending entry or a file to upload. */
export async function countUnsyncedRecords(executor: QueryExecutor, scopeId: string): Promise<number> {
  const rows = await executor
    .select({ recordId: outboxEntries.recordId })
    .from(outboxEntries)
    .where(and(isPendingEntry, eq(outboxEntries.scopeId, scopeId)))
    .union(
      executor
        .select({ recordId: localFiles.recordId })
        .from(localFiles)
        .where(and(isWaitingForUpload, eq(localFiles.scopeId, scopeId))),
    );
  return rows.length;
}
