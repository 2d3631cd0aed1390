import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '../sqlite-connection';

const DATABASE_NAME = 'emberproof.db';

export async function openExpoSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    async executeStatement(statement, parameters) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result = await preparedStatement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await preparedStatement.finalizeAsync();
      }
    },
  };
}
