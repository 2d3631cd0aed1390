import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { SetupError } from './setup-error';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/emberproof';
const CONNECTION_TIMEOUT_MS = 10_000;
const AUTHORIZATION_ERROR_CLASS = '28';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';
const DATABASE_URL_HINT = 'set DATABASE_URL in server/.env (postgres://USER:PASSWORD@HOST:PORT/emberproof)';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function describeFailure(error: unknown, { host, port, user }: Client): string {
  const code = error instanceof DatabaseError ? error.code : undefined;
  // pg reports a missing password with a SASL error of its own, which has no SQLSTATE code.
  if (code?.startsWith(AUTHORIZATION_ERROR_CLASS) || String(error).includes('SASL')) {
    return `PostgreSQL at ${host}:${port} refused the login of role "${user}". Create a role (sudo -u postgres createuser --createdb --pwprompt USER) and ${DATABASE_URL_HINT}.`;
  }
  if (code === INSUFFICIENT_PRIVILEGE_CODE) {
    return `PostgreSQL role "${user}" lacks the CREATEDB privilege. Run as a superuser: ALTER ROLE "${user}" CREATEDB;`;
  }
  return `PostgreSQL is unreachable at ${host}:${port} (${String(error)}). Start it, or ${DATABASE_URL_HINT}.`;
}

async function runWithMaintenanceClient(
  databaseUrl: string,
  operation: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await operation(client);
  } catch (error) {
    throw new SetupError(describeFailure(error, client), { cause: error });
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await runWithMaintenanceClient(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select 1 from pg_database where datname = $1', [databaseName]);
    if (rowCount === 0) {
      await client.query(`create database ${escapeIdentifier(databaseName)}`);
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithMaintenanceClient(databaseUrl, (client) =>
    client.query(`drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`),
  );
}
