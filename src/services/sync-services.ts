import type { SqliteConnection } from './sqlite-connection';

/** The capabilities that storage, the session and the sync engine need. None of them renders UI. */
export type SyncServices = {
  apiUrl: string;
  generateId(): string;
  openSqliteConnection(): Promise<SqliteConnection>;
};
