import { and, desc, eq, min, ne, not, or } from 'drizzle-orm';

import type { WritableEntity } from '@/server/src/rules/enums';
import { type ChangeKind, getChangeKind } from '@/src/domain/change-kind';
import type { FieldValues } from '@/src/domain/field-values';

import { isInList } from '../bulk-statements';
import type { QueryExecutor } from '../local-database';
import { isWaitingForUpload } from './local-files';
import { isPendingEntry } from './outbox';
import { findRecordsByReference } from './references';
import { type LocalFile, localFiles } from '../schema/local-files';
import { outboxEntries } from '../schema/outbox';

type QueuedChange = { entity: WritableEntity; recordId: string; kind: ChangeKind; record: FieldValues };

export type QueuedUpload = LocalFile & { rootRecord: FieldValues };

export type SyncQueue = { changes: QueuedChange[]; uploads: QueuedUpload[] };

/** Returns one item per record, oldest first. A new photo is listed as an upload instead. */
async function listQueuedChanges(executor: QueryExecutor, limit: number): Promise<QueuedChange[]> {
  const references = await executor
    .select({ entity: outboxEntries.entity, recordId: outboxEntries.recordId })
    .from(outboxEntries)
    .where(and(isPendingEntry, or(ne(outboxEntries.entity, 'photo'), not(outboxEntries.isCreate))))
    .groupBy(outboxEntries.entity, outboxEntries.recordId)
    .orderBy(min(outboxEntries.sequence))
    .limit(limit);
  const recordIds = references.map((reference) => reference.recordId);
  const entries = await executor
    .select()
    .from(outboxEntries)
    .where(and(isInList(outboxEntries.recordId, recordIds), isPendingEntry))
    .orderBy(outboxEntries.sequence);
  const recordsById = await findRecordsByReference(executor, references);
  return references.map(({ entity, recordId }) => ({
    entity,
    recordId,
    kind: getChangeKind(entries.filter((entry) => entry.recordId === recordId)),
    record: recordsById.get(recordId) ?? {},
  }));
}

/** Returns failed uploads first, then the others in the order they are due. */
async function listQueuedUploads(executor: QueryExecutor, limit: number): Promise<QueuedUpload[]> {
  const files = await executor
    .select()
    .from(localFiles)
    .where(isWaitingForUpload)
    .orderBy(desc(eq(localFiles.uploadState, 'failed')), localFiles.nextAttemptAt, localFiles.lastUsedAt)
    .limit(limit);
  const references = files.map((file) => ({ entity: file.rootEntity, recordId: file.rootRecordId }));
  const recordsById = await findRecordsByReference(executor, references);
  return files.map((file) => ({ ...file, rootRecord: recordsById.get(file.rootRecordId) ?? {} }));
}

/** `limit` applies to each list. */
export async function getSyncQueue(executor: QueryExecutor, limit: number): Promise<SyncQueue> {
  return {
    changes: await listQueuedChanges(executor, limit),
    uploads: await listQueuedUploads(executor, limit),
  };
}
