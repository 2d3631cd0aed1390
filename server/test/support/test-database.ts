import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import pg from 'pg';

import { createDatabase } from '../../src/database/connection.ts';
import { migrateDatabase } from '../../src/database/migrations.ts';

const ENV_FILE_URL = new URL('../../.env', import.meta.url);
if (existsSync(ENV_FILE_URL)) {
  process.loadEnvFile(ENV_FILE_URL);
}

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432/emberproof');
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(statement) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a migrated database with a unique name on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase() {
  const databaseName = `emberproof_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await runMaintenanceStatement(`create database ${databaseName}`);
  const database = createDatabase(databaseUrl);
  await migrateDatabase(database);
  await database.$client.end();
  return {
    databaseUrl,
    dropDatabase: () => runMaintenanceStatement(`drop database ${databaseName} with (force)`),
  };
}

function getDatabaseName(databaseUrl) {
  return new URL(databaseUrl).pathname.slice(1);
}

/** Ends every connection to one test database, as a PostgreSQL restart does. */
export function terminateConnections(databaseUrl) {
  return runMaintenanceStatement(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${getDatabaseName(databaseUrl)}'`,
  );
}

export function setConnectionsAllowed(databaseUrl, isAllowed) {
  return runMaintenanceStatement(
    `alter database ${getDatabaseName(databaseUrl)} allow_connections ${isAllowed}`,
  );
}
