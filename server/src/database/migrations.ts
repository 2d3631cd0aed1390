import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';

import type { Database } from './connection.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the migrations of the server's tables and of the job queue. */
export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  const silentLogger = new Logger(() => () => undefined);
  await runMigrations({ pgPool: database.$client, logger: silentLogger });
}
