import type { Entity, WritableEntity } from '@/server/src/rules/enums';
import { groupByKey } from '@/server/src/rules/group-by';
import { replaceRows } from '@/src/database/bulk-statements';
import type { QueryExecutor } from '@/src/database/local-database';
import { listPendingRecordEntries } from '@/src/database/repositories/outbox';
import { deleteRecordRows, findRecordRows, saveRecordRows } from '@/src/database/repositories/record-rows';
import {
  deleteServerCopies,
  findServerCopies,
  saveServerCopies,
} from '@/src/database/repositories/server-copies';
import { outboxEntries, type OutboxEntry } from '@/src/database/schema/outbox';
import type { SyncRecord } from '@/src/domain/field-values';

import { applyEntry } from './merge';

// Invariant: a visible row is its last server copy plus its pending entries. While a row is pending, that copy
// is in `serverCopies`; otherwise the row itself is the copy.

function applyEntries(recordsById: Map<string, SyncRecord>, entries: OutboxEntry[], userId: string): void {
  for (const entry of entries) {
    const record = applyEntry(recordsById.get(entry.recordId), entry, userId);
    if (record) {
      recordsById.set(record.id, { ...record, isPending: true });
    }
  }
}

/** Appends `entries` to the outbox and applies them to the visible rows. */
export async function enqueueEntries(
  transaction: QueryExecutor,
  entries: OutboxEntry[],
  userId: string,
): Promise<void> {
  const outboxRows = entries.map((entry) => ({ ...entry, sequence: null, attempts: 0, lastError: null }));
  await replaceRows(transaction, outboxEntries, outboxRows);

  for (const [entity, entityEntries] of groupByKey(entries, (entry) => entry.entity)) {
    const recordIds = entityEntries.map((entry) => entry.recordId);
    const rowsById = await findRecordRows(transaction, entity, recordIds);
    const syncedRows = [...rowsById.values()].filter((row) => !row.isPending);
    await saveServerCopies(transaction, entity, syncedRows);
    applyEntries(rowsById, entityEntries, userId);
    await saveRecordRows(transaction, entity, [...rowsById.values()]);
  }
}

/** Recomputes pending rows after their server copy or their pending entries have changed. */
export async function rebuildRecords(
  transaction: QueryExecutor,
  entity: WritableEntity,
  recordIds: string[],
  userId: string,
): Promise<void> {
  if (recordIds.length === 0) {
    return;
  }
  const previousRowsById = await findRecordRows(transaction, entity, recordIds);
  const entries = await listPendingRecordEntries(transaction, entity, recordIds);
  const recordsById = await findServerCopies(transaction, entity, recordIds);
  applyEntries(recordsById, entries, userId);

  const rows = [...recordsById.values()].map((record) => ({
    ...record,
    isStale: previousRowsById.get(record.id)?.isStale,
  }));
  const missingIds = recordIds.filter((id) => !recordsById.has(id));
  const syncedIds = recordIds.filter((id) => !recordsById.get(id)?.isPending);
  await saveRecordRows(transaction, entity, rows);
  await deleteRecordRows(transaction, entity, missingIds);
  await deleteServerCopies(transaction, entity, syncedIds);
}

export async function storeServerRecords(
  transaction: QueryExecutor,
  entity: Entity,
  records: SyncRecord[],
  userId: string,
): Promise<void> {
  await saveRecordRows(transaction, entity, records);
  if (entity === 'revision' || records.length === 0) {
    return;
  }
  const recordIds = records.map((record) => record.id);
  const entries = await listPendingRecordEntries(transaction, entity, recordIds);
  const pendingIds = new Set(entries.map((entry) => entry.recordId));
  const pendingRecords = records.filter((record) => pendingIds.has(record.id));
  await saveServerCopies(transaction, entity, pendingRecords);
  await rebuildRecords(transaction, entity, [...pendingIds], userId);
}
