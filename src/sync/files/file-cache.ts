import { z } from 'zod';

import { isInList } from '@/src/database/bulk-statements';
import type { QueryExecutor } from '@/src/database/local-database';
import { findDeviceValue, setDeviceValue } from '@/src/database/repositories/device-values';
import {
  type CachedFile,
  listEvictableFiles,
  listKeptOfflineFiles,
  listOrphanedFiles,
  listUnsyncedFiles,
} from '@/src/database/repositories/file-cache';
import { localFiles } from '@/src/database/schema/local-files';

import type { SyncContext } from '../sync-context';

const DEFAULT_CACHE_LIMIT_BYTES = 500 * 1024 * 1024;
const CACHE_LIMIT_BYTES = { key: 'cache.limitBytes', schema: z.number() };

export type CacheUsage = {
  limitBytes: number;
  /** Files that can be downloaded again. The limit and "Clear cache" apply only to these. */
  cachedBytes: number;
  keptOfflineBytes: number;
  /** Files that the server does not have. */
  unsyncedBytes: number;
};

function sumBytes(files: CachedFile[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

export async function getCacheLimit(executor: QueryExecutor): Promise<number> {
  return (await findDeviceValue(executor, CACHE_LIMIT_BYTES)) ?? DEFAULT_CACHE_LIMIT_BYTES;
}

export async function getCacheUsage(executor: QueryExecutor): Promise<CacheUsage> {
  return {
    limitBytes: await getCacheLimit(executor),
    cachedBytes: sumBytes(await listEvictableFiles(executor)),
    keptOfflineBytes: sumBytes(await listKeptOfflineFiles(executor)),
    unsyncedBytes: sumBytes(await listUnsyncedFiles(executor)),
  };
}

/** Deletes the rows before the files, so that no row ever refers to a missing file. */
export async function deleteLocalFiles(
  { database, services }: SyncContext,
  listFiles: (transaction: QueryExecutor) => Promise<CachedFile[]>,
): Promise<void> {
  const deletedFileNames = await database.runTransaction(async (transaction) => {
    const fileNames = (await listFiles(transaction)).map((file) => file.fileName);
    if (fileNames.length > 0) {
      await transaction.delete(localFiles).where(isInList(localFiles.fileName, fileNames));
    }
    return fileNames;
  });
  for (const fileName of deletedFileNames) {
    await services.fileStorage.deleteFile(fileName);
  }
}

async function listFilesOverLimit(transaction: QueryExecutor): Promise<CachedFile[]> {
  const files = await listEvictableFiles(transaction);
  let excessBytes = sumBytes(files) - (await getCacheLimit(transaction));
  const filesOverLimit: CachedFile[] = [];
  for (const file of files) {
    if (excessBytes <= 0) {
      break;
    }
    filesOverLimit.push(file);
    excessBytes -= file.sizeBytes;
  }
  return filesOverLimit;
}

export async function evictFiles(context: SyncContext): Promise<void> {
  await deleteLocalFiles(context, listOrphanedFiles);
  await deleteLocalFiles(context, listFilesOverLimit);
}

export async function setCacheLimit(context: SyncContext, limitBytes: number): Promise<void> {
  await setDeviceValue(context.database, CACHE_LIMIT_BYTES, limitBytes);
  await evictFiles(context);
}

export async function clearFileCache(context: SyncContext): Promise<void> {
  await deleteLocalFiles(context, listEvictableFiles);
  await context.services.clearImageCache();
}
