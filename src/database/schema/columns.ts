import { integer, text } from 'drizzle-orm/sqlite-core';

/** Columns of every synchronized table. */
export const recordColumns = {
  id: text().primaryKey(),
  scopeId: text().notNull(),
  /** 0 until the server has acknowledged the record. */
  version: integer().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
  /** Whether the outbox holds unacknowledged entries for the record. */
  isPending: integer({ mode: 'boolean' }).notNull().default(false),
  /** Set when a full pull starts, and cleared when that pull delivers the record. */
  isStale: integer({ mode: 'boolean' }).notNull().default(false),
};

export const propertyRecordColumns = { ...recordColumns, propertyId: text().notNull() };

/** See `getDerivedColumns`. */
export const searchColumns = { searchText: text().notNull() };
export const sortColumns = { sortKey: text().notNull() };
