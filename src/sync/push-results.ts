import { groupByKey } from '@/server/src/rules/group-by';
import type { EntryResult } from '@/src/api/sync-routes';
import type { QueryExecutor } from '@/src/database/local-database';
import { acknowledgeEntries } from '@/src/database/repositories/outbox';
import { saveScope } from '@/src/database/repositories/scopes';
import {
  deleteServerCopies,
  findServerCopies,
  saveServerCopies,
} from '@/src/database/repositories/server-copies';
import type { StoredOutboxEntry } from '@/src/database/schema/outbox';

import { applyEntry } from './merge';
import { rejectEntry } from './rejections';
import { rebuildRecords, storeServerRecords } from './visible-rows';

export type EntryOutcome = EntryResult & { entry: StoredOutboxEntry };

/**
 * The server applied the entry but returned no record: the user lost access, or the record was purged.
 * The row keeps the change until the scope is removed or a full pull corrects it.
 */
async function storeAssumedServerCopy(
  transaction: QueryExecutor,
  entry: StoredOutboxEntry,
  userId: string,
): Promise<void> {
  const copiesById = await findServerCopies(transaction, entry.entity, [entry.recordId]);
  const record = applyEntry(copiesById.get(entry.recordId), entry, userId);
  await saveServerCopies(transaction, entry.entity, record ? [record] : []);
  await saveScope(transaction, { id: entry.scopeId, cursor: null, lastChangeSeq: null });
}

/** A 409 leaves its entry pending; only its server copy changes. */
export async function storePushOutcomes(
  transaction: QueryExecutor,
  outcomes: EntryOutcome[],
  userId: string,
): Promise<void> {
  for (const { entry, status, code, record } of outcomes) {
    if (status === 200 && record === null) {
      await storeAssumedServerCopy(transaction, entry, userId);
    } else if (status !== 200 && status !== 409) {
      await rejectEntry(transaction, entry, code ?? 'unexpected');
    }
  }
  const appliedEntryIds = outcomes.filter(({ status }) => status === 200).map(({ entryId }) => entryId);
  await acknowledgeEntries(transaction, appliedEntryIds);

  // Rows change last, because a rejection takes its snapshot from them.
  for (const [entity, entityOutcomes] of groupByKey(outcomes, ({ entry }) => entry.entity)) {
    const records = entityOutcomes.flatMap(({ record }) => record ?? []);
    const unreturnedIds = entityOutcomes.filter(({ record }) => !record).map(({ entry }) => entry.recordId);
    await deleteServerCopies(
      transaction,
      entity,
      records.map(({ id }) => id),
    );
    await storeServerRecords(transaction, entity, records, userId);
    await rebuildRecords(transaction, entity, unreturnedIds, userId);
  }
}
