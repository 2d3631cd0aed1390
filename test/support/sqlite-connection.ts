import Database from 'libsql';

import type { SqliteConnection } from '@/src/services/sqlite-connection';

export function createLibsqlConnection(databasePath = ':memory:'): SqliteConnection {
  const database = new Database(databasePath);
  return {
    async executeStatement(statement, parameters) {
      const preparedStatement = database.prepare(statement);
      if (preparedStatement.columns().length > 0) {
        return preparedStatement.raw().all(parameters);
      }
      preparedStatement.run(parameters);
      return [];
    },
  };
}
