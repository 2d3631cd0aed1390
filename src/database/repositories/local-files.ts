import { and, eq, inArray, notExists, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../local-database';
import { isPendingEntry } from './outbox';
import { type LocalFile, localFiles } from '../schema/local-files';
import { outboxEntries } from '../schema/outbox';

export const isWaitingForUpload = inArray(localFiles.uploadState, ['pending', 'failed']);

/** Returns the pending and failed uploads, oldest first. */
export function listWaitingUploads(executor: QueryExecutor): Promise<LocalFile[]> {
  return executor.select().from(localFiles).where(isWaitingForUpload).orderBy(localFiles.lastUsedAt);
}

/** Returns the pending uploads whose record the server has acknowledged, in the order they are due. */
export function listUploadableFiles(executor: QueryExecutor, limit: number): Promise<LocalFile[]> {
  const pendingEntries = executor
    .select({ id: outboxEntries.id })
    .from(outboxEntries)
    .where(and(eq(outboxEntries.recordId, localFiles.recordId), isPendingEntry));
  return executor
    .select()
    .from(localFiles)
    .where(and(eq(localFiles.uploadState, 'pending'), notExists(pendingEntries)))
    .orderBy(localFiles.nextAttemptAt, localFiles.lastUsedAt)
    .limit(limit);
}

export async function findLocalFile(
  executor: QueryExecutor,
  recordId: string,
  variant: LocalFile['variant'],
): Promise<LocalFile | undefined> {
  const [file] = await executor
    .select()
    .from(localFiles)
    .where(and(eq(localFiles.recordId, recordId), eq(localFiles.variant, variant)));
  return file;
}

/** Sets the state of the originals that match all `conditions`, and restarts their retry schedule. */
export async function setUploadState(
  executor: QueryExecutor,
  uploadState: LocalFile['uploadState'],
  conditions: (SQL | undefined)[],
): Promise<void> {
  await executor
    .update(localFiles)
    .set({ uploadState, attemptCount: 0, nextAttemptAt: null })
    .where(and(eq(localFiles.variant, 'original'), ...conditions));
}
