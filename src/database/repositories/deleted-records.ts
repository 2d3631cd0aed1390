import { and, desc, eq, isNotNull, ne } from 'drizzle-orm';

import { HISTORY_ENTITIES, type HistoryEntity } from '@/src/domain/history';

import { isInList } from '../bulk-statements';
import type { QueryExecutor } from '../local-database';
import { photos, properties, type RowByEntity, tablesByEntity } from '../schema/records';

/** A deleted record, or with `photo` a photo that was removed from the record. */
export type DeletedItem = {
  id: string;
  deletedAt: string;
  entity: HistoryEntity;
  record: RowByEntity[HistoryEntity];
  photo?: RowByEntity['photo'];
};

function buildItems(entity: HistoryEntity, records: RowByEntity[HistoryEntity][]): DeletedItem[] {
  return records.map((record) => ({ id: record.id, deletedAt: String(record.deletedAt), entity, record }));
}

async function listDeletedPhotos(
  executor: QueryExecutor,
  propertyId: string,
  limit: number,
): Promise<DeletedItem[]> {
  const deletedPhotos = await executor
    .select()
    .from(photos)
    .where(and(eq(photos.scopeId, propertyId), isNotNull(photos.deletedAt), ne(photos.parentType, 'message')))
    .orderBy(desc(photos.deletedAt))
    .limit(limit);
  const parentIds = deletedPhotos.map((photo) => photo.parentId);
  const items: DeletedItem[] = [];
  for (const entity of ['measure', 'inspection'] as const) {
    const table = tablesByEntity[entity];
    const parents = await executor.select().from(table).where(isInList(table.id, parentIds));
    for (const photo of deletedPhotos) {
      const record = parents.find((parent) => parent.id === photo.parentId);
      if (record) {
        items.push({ id: photo.id, deletedAt: String(photo.deletedAt), entity, record, photo });
      }
    }
  }
  return items;
}

/** Returns what can be restored in a property, most recently deleted first. */
export async function listDeletedItems(
  executor: QueryExecutor,
  propertyId: string,
  limit: number,
): Promise<DeletedItem[]> {
  const items = await listDeletedPhotos(executor, propertyId, limit);
  for (const entity of HISTORY_ENTITIES.filter((candidate) => candidate !== 'property')) {
    const table = tablesByEntity[entity];
    const records = await executor
      .select()
      .from(table)
      .where(and(eq(table.propertyId, propertyId), isNotNull(table.deletedAt)))
      .orderBy(desc(table.deletedAt))
      .limit(limit);
    items.push(...buildItems(entity, records));
  }
  return items
    .sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt))
    .slice(0, limit);
}

/** Needs no role filter: a deleted property stays only on its owners' devices. */
export async function listDeletedProperties(executor: QueryExecutor): Promise<DeletedItem[]> {
  const records = await executor
    .select()
    .from(properties)
    .where(isNotNull(properties.deletedAt))
    .orderBy(desc(properties.deletedAt));
  return buildItems('property', records);
}
