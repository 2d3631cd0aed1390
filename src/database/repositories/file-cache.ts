import { and, desc, eq, inArray, isNotNull, isNull, not, notInArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { QueryExecutor } from '../local-database';
import { keepOfflineMarks, type LocalFile, localFiles } from '../schema/local-files';
import { documents, photos } from '../schema/records';

export type CachedFile = Pick<LocalFile, 'fileName' | 'sizeBytes'>;

const isUploaded = eq(localFiles.uploadState, 'uploaded');

function isMarked(recordId: SQLiteColumn, scopeId: SQLiteColumn): SQL {
  const markedIds = sql`select ${keepOfflineMarks.recordId} from ${keepOfflineMarks}`;
  return sql`(${recordId} in (${markedIds}) or ${scopeId} in (${markedIds}))`;
}

const isKeptOffline = sql`(${eq(localFiles.entity, 'document')} and ${isMarked(localFiles.recordId, localFiles.scopeId)})`;

function listFiles(executor: QueryExecutor, condition: SQL | undefined): Promise<CachedFile[]> {
  return executor
    .select({ fileName: localFiles.fileName, sizeBytes: localFiles.sizeBytes })
    .from(localFiles)
    .where(condition)
    .orderBy(eq(localFiles.variant, 'thumbnail'), localFiles.lastUsedAt);
}

/** In eviction order: originals before thumbnails, the least recently used first. */
export function listEvictableFiles(executor: QueryExecutor): Promise<CachedFile[]> {
  return listFiles(executor, and(isUploaded, not(isKeptOffline)));
}

export function listKeptOfflineFiles(executor: QueryExecutor): Promise<CachedFile[]> {
  return listFiles(executor, and(isUploaded, isKeptOffline));
}

export function listUnsyncedFiles(executor: QueryExecutor): Promise<CachedFile[]> {
  return listFiles(executor, not(isUploaded));
}

/** Returns the cached files whose record has left the device. */
export function listOrphanedFiles(executor: QueryExecutor): Promise<CachedFile[]> {
  return listFiles(
    executor,
    and(
      inArray(localFiles.uploadState, ['uploaded', 'suspended']),
      notInArray(localFiles.recordId, executor.select({ id: photos.id }).from(photos)),
      notInArray(localFiles.recordId, executor.select({ id: documents.id }).from(documents)),
    ),
  );
}

function hasNoLocalFile(executor: QueryExecutor, recordId: SQLiteColumn): SQL {
  return notInArray(recordId, executor.select({ id: localFiles.recordId }).from(localFiles));
}

/** Returns the ids of the uploaded documents that are marked "keep offline" and are not on the device. */
export async function listMissingOfflineDocumentIds(executor: QueryExecutor): Promise<string[]> {
  const rows = await executor
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        isNotNull(documents.storageKey),
        isNull(documents.deletedAt),
        isMarked(documents.id, documents.scopeId),
        hasNoLocalFile(executor, documents.id),
      ),
    );
  return rows.map((row) => row.id);
}

/** Returns the ids of those of the newest `photoCount` uploaded photos that have no file, newest first. */
export async function listMissingThumbnailIds(
  executor: QueryExecutor,
  photoCount: number,
): Promise<string[]> {
  const newestPhotos = executor
    .select({ id: photos.id, createdAt: photos.createdAt })
    .from(photos)
    .where(and(isNotNull(photos.storageKey), isNull(photos.deletedAt)))
    .orderBy(desc(photos.createdAt))
    .limit(photoCount)
    .as('newest_photos');
  const rows = await executor
    .select({ id: newestPhotos.id })
    .from(newestPhotos)
    .where(hasNoLocalFile(executor, newestPhotos.id))
    .orderBy(desc(newestPhotos.createdAt));
  return rows.map((row) => row.id);
}

/** `recordId` is the id of a document or a property. */
export async function hasKeepOfflineMark(executor: QueryExecutor, recordId: string): Promise<boolean> {
  return (await executor.$count(keepOfflineMarks, eq(keepOfflineMarks.recordId, recordId))) > 0;
}

/** Marks one document, or all present and future documents of a property. The sync engine downloads them. */
export async function setKeepOfflineMark(
  executor: QueryExecutor,
  recordId: string,
  keepOffline: boolean,
): Promise<void> {
  if (keepOffline) {
    await executor.insert(keepOfflineMarks).values({ recordId }).onConflictDoNothing();
  } else {
    await executor.delete(keepOfflineMarks).where(eq(keepOfflineMarks.recordId, recordId));
  }
}
