import { sql } from 'drizzle-orm';

import type { SqliteConnection } from '@/src/services/sqlite-connection';

import migrations from './generated/migrations.json';
import { createLocalDatabase, type LocalDatabase, type QueryExecutor } from './local-database';

const CACHE_PAGE_COUNT = 4000;
const CHECKPOINT_PAGE_COUNT = 8000;

/** SQLite's `user_version` holds the number of applied migrations. */
async function applyMigrations(transaction: QueryExecutor): Promise<void> {
  const [row] = await transaction.values<[number]>(sql`pragma user_version`);
  const pendingStatements = migrations.slice(row?.[0]).flat();
  if (pendingStatements.length === 0) {
    return;
  }
  for (const statement of pendingStatements) {
    await transaction.run(sql.raw(statement));
  }
  await transaction.run(sql.raw(`pragma user_version = ${migrations.length}`));
}

export async function openDatabase(connection: SqliteConnection): Promise<LocalDatabase> {
  const database = createLocalDatabase(connection);
  await database.run(sql`pragma journal_mode = wal`);
  // Random ids touch most pages of an index in each pulled page, which exceeds both defaults.
  await database.run(sql.raw(`pragma cache_size = ${CACHE_PAGE_COUNT}`));
  await database.run(sql.raw(`pragma wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`));
  await database.runTransaction(applyMigrations);
  return database;
}
