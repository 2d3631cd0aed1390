import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Small JSON values that never sync, such as the signed-in user and preferences. */
export const deviceValues = sqliteTable('device_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
