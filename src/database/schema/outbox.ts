import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { WRITABLE_ENTITIES } from '@/server/src/rules/enums';
import type { AppErrorCode } from '@/src/api/errors';
import type { FieldValues, SyncRecord } from '@/src/domain/field-values';

export const outboxEntries = sqliteTable(
  'outbox_entries',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    scopeId: text().notNull(),
    entity: text({ enum: WRITABLE_ENTITIES }).notNull(),
    op: text({ enum: ['upsert', 'delete'] }).notNull(),
    recordId: text().notNull(),
    isCreate: integer({ mode: 'boolean' }).notNull(),
    payload: text({ mode: 'json' }).$type<FieldValues>().notNull(),
    /** The payload's fields as they were when the user started editing. */
    baseValues: text({ mode: 'json' }).$type<FieldValues>().notNull(),
    createdAt: text().notNull(),
    attempts: integer().notNull().default(0),
    lastError: text(),
    acknowledgedAt: text(),
  },
  (table) => [
    index('outbox_entries_by_record').on(table.recordId, table.acknowledgedAt),
    index('outbox_entries_by_state').on(table.acknowledgedAt, table.scopeId),
  ],
);

export type StoredOutboxEntry = typeof outboxEntries.$inferSelect;

/** A change as the user made it, without its delivery state. */
export type OutboxEntry = Omit<StoredOutboxEntry, 'sequence' | 'attempts' | 'lastError' | 'acknowledgedAt'>;

/** The last server copy of each record that has pending entries. */
export const serverCopies = sqliteTable(
  'server_copies',
  {
    entity: text({ enum: WRITABLE_ENTITIES }).notNull(),
    recordId: text().notNull(),
    record: text({ mode: 'json' }).$type<SyncRecord>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.recordId] })],
);

/** "Not saved": one row per record, which includes the record's photos. Rows outlive their scope. */
export const rejectedChanges = sqliteTable('rejected_changes', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  recordId: text().notNull().unique(),
  entity: text({ enum: WRITABLE_ENTITIES }).notNull(),
  scopeId: text().notNull(),
  /** Null in a support scope, and when the property had left the device before the change was made. */
  propertyName: text(),
  code: text().$type<AppErrorCode>().notNull(),
  /** The record's fields as the user last saw them. */
  snapshot: text({ mode: 'json' }).$type<FieldValues>().notNull(),
  /** Empty when only files were rejected. */
  entries: text({ mode: 'json' }).$type<StoredOutboxEntry[]>().notNull(),
  rejectedAt: text().notNull(),
  isExplained: integer({ mode: 'boolean' }).notNull(),
  /** A retried row is hidden, but keeps its snapshot until the server has accepted the change. */
  isRetrying: integer({ mode: 'boolean' }).notNull(),
});
