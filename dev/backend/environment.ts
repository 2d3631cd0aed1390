import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { SetupError } from './setup-error';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Adds the variables of server/.env to `process.env`. Variables that are already set take precedence. */
export function loadServerEnvironment(): void {
  const envFilePath = path.join(SERVER_DIRECTORY, '.env');
  const fileVariables = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};
  // psql defaults to the operating-system user, whereas pg reads USER, which containers often leave unset.
  Object.assign(process.env, { PGUSER: userInfo().username, ...fileVariables, ...process.env });
}

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/fastify'))) {
    throw new SetupError("The server's packages are not installed. Run: npm ci --prefix server");
  }
}
