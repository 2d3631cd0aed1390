import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from './columns.ts';
import { LOCALES } from '../../rules/enums.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  /** Empty until the user completes the first sign-in. */
  displayName: text().notNull(),
  locale: text({ enum: LOCALES }).notNull(),
  createdAt: isoTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const sessionTokens = pgTable(
  'session_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);
