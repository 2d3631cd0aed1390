import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The newest message of each ticket that the user has seen on this device. It never syncs. */
export const chatReadMarks = sqliteTable('chat_read_marks', {
  ticketId: text().primaryKey(),
  messageSeq: integer().notNull(),
});
