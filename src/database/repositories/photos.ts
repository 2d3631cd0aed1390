import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';

import type { QueryExecutor } from '../local-database';
import { type LocalFile, localFiles } from '../schema/local-files';
import { photos, type RowByEntity } from '../schema/records';

/** `uploadState` is null when the original is not on this device. */
export type PhotoRow = RowByEntity['photo'] & { uploadState: LocalFile['uploadState'] | null };

/** Returns the photos of the given measures, inspections or messages in the order they were taken. */
export function listPhotos(executor: QueryExecutor, parentIds: string[]): Promise<PhotoRow[]> {
  return executor
    .select({ ...getTableColumns(photos), uploadState: localFiles.uploadState })
    .from(photos)
    .leftJoin(localFiles, and(eq(localFiles.recordId, photos.id), eq(localFiles.variant, 'original')))
    .where(and(inArray(photos.parentId, parentIds), isNull(photos.deletedAt)))
    .orderBy(photos.capturedAt, photos.id);
}
