import { and, eq, isNull, sql } from 'drizzle-orm';

import type { WritableEntity } from '@/server/src/rules/enums';

import { isInList } from '../bulk-statements';
import type { QueryExecutor } from '../local-database';
import { outboxEntries, type StoredOutboxEntry } from '../schema/outbox';

export const isPendingEntry = isNull(outboxEntries.acknowledgedAt);

export async function listPendingScopeIds(executor: QueryExecutor): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ scopeId: outboxEntries.scopeId })
    .from(outboxEntries)
    .where(isPendingEntry);
  return rows.map((row) => row.scopeId);
}

export function listPendingScopeEntries(
  executor: QueryExecutor,
  scopeId: string,
  limit: number,
): Promise<StoredOutboxEntry[]> {
  return executor
    .select()
    .from(outboxEntries)
    .where(and(isPendingEntry, eq(outboxEntries.scopeId, scopeId)))
    .orderBy(outboxEntries.sequence)
    .limit(limit);
}

export function listPendingRecordEntries(
  executor: QueryExecutor,
  entity: WritableEntity,
  recordIds: string[],
): Promise<StoredOutboxEntry[]> {
  return executor
    .select()
    .from(outboxEntries)
    .where(and(isPendingEntry, eq(outboxEntries.entity, entity), isInList(outboxEntries.recordId, recordIds)))
    .orderBy(outboxEntries.sequence);
}

export async function acknowledgeEntries(executor: QueryExecutor, entryIds: string[]): Promise<void> {
  await executor
    .update(outboxEntries)
    .set({ acknowledgedAt: new Date().toISOString(), attempts: 0, lastError: null })
    .where(isInList(outboxEntries.id, entryIds));
}

export async function recordFailedAttempt(
  executor: QueryExecutor,
  entryIds: string[],
  lastError: string,
): Promise<void> {
  await executor
    .update(outboxEntries)
    .set({ attempts: sql`${outboxEntries.attempts} + 1`, lastError })
    .where(isInList(outboxEntries.id, entryIds));
}

/** Includes acknowledged entries. */
export async function hasDeleteEntry(executor: QueryExecutor, recordIds: string[]): Promise<boolean> {
  const entryCount = await executor.$count(
    outboxEntries,
    and(isInList(outboxEntries.recordId, recordIds), eq(outboxEntries.op, 'delete')),
  );
  return entryCount > 0;
}
