import { desc, eq } from 'drizzle-orm';

import {
  buildCreationEntry,
  buildHistoryEntries,
  type HistoryEntity,
  type HistoryEntry,
  type RecordChange,
} from '@/src/domain/history';
import type { NamesById } from '@/src/domain/record-fields';

import { isInList } from '../bulk-statements';
import type { QueryExecutor } from '../local-database';
import { listPendingRecordEntries } from './outbox';
import { findRecordRow, listRecordIds } from './record-rows';
import { findReferenceNames } from './references';
import { photos, revisions } from '../schema/records';

export type HistoryPage = { entries: HistoryEntry[]; namesById: NamesById; revisionCount: number };

type HistoryRequest = { entity: HistoryEntity; recordId: string; userId: string; revisionLimit: number };

async function listPendingChanges(
  executor: QueryExecutor,
  { entity, recordId, userId }: HistoryRequest,
): Promise<RecordChange[]> {
  const entries = await listPendingRecordEntries(executor, entity, [recordId]);
  return entries
    .filter((entry) => !entry.isCreate)
    .reverse()
    .map(({ id, op, createdAt, baseValues, payload }) => ({
      id,
      entity,
      createdAt,
      authorId: userId,
      isPending: true,
      previousValues: baseValues,
      newValues: op === 'delete' ? { deletedAt: createdAt } : payload,
      conflictFields: [],
    }));
}

/** Returns the changes to a record and its photos, newest first. */
export async function findHistoryPage(
  executor: QueryExecutor,
  request: HistoryRequest,
): Promise<HistoryPage | null> {
  const { entity, recordId, revisionLimit } = request;
  const record = await findRecordRow(executor, entity, recordId);
  if (!record) {
    return null;
  }
  const photoIds = await listRecordIds(executor, 'photo', () => eq(photos.parentId, recordId));
  const revisionRows = await executor
    .select()
    .from(revisions)
    .where(isInList(revisions.recordId, [recordId, ...photoIds]))
    .orderBy(desc(revisions.createdAt), desc(revisions.recordVersion))
    .limit(revisionLimit);
  const changes = [...(await listPendingChanges(executor, request)), ...revisionRows];
  const entries = buildHistoryEntries(record, changes);
  const valueSets = changes.flatMap((change) => [change.previousValues, change.newValues]);
  return {
    entries: revisionRows.length < revisionLimit ? [...entries, buildCreationEntry(record)] : entries,
    namesById: await findReferenceNames(executor, valueSets),
    revisionCount: revisionRows.length,
  };
}
