import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ROLES, TRADES } from '@/server/src/rules/enums';

/** One row for each scope that has data on the device. */
export const scopes = sqliteTable('scopes', {
  id: text().primaryKey(),
  /** Null when the next pull starts from the beginning. */
  cursor: text(),
  /** The server's counter at the end of the last pull. Null while a pull is incomplete. */
  lastChangeSeq: integer(),
  /** Whether a pull from the beginning has started and has not reached its last page. */
  isFullPullIncomplete: integer({ mode: 'boolean' }).notNull().default(false),
  hasCompletedPull: integer({ mode: 'boolean' }).notNull().default(false),
});

export const invitations = sqliteTable('invitations', {
  membershipId: text().primaryKey(),
  propertyName: text().notNull(),
  inviterName: text(),
  role: text({ enum: ROLES }).notNull(),
  trade: text({ enum: TRADES }),
  invitedAt: text().notNull(),
});

/** A dismissed notice is kept, so that pulling its revision again does not raise it again. */
export const conflictNotices = sqliteTable('conflict_notices', {
  revisionId: text().primaryKey(),
  isDismissed: integer({ mode: 'boolean' }).notNull(),
});
