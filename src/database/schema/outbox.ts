import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { WRITABLE_ENTITIES } from '@/server/src/rules/enums';
import type { FieldValues } from '@/src/domain/field-values';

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
  (table) => [index('outbox_entries_by_record').on(table.recordId)],
);
