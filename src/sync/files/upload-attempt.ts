import { and, eq, type SQL } from 'drizzle-orm';

import { type AppErrorCode, getErrorCode, logUnexpectedError } from '@/src/api/errors';
import { uploadFile } from '@/src/api/file-transfer';
import { zUploadFileResponse } from '@/src/api/generated/zod.gen';
import type { QueryExecutor } from '@/src/database/local-database';
import { setUploadState } from '@/src/database/repositories/local-files';
import { hasDeleteEntry } from '@/src/database/repositories/outbox';
import { findRecordRow } from '@/src/database/repositories/record-rows';
import { type LocalFile, localFiles } from '@/src/database/schema/local-files';
import { setProgress } from '@/src/stores/sync-status-store';

import { rejectFile } from '../rejections';
import type { SyncContext } from '../sync-context';

export const UPLOAD_RETRY_DELAYS_MS = [5000, 30_000, 300_000];

/** The server's refusals that a repeated upload cannot change. */
const REJECTION_CODES: AppErrorCode[] = [
  'not_a_member',
  'forbidden',
  'file_too_large',
  'unsupported_file_type',
];
const DELETION_CODES: AppErrorCode[] = ['record_deleted', 'parent_deleted'];
const CLOSED_SESSION_CODES: AppErrorCode[] = ['cancelled', 'unauthenticated', 'invalid_refresh_token'];

/** An `uncounted` attempt had no connection or no session, and leaves the retry schedule unchanged. */
export type UploadOutcome = 'uploaded' | 'failed' | 'uncounted';

async function sendFile(context: SyncContext, file: LocalFile): Promise<void> {
  const { entity, recordId } = file;
  const record = await findRecordRow(context.database, entity, recordId);
  if (record?.storageKey) {
    return;
  }
  const reportProgress = (progress: number | null): void =>
    setProgress(context.syncStatusStore, 'uploadProgressByRecordId', recordId, progress);

  reportProgress(0);
  try {
    await uploadFile(context, zUploadFileResponse, {
      path: '/files',
      file,
      fields: { entity, recordId },
      onProgress({ transferredBytes }) {
        // axios throttles progress events, so one can arrive after the request has ended.
        if (recordId in context.syncStatusStore.getState().uploadProgressByRecordId) {
          reportProgress(transferredBytes / file.sizeBytes);
        }
      },
    });
  } finally {
    reportProgress(null);
  }
}

/** The cycle may move a file to "Not saved" while it is being uploaded. */
function isStillPending({ fileName }: LocalFile): SQL | undefined {
  return and(eq(localFiles.fileName, fileName), eq(localFiles.uploadState, 'pending'));
}

async function storeFailure(transaction: QueryExecutor, file: LocalFile, code: AppErrorCode): Promise<void> {
  if ((await transaction.$count(localFiles, isStillPending(file))) === 0) {
    return;
  }
  const isDeleted = DELETION_CODES.includes(code);
  const retryDelayMs = UPLOAD_RETRY_DELAYS_MS[file.attemptCount];
  if (isDeleted && (await hasDeleteEntry(transaction, [file.recordId, file.rootRecordId, file.scopeId]))) {
    await setUploadState(transaction, 'suspended', [isStillPending(file)]);
  } else if (isDeleted || REJECTION_CODES.includes(code)) {
    await rejectFile(transaction, file, code);
  } else if (retryDelayMs === undefined) {
    await setUploadState(transaction, 'failed', [isStillPending(file)]);
  } else {
    const nextAttemptAt = new Date(Date.now() + retryDelayMs).toISOString();
    await transaction
      .update(localFiles)
      .set({ attemptCount: file.attemptCount + 1, nextAttemptAt })
      .where(isStillPending(file));
  }
}

export async function attemptUpload(context: SyncContext, file: LocalFile): Promise<UploadOutcome> {
  const { database, services } = context;
  try {
    await sendFile(context, file);
  } catch (error) {
    logUnexpectedError(error);
    const code = getErrorCode(error);
    const isOffline = code === 'unreachable' && !(await services.networkMonitor.isOnline());
    if (isOffline || CLOSED_SESSION_CODES.includes(code)) {
      return 'uncounted';
    }
    await database.runTransaction((transaction) => storeFailure(transaction, file, code));
    return 'failed';
  }
  await setUploadState(database, 'uploaded', [isStillPending(file)]);
  return 'uploaded';
}

export async function resumeRestoredUploads(executor: QueryExecutor): Promise<void> {
  const files = await executor.select().from(localFiles).where(eq(localFiles.uploadState, 'suspended'));
  for (const file of files) {
    const rows = [
      await findRecordRow(executor, file.entity, file.recordId),
      await findRecordRow(executor, file.rootEntity, file.rootRecordId),
    ];
    const property = await findRecordRow(executor, 'property', file.scopeId);
    if (rows.every((row) => row?.deletedAt === null) && !property?.deletedAt) {
      await setUploadState(executor, 'pending', [eq(localFiles.fileName, file.fileName)]);
    }
  }
}
