import { and, desc, eq, inArray } from 'drizzle-orm';

import type { QueryExecutor } from '../local-database';
import { revisions, type RowByEntity } from '../schema/records';
import { conflictNotices } from '../schema/sync-state';

/** Returns the revisions whose conflict the user has not dismissed, newest first. */
export function listConflictNotices(
  executor: QueryExecutor,
  { scopeId, recordId }: { scopeId?: string; recordId?: string } = {},
): Promise<RowByEntity['revision'][]> {
  const revisionIds = executor
    .select({ id: conflictNotices.revisionId })
    .from(conflictNotices)
    .where(eq(conflictNotices.isDismissed, false));
  return executor
    .select()
    .from(revisions)
    .where(
      and(
        inArray(revisions.id, revisionIds),
        scopeId ? eq(revisions.scopeId, scopeId) : undefined,
        recordId ? eq(revisions.recordId, recordId) : undefined,
      ),
    )
    .orderBy(desc(revisions.createdAt));
}

export async function dismissConflictNotice(executor: QueryExecutor, revisionId: string): Promise<void> {
  await executor
    .update(conflictNotices)
    .set({ isDismissed: true })
    .where(eq(conflictNotices.revisionId, revisionId));
}
