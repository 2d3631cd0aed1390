import { and, eq, not, notInArray } from 'drizzle-orm';

import { ENTITIES, type Entity, WRITABLE_ENTITIES } from '@/server/src/rules/enums';
import type { AppErrorCode } from '@/src/api/errors';
import { isInList } from '@/src/database/bulk-statements';
import type { QueryExecutor } from '@/src/database/local-database';
import { listWaitingUploads } from '@/src/database/repositories/local-files';
import { listPendingScopeIds } from '@/src/database/repositories/outbox';
import { deleteRecordRows, listRecordIds, type RecordFilter } from '@/src/database/repositories/record-rows';
import { deleteServerCopies } from '@/src/database/repositories/server-copies';
import { outboxEntries } from '@/src/database/schema/outbox';
import { conflictNotices, scopes } from '@/src/database/schema/sync-state';

import { rejectFile } from './rejections';
import { rebuildRecords } from './visible-rows';

type RecordIdsByEntity = Map<Entity, string[]>;

export async function findRecordIds(
  transaction: QueryExecutor,
  filter: RecordFilter,
): Promise<RecordIdsByEntity> {
  const idsByEntity: RecordIdsByEntity = new Map();
  for (const entity of ENTITIES) {
    idsByEntity.set(entity, await listRecordIds(transaction, entity, filter));
  }
  return idsByEntity;
}

/** Deletes the rows. Their files that the server never received move to "Not saved" with `code`. */
export async function removeRecords(
  transaction: QueryExecutor,
  idsByEntity: RecordIdsByEntity,
  code: AppErrorCode,
): Promise<void> {
  const removedIds = new Set([...idsByEntity.values()].flat());
  for (const file of await listWaitingUploads(transaction)) {
    if (removedIds.has(file.recordId)) {
      await rejectFile(transaction, file, code);
    }
  }
  for (const [entity, ids] of idsByEntity) {
    await deleteRecordRows(transaction, entity, ids);
  }
  await transaction
    .delete(conflictNotices)
    .where(isInList(conflictNotices.revisionId, idsByEntity.get('revision') ?? []));
}

/** Removes each scope that the server no longer lists, once it has no pending entries. */
export async function removeUnlistedScopes(
  transaction: QueryExecutor,
  listedScopeIds: string[],
): Promise<void> {
  const pendingScopeIds = await listPendingScopeIds(transaction);
  const unlistedScopes = await transaction
    .select()
    .from(scopes)
    .where(and(not(isInList(scopes.id, listedScopeIds)), notInArray(scopes.id, pendingScopeIds)));
  for (const { id } of unlistedScopes) {
    const idsByEntity = await findRecordIds(transaction, (table) => eq(table.scopeId, id));
    await removeRecords(transaction, idsByEntity, 'not_a_member');
    await transaction.delete(outboxEntries).where(eq(outboxEntries.scopeId, id));
    await transaction.delete(scopes).where(eq(scopes.id, id));
  }
}

/** Ends a full pull: the server has none of the records that are still stale. */
export async function removeStaleRecords(
  transaction: QueryExecutor,
  scopeId: string,
  userId: string,
): Promise<void> {
  function buildStaleFilter(isPending: boolean): RecordFilter {
    return (table) =>
      and(eq(table.scopeId, scopeId), eq(table.isStale, true), eq(table.isPending, isPending));
  }

  await removeRecords(
    transaction,
    await findRecordIds(transaction, buildStaleFilter(false)),
    'record_deleted',
  );
  for (const entity of WRITABLE_ENTITIES) {
    const pendingIds = await listRecordIds(transaction, entity, buildStaleFilter(true));
    await deleteServerCopies(transaction, entity, pendingIds);
    await rebuildRecords(transaction, entity, pendingIds, userId);
  }
}
