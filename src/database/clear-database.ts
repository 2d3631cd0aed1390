import { sql } from 'drizzle-orm';

import type { LocalDatabase } from './local-database';

/** Deletes the rows of every table, including drafts and preferences. */
export function clearDatabase(database: LocalDatabase): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const tableNames = await transaction.values<[string]>(
      sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'`,
    );
    for (const [tableName] of tableNames) {
      await transaction.run(sql`delete from ${sql.identifier(tableName)}`);
    }
  });
}
