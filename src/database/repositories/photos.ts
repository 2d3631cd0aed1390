import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import { groupByKey } from '@/server/src/rules/group-by';

import { isInList } from '../bulk-statements';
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
    .where(and(isInList(photos.parentId, parentIds), isNull(photos.deletedAt)))
    .orderBy(photos.capturedAt, photos.id);
}

export async function addPhotos<Parent extends { id: string }>(
  executor: QueryExecutor,
  parents: Parent[],
): Promise<(Parent & { photos: PhotoRow[] })[]> {
  const photoRows = await listPhotos(
    executor,
    parents.map(({ id }) => id),
  );
  const photosByParentId = groupByKey(photoRows, (photo) => photo.parentId);
  return parents.map((parent) => ({ ...parent, photos: photosByParentId.get(parent.id) ?? [] }));
}
