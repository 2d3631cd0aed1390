import type { FileEntity } from '@/server/src/rules/enums';
import { type AppErrorCode, getErrorCode } from '@/src/api/errors';
import { downloadFile, type TransferOptions } from '@/src/api/file-transfer';
import {
  listMissingOfflineDocumentIds,
  listMissingThumbnailIds,
} from '@/src/database/repositories/file-cache';
import { findLocalFile } from '@/src/database/repositories/local-files';
import { findRecordRow } from '@/src/database/repositories/record-rows';
import { type LocalFile, localFiles } from '@/src/database/schema/local-files';
import { buildFileName, type StoredFile } from '@/src/domain/stored-file';

import { evictFiles, getCacheLimit } from './file-cache';
import { findRootRecord } from '../root-record';
import type { SyncContext } from '../sync-context';

/** A generous estimate of one thumbnail, so that the prefetched ones fit into the cache. */
const THUMBNAIL_BUDGET_BYTES = 100 * 1024;

/** These concern one file. Any other failure would repeat for the remaining files. */
const SINGLE_FILE_ERROR_CODES: AppErrorCode[] = [
  'not_found',
  'forbidden',
  'record_deleted',
  'internal_error',
];

export type RecordFileRequest = TransferOptions & {
  entity: FileEntity;
  recordId: string;
  variant: LocalFile['variant'];
};

/** Returns the registered file, which is another one when a concurrent download finished first. */
function registerDownload(
  { database }: SyncContext,
  { entity, recordId, variant }: RecordFileRequest,
  file: StoredFile,
): Promise<LocalFile | undefined> {
  // Notifying about each of thousands of thumbnails would reload every open list as often.
  const runWrite = variant === 'thumbnail' ? database.runUnobserved : database.runTransaction;
  return runWrite(async (transaction) => {
    const record = await findRecordRow(transaction, entity, recordId);
    if (!record) {
      return undefined;
    }
    await transaction
      .insert(localFiles)
      .values({
        ...file,
        ...(await findRootRecord(transaction, entity, recordId)),
        scopeId: String(record.scopeId),
        entity,
        recordId,
        variant,
        uploadState: 'uploaded',
        lastUsedAt: new Date().toISOString(),
      })
      .onConflictDoNothing();
    return findLocalFile(transaction, recordId, variant);
  });
}

/** Downloads into the cache. Returns undefined when the record is gone or its file is not uploaded yet. */
export async function downloadRecordFile(
  context: SyncContext,
  request: RecordFileRequest,
): Promise<LocalFile | undefined> {
  const { entity, recordId, variant, signal, onProgress } = request;
  const record = await findRecordRow(context.database, entity, recordId);
  if (typeof record?.storageKey !== 'string') {
    return undefined;
  }
  const mimeType = entity === 'document' && variant === 'original' ? String(record.mimeType) : 'image/jpeg';
  const path = `/files/${encodeURIComponent(record.storageKey)}${variant === 'thumbnail' ? '?size=thumbnail' : ''}`;
  const fileName = buildFileName(context.services.generateId(), mimeType);

  const file = await downloadFile(context, { path, fileName, mimeType, signal, onProgress });
  const registeredFile = await registerDownload(context, request, file);
  if (registeredFile?.fileName !== fileName) {
    await context.services.fileStorage.deleteFile(fileName);
  }
  return registeredFile;
}

/** Downloads the "keep offline" documents and the newest thumbnails. Returns whether all of them arrived. */
export async function prefetchFiles(context: SyncContext, isInterrupted: () => boolean): Promise<boolean> {
  await evictFiles(context);
  const photoCount = Math.floor((await getCacheLimit(context.database)) / THUMBNAIL_BUDGET_BYTES);
  const documentIds = await listMissingOfflineDocumentIds(context.database);
  const photoIds = await listMissingThumbnailIds(context.database, photoCount);
  const requests = [
    ...documentIds.map((recordId): RecordFileRequest => ({
      entity: 'document',
      recordId,
      variant: 'original',
    })),
    ...photoIds.map((recordId): RecordFileRequest => ({ entity: 'photo', recordId, variant: 'thumbnail' })),
  ];

  let isComplete = true;
  for (const request of requests) {
    try {
      await downloadRecordFile(context, request);
    } catch (error) {
      if (!SINGLE_FILE_ERROR_CODES.includes(getErrorCode(error))) {
        throw error;
      }
      isComplete = false;
    }
    if (isInterrupted()) {
      return false;
    }
  }
  await evictFiles(context);
  return isComplete;
}
