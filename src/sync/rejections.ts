import { and, eq, notInArray } from 'drizzle-orm';

import type { AppErrorCode } from '@/src/api/errors';
import { replaceRows } from '@/src/database/bulk-statements';
import type { QueryExecutor } from '@/src/database/local-database';
import { isWaitingForUpload, setUploadState } from '@/src/database/repositories/local-files';
import { isPendingEntry, listPendingRecordEntries } from '@/src/database/repositories/outbox';
import { findRecordRow } from '@/src/database/repositories/record-rows';
import { type LocalFile, localFiles } from '@/src/database/schema/local-files';
import { outboxEntries, rejectedChanges, type StoredOutboxEntry } from '@/src/database/schema/outbox';
import type { FieldValues } from '@/src/domain/field-values';

import { rebaseValues } from './merge';
import { findRootRecord, type RootRecord } from './root-record';

type Rejection = RootRecord & {
  scopeId: string;
  code: AppErrorCode;
  entries: StoredOutboxEntry[];
  /** Field values of the root record, which may no longer have a row. */
  values: FieldValues;
};

/** Adds to the record's item under "Not saved". The item keeps its first code, which caused any later ones. */
async function saveRejection(transaction: QueryExecutor, rejection: Rejection): Promise<void> {
  const { rootEntity: entity, rootRecordId: recordId, scopeId } = rejection;
  const [previousChange] = await transaction
    .select()
    .from(rejectedChanges)
    .where(eq(rejectedChanges.recordId, recordId));
  const property = await findRecordRow(transaction, 'property', scopeId);
  const row = await findRecordRow(transaction, entity, recordId);
  const entries = [...(previousChange?.entries ?? []), ...rejection.entries];
  const payloads = entries.filter((entry) => entry.recordId === recordId).map((entry) => entry.payload);
  await replaceRows(transaction, rejectedChanges, [
    {
      recordId,
      entity,
      scopeId,
      entries,
      propertyName: property?.name ?? previousChange?.propertyName,
      code: previousChange && !previousChange.isRetrying ? previousChange.code : rejection.code,
      snapshot: Object.assign({}, previousChange?.snapshot, rejection.values, row, ...payloads),
      rejectedAt: new Date().toISOString(),
      isExplained: false,
      isRetrying: false,
    },
  ]);
}

/** Moves the entry, and the file of a record that it creates, to "Not saved". The caller rebuilds the row. */
export async function rejectEntry(
  transaction: QueryExecutor,
  entry: StoredOutboxEntry,
  code: AppErrorCode,
  values: FieldValues = {},
): Promise<void> {
  const rootRecord = await findRootRecord(transaction, entry.entity, entry.recordId);
  await saveRejection(transaction, { ...rootRecord, scopeId: entry.scopeId, code, entries: [entry], values });
  await transaction.delete(outboxEntries).where(eq(outboxEntries.id, entry.id));
  if (entry.isCreate) {
    await setUploadState(transaction, 'rejected', [eq(localFiles.recordId, entry.recordId)]);
  }
  for (const laterEntry of await listPendingRecordEntries(transaction, entry.entity, [entry.recordId])) {
    await transaction
      .update(outboxEntries)
      .set({ baseValues: rebaseValues(laterEntry, entry) })
      .where(eq(outboxEntries.id, laterEntry.id));
  }
}

export async function rejectFile(
  transaction: QueryExecutor,
  file: LocalFile,
  code: AppErrorCode,
): Promise<void> {
  await saveRejection(transaction, { ...file, code, entries: [], values: {} });
  await setUploadState(transaction, 'rejected', [eq(localFiles.fileName, file.fileName)]);
}

/** Deletes the retried items that have nothing left to push or upload. */
export async function deleteCompletedRetries(executor: QueryExecutor): Promise<void> {
  const pendingScopeIds = executor
    .select({ id: outboxEntries.scopeId })
    .from(outboxEntries)
    .where(isPendingEntry);
  const uploadingRecordIds = executor
    .select({ id: localFiles.rootRecordId })
    .from(localFiles)
    .where(isWaitingForUpload);
  const isCompleted = and(
    eq(rejectedChanges.isRetrying, true),
    notInArray(rejectedChanges.scopeId, pendingScopeIds),
    notInArray(rejectedChanges.recordId, uploadingRecordIds),
  );
  // Every write invalidates the queries on its table, even one that matches no row.
  if ((await executor.$count(rejectedChanges, isCompleted)) > 0) {
    await executor.delete(rejectedChanges).where(isCompleted);
  }
}
