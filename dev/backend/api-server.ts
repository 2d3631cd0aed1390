import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from './environment';
import { startHttpProcess, type HttpProcess } from './http-process';

const TSX_ARGUMENTS = ['--import=tsx'];
const TSX_WATCH_ARGUMENTS = ['node_modules/.bin/tsx', 'watch', '--clear-screen=false'];

export async function runServerMigrations(environment: NodeJS.ProcessEnv): Promise<void> {
  await promisify(execFile)(process.execPath, [...TSX_ARGUMENTS, 'src/migrate.ts'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
}

export function startApiServer(
  environment: NodeJS.ProcessEnv,
  shouldWatchSources = false,
): Promise<HttpProcess> {
  return startHttpProcess({
    nodeArguments: [...(shouldWatchSources ? TSX_WATCH_ARGUMENTS : TSX_ARGUMENTS), 'src/server.ts'],
    workingDirectory: SERVER_DIRECTORY,
    environment,
    healthUrl: `http://127.0.0.1:${environment.PORT}/health`,
    stdout: 'inherit',
  });
}
