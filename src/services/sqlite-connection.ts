export type SqliteValue = string | number | null;

export type SqliteConnection = {
  /** Runs one statement and returns its rows as arrays in column order. */
  executeStatement(statement: string, parameters: SqliteValue[]): Promise<unknown[][]>;
};
