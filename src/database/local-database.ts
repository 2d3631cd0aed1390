import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqliteValue } from '@/src/services/sqlite-connection';

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from) "(\w+)"/i;

/** The database or one of its transactions. */
export type QueryExecutor = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values' | '$count'
>;

export type TableChangeListener = (tableNames: ReadonlySet<string>) => void;

export type LocalDatabase = QueryExecutor & {
  /** `callback` must use only `transaction`: a statement on the database would wait for it and deadlock. */
  runTransaction<Result>(callback: (transaction: QueryExecutor) => Promise<Result>): Promise<Result>;
  /** Runs reads that see one state of the database, without the two statements of a transaction. */
  runQueries<Result>(callback: (executor: QueryExecutor) => Promise<Result>): Promise<Result>;
  /** Runs a write that no query depends on, without notifying the listeners. */
  runUnobserved<Result>(callback: (executor: QueryExecutor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each committed write. Returns the function that unsubscribes. */
  subscribeToChanges(listener: TableChangeListener): () => void;
};

function createExecutor(executeStatement: SqliteConnection['executeStatement']): SqliteRemoteDatabase {
  // The proxy driver reads `casing` only from its third argument.
  return drizzle(
    async (statement, parameters) => ({ rows: await executeStatement(statement, parameters) }),
    undefined,
    {
      casing: 'snake_case',
    },
  );
}

/** Serializes all access, because concurrent transactions on one connection would roll each other back. */
export function createLocalDatabase(connection: SqliteConnection): LocalDatabase {
  const mutex = new Mutex();
  const listeners = new Set<TableChangeListener>();
  let writtenTableNames = new Set<string>();

  function executeStatement(statement: string, parameters: SqliteValue[]): Promise<unknown[][]> {
    const tableName = WRITTEN_TABLE_PATTERN.exec(statement)?.[1];
    if (tableName) {
      writtenTableNames.add(tableName);
    }
    return connection.executeStatement(statement, parameters);
  }

  function runExclusive<Result>(callback: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      writtenTableNames = new Set();
      const result = await callback();
      if (writtenTableNames.size > 0) {
        listeners.forEach((listener) => listener(writtenTableNames));
      }
      return result;
    });
  }

  const directExecutor = createExecutor(executeStatement);
  const lockingExecutor = createExecutor((statement, parameters) =>
    runExclusive(() => executeStatement(statement, parameters)),
  );

  return Object.assign(lockingExecutor, {
    runTransaction<Result>(callback: (transaction: QueryExecutor) => Promise<Result>): Promise<Result> {
      return runExclusive(() => directExecutor.transaction(callback));
    },
    runQueries<Result>(callback: (executor: QueryExecutor) => Promise<Result>): Promise<Result> {
      return runExclusive(() => callback(directExecutor));
    },
    runUnobserved<Result>(callback: (executor: QueryExecutor) => Promise<Result>): Promise<Result> {
      return mutex.runExclusive(() => callback(directExecutor));
    },
    subscribeToChanges(listener: TableChangeListener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  });
}
