import { eq } from 'drizzle-orm';

import { ENTITIES } from '@/server/src/rules/enums';
import { getErrorCode } from '@/src/api/errors';
import { zRevision } from '@/src/api/generated/zod.gen';
import { fetchPullPage, type PullPage } from '@/src/api/sync-routes';
import type { QueryExecutor } from '@/src/database/local-database';
import { findScope, saveScope } from '@/src/database/repositories/scopes';
import { tablesByEntity } from '@/src/database/schema/records';
import { conflictNotices } from '@/src/database/schema/sync-state';
import type { SyncRecord } from '@/src/domain/field-values';
import { getSessionUser } from '@/src/stores/session-store';
import { setProgress } from '@/src/stores/sync-status-store';

import { removeStaleRecords } from './record-removal';
import type { SyncContext } from './sync-context';
import { storeServerRecords } from './visible-rows';

const conflictSchema = zRevision.pick({ conflictFields: true, overwrittenAuthorIds: true });

type FetchedPage = PullPage & { startsFullPull: boolean };

/** Starts from the beginning when `cursor` is null or the server has purged records after it. */
async function fetchPage(
  context: SyncContext,
  scopeId: string,
  epoch: string,
  cursor: string | null,
): Promise<FetchedPage> {
  try {
    const page = await fetchPullPage(context.apiClient, { scopeId, epoch, since: cursor ?? undefined });
    return { ...page, startsFullPull: cursor === null };
  } catch (error) {
    if (cursor !== null && getErrorCode(error) === 'cursor_purged') {
      return fetchPage(context, scopeId, epoch, null);
    }
    throw error;
  }
}

function isConflictOfUser(revision: SyncRecord, userId: string): boolean {
  const { conflictFields, overwrittenAuthorIds } = conflictSchema.parse(revision);
  return conflictFields.length > 0 && (revision.authorId === userId || overwrittenAuthorIds.includes(userId));
}

async function storePage(
  transaction: QueryExecutor,
  scopeId: string,
  page: FetchedPage,
  userId: string,
): Promise<void> {
  const { isFullPullIncomplete = false, hasCompletedPull = false } =
    (await findScope(transaction, scopeId)) ?? {};
  const isFullPull = page.startsFullPull || isFullPullIncomplete;

  for (const entity of ENTITIES) {
    if (page.startsFullPull) {
      const table = tablesByEntity[entity];
      await transaction.update(table).set({ isStale: true }).where(eq(table.scopeId, scopeId));
    }
    await storeServerRecords(transaction, entity, page.changes[entity] ?? [], userId);
  }
  // The conflicts in a scope's first pull predate this device's use of it, so they start dismissed.
  for (const { id } of page.changes.revision?.filter((revision) => isConflictOfUser(revision, userId)) ??
    []) {
    await transaction
      .insert(conflictNotices)
      .values({ revisionId: id, isDismissed: !hasCompletedPull })
      .onConflictDoNothing();
  }
  if (isFullPull && !page.hasMore) {
    await removeStaleRecords(transaction, scopeId, userId);
  }
  await saveScope(transaction, {
    id: scopeId,
    cursor: page.cursor,
    lastChangeSeq: page.hasMore ? null : page.lastChangeSeq,
    isFullPullIncomplete: isFullPull && page.hasMore,
    hasCompletedPull: hasCompletedPull || !page.hasMore,
  });
}

/** Each page is stored with its cursor in one transaction, so an interrupted pull resumes where it stopped. */
export async function pullScope(context: SyncContext, scopeId: string, epoch: string): Promise<void> {
  const { database, sessionStore, syncStatusStore } = context;
  const userId = getSessionUser(sessionStore).id;
  const scope = await findScope(database, scopeId);
  const reportProgress = (progress: number | null): void =>
    setProgress(syncStatusStore, 'pullProgressByScopeId', scopeId, scope?.hasCompletedPull ? null : progress);

  let recordCount = 0;
  async function commitPage(page: FetchedPage): Promise<void> {
    await database.runTransaction((transaction) => storePage(transaction, scopeId, page, userId));
    recordCount += Object.values(page.changes).reduce((sum, records) => sum + records.length, 0);
    reportProgress(recordCount / Math.max(page.lastChangeSeq, 1));
  }

  reportProgress(0);
  try {
    let page = await fetchPage(context, scopeId, epoch, scope?.cursor ?? null);
    while (page.hasMore) {
      // The next page downloads while this one is stored. Both end before a failure ends the pull.
      const operations = [fetchPage(context, scopeId, epoch, page.cursor), commitPage(page)] as const;
      await Promise.allSettled(operations);
      [page] = await Promise.all(operations);
    }
    await commitPage(page);
  } finally {
    reportProgress(null);
  }
}
