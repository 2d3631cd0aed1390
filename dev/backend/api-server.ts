import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from './environment';
import { startHttpProcess, type HttpProcess } from './http-process';

export async function runServerMigrations(environment: NodeJS.ProcessEnv): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import=tsx', 'src/migrate.ts'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
}

export function startApiServer(environment: NodeJS.ProcessEnv): Promise<HttpProcess> {
  return startHttpProcess({
    nodeArguments: ['--import=tsx', 'src/server.ts'],
    workingDirectory: SERVER_DIRECTORY,
    environment,
    healthUrl: `http://127.0.0.1:${environment.PORT}/health`,
    stdout: 'inherit',
  });
}
