import { bigint, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from './columns.ts';
import { SCOPE_KINDS } from '../../rules/enums.ts';

/** The unit of access and ordering. A write transaction locks this row first. */
export const scopes = pgTable('scopes', {
  id: uuid().primaryKey(),
  kind: text({ enum: SCOPE_KINDS }).notNull(),
  lastChangeSeq: bigint({ mode: 'number' }).notNull().default(0),
  lastPurgedChangeSeq: bigint({ mode: 'number' }).notNull().default(0),
  lastMeasureNumber: integer().notNull().default(0),
});

/** Deduplicates pushed entries. Rows are never purged. */
export const appliedEntries = pgTable(
  'applied_entries',
  { userId: uuid().notNull(), entryId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.entryId] })],
);

/** Columns of every synchronized table. */
export const recordColumns = {
  id: uuid().primaryKey(),
  scopeId: uuid()
    .notNull()
    .references(() => scopes.id, { onDelete: 'cascade' }),
  changeSeq: bigint({ mode: 'number' }).notNull(),
  version: integer().notNull(),
  createdAt: isoTimestamp().notNull(),
  updatedAt: isoTimestamp().notNull(),
  deletedAt: isoTimestamp(),
};

export const propertyRecordColumns = { ...recordColumns, propertyId: uuid().notNull() };
