import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';

import { findLocalFile } from '@/src/database/repositories/local-files';
import { type LocalFile, localFiles } from '@/src/database/schema/local-files';
import { buildFileName, type StoredFile } from '@/src/domain/stored-file';
import { downloadRecordFile, type RecordFileRequest } from '@/src/sync/files/downloads';
import { evictFiles } from '@/src/sync/files/file-cache';

import type { AppRuntime } from './app-runtime';

export type DisplayableFile = StoredFile & { uri: string };

/** Moves a camera or picker file into durable storage. The caller attaches it to a record or deletes it. */
export async function storeTemporaryFile(
  { services }: AppRuntime,
  temporaryUri: string,
  mimeType: string,
): Promise<StoredFile> {
  const fileName = buildFileName(services.generateId(), mimeType);
  return { fileName, mimeType, sizeBytes: await services.fileStorage.importFile(temporaryUri, fileName) };
}

/** Writes at most once per hour, because a write invalidates the query that loaded the file. */
async function recordFileUse({ database }: AppRuntime, { fileName, lastUsedAt }: LocalFile): Promise<void> {
  if (!dayjs().isSame(lastUsedAt, 'hour')) {
    await database
      .update(localFiles)
      .set({ lastUsedAt: new Date().toISOString() })
      .where(eq(localFiles.fileName, fileName));
  }
}

async function findOrDownloadFile(
  runtime: AppRuntime,
  request: RecordFileRequest,
): Promise<LocalFile | undefined> {
  const original = await findLocalFile(runtime.database, request.recordId, 'original');
  if (request.variant === 'thumbnail') {
    const thumbnail = await findLocalFile(runtime.database, request.recordId, 'thumbnail');
    return thumbnail ?? original ?? downloadRecordFile(runtime, request);
  }
  if (original) {
    await recordFileUse(runtime, original);
    return original;
  }
  const downloadedFile = await downloadRecordFile(runtime, request);
  await evictFiles(runtime);
  return downloadedFile;
}

/**
 * Returns the file of a photo or document, downloading it into the cache when it is not on the device.
 * Returns null while its author has not uploaded it. A failed download throws, offline with `unreachable`.
 */
export async function loadRecordFile(
  runtime: AppRuntime,
  request: RecordFileRequest,
): Promise<DisplayableFile | null> {
  const file = await findOrDownloadFile(runtime, request);
  if (!file) {
    return null;
  }
  const { fileName, mimeType, sizeBytes } = file;
  return { fileName, mimeType, sizeBytes, uri: await runtime.services.fileStorage.getFileUri(fileName) };
}
