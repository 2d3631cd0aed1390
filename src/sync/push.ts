import { groupByKey } from '@/server/src/rules/group-by';
import { MAX_PUSH_ENTRY_COUNT } from '@/server/src/rules/limits';
import { CodedError, getErrorCode, logUnexpectedError } from '@/src/api/errors';
import type { PushEntry, PushRequest } from '@/src/api/generated/types.gen';
import { type EntryResult, entryResultSchema, postPushRequest } from '@/src/api/sync-routes';
import type { QueryExecutor } from '@/src/database/local-database';
import { listPendingScopeEntries, recordFailedAttempt } from '@/src/database/repositories/outbox';
import { findServerCopies } from '@/src/database/repositories/server-copies';
import type { StoredOutboxEntry } from '@/src/database/schema/outbox';
import type { SyncRecord } from '@/src/domain/field-values';
import { getSessionUser } from '@/src/stores/session-store';

import { buildPushEntry } from './merge';
import { pullScope } from './pull';
import { type EntryOutcome, storePushOutcomes } from './push-results';
import type { SyncContext } from './sync-context';

const MAX_CONSECUTIVE_CONFLICT_COUNT = 5;

/** A batch ends before the second entry for one record, whose `baseVersion` is not known yet. */
async function loadBatch(executor: QueryExecutor, scopeId: string): Promise<StoredOutboxEntry[]> {
  const entries = await listPendingScopeEntries(executor, scopeId, MAX_PUSH_ENTRY_COUNT);
  // Each failed attempt halves the batch, so that a slow connection or a proxy's size limit cannot block it.
  const maxEntryCount = Math.max(1, MAX_PUSH_ENTRY_COUNT / 2 ** (entries[0]?.attempts ?? 0));
  const recordIds = new Set<string>();
  for (const { recordId } of entries) {
    if (recordIds.has(recordId) || recordIds.size >= maxEntryCount) {
      break;
    }
    recordIds.add(recordId);
  }
  return entries.slice(0, recordIds.size);
}

async function buildPushEntries(executor: QueryExecutor, batch: StoredOutboxEntry[]): Promise<PushEntry[]> {
  const copiesById = new Map<string, SyncRecord>();
  for (const [entity, entries] of groupByKey(batch, (entry) => entry.entity)) {
    const recordIds = entries.map((entry) => entry.recordId);
    const entityCopiesById = await findServerCopies(executor, entity, recordIds);
    entityCopiesById.forEach((copy, id) => copiesById.set(id, copy));
  }
  return batch.map((entry) => buildPushEntry(entry, copiesById.get(entry.recordId)));
}

/** A new message at the head of the outbox goes by socket. If that fails, the push repeats its entry id. */
async function sendPushRequest(
  { apiClient, socket }: SyncContext,
  request: PushRequest,
): Promise<EntryResult[]> {
  const [firstEntry] = request.entries;
  if (firstEntry?.entity === 'message' && firstEntry.isCreate && socket.isConnected()) {
    const payload = { ...firstEntry.payload, clientId: firstEntry.id, epoch: request.epoch };
    const result = await socket
      .emitEvent('message:send', payload, entryResultSchema)
      .catch(logUnexpectedError);
    if (result?.status === 200) {
      return [result];
    }
  }
  return postPushRequest(apiClient, request);
}

/** Only a result that names an entry completes it. */
function matchResults(batch: StoredOutboxEntry[], results: EntryResult[]): EntryOutcome[] {
  const resultsByEntryId = new Map(results.map((result) => [result.entryId, result]));
  const outcomes = batch.flatMap((entry) => {
    const result = resultsByEntryId.get(entry.id);
    return result ? [{ ...result, entry }] : [];
  });
  if (outcomes.length === 0) {
    throw new CodedError('invalid_response', `The push response names none of the ${batch.length} entries`);
  }
  return outcomes;
}

async function sendBatch(
  context: SyncContext,
  scopeId: string,
  epoch: string,
  batch: StoredOutboxEntry[],
): Promise<EntryOutcome[]> {
  const entries = await buildPushEntries(context.database, batch);
  try {
    return matchResults(batch, await sendPushRequest(context, { scopeId, epoch, entries }));
  } catch (error) {
    const entryIds = batch.map((entry) => entry.id);
    await recordFailedAttempt(context.database, entryIds, getErrorCode(error));
    throw error;
  }
}

/** Pushes the scope's entries in order until none is pending. */
export async function pushScope(context: SyncContext, scopeId: string, epoch: string): Promise<void> {
  const { database, sessionStore } = context;
  const userId = getSessionUser(sessionStore).id;
  let conflictCount = 0;
  let batch = await loadBatch(database, scopeId);
  while (batch.length > 0) {
    const outcomes = await sendBatch(context, scopeId, epoch, batch);
    await database.runTransaction((transaction) => storePushOutcomes(transaction, outcomes, userId));

    conflictCount = outcomes[0]?.status === 409 ? conflictCount + 1 : 0;
    if (conflictCount >= MAX_CONSECUTIVE_CONFLICT_COUNT) {
      throw new CodedError(
        'version_conflict',
        `An entry of scope ${scopeId} conflicted ${conflictCount} times`,
      );
    }
    // One pull updates the server copies of all later entries, which would otherwise conflict one by one.
    if (outcomes.some(({ status }) => status === 409)) {
      await pullScope(context, scopeId, epoch);
    }
    batch = await loadBatch(database, scopeId);
  }
}
