import { desc, eq } from 'drizzle-orm';

import { groupByKey } from '@/server/src/rules/group-by';

import { isInList } from '../bulk-statements';
import type { QueryExecutor } from '../local-database';
import { type LocalFile, localFiles } from '../schema/local-files';
import { rejectedChanges } from '../schema/outbox';

export type RejectedChange = typeof rejectedChanges.$inferSelect & { files: LocalFile[] };

export const isListedRejection = eq(rejectedChanges.isRetrying, false);

/** Returns the items of "Not saved", newest first. */
export async function listRejectedChanges(executor: QueryExecutor): Promise<RejectedChange[]> {
  const changes = await executor
    .select()
    .from(rejectedChanges)
    .where(isListedRejection)
    .orderBy(desc(rejectedChanges.sequence));
  const files = await executor
    .select()
    .from(localFiles)
    .where(eq(localFiles.uploadState, 'rejected'))
    .orderBy(localFiles.lastUsedAt);
  const filesByRecordId = groupByKey(files, (file) => file.rootRecordId);
  return changes.map((change) => ({ ...change, files: filesByRecordId.get(change.recordId) ?? [] }));
}

export async function markRejectedChangesExplained(
  executor: QueryExecutor,
  recordIds: string[],
): Promise<void> {
  await executor
    .update(rejectedChanges)
    .set({ isExplained: true })
    .where(isInList(rejectedChanges.recordId, recordIds));
}
