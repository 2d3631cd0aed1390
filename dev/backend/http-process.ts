import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 100;

type HttpProcessOptions = {
  nodeArguments: string[];
  healthUrl: string;
  workingDirectory?: string;
  environment?: NodeJS.ProcessEnv;
  stdout: 'inherit' | 'ignore';
};

export type HttpProcess = {
  pid: number | undefined;
  /** Sends `signal`, by default SIGTERM, and waits for the exit. Does nothing after an exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
};

function isRunning(childProcess: ChildProcess): boolean {
  return childProcess.exitCode === null && childProcess.signalCode === null;
}

function isHealthy(healthUrl: string): Promise<boolean> {
  return fetch(healthUrl, { method: 'HEAD' }).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts a Node.js child process and waits until `healthUrl` responds with a 2xx status. */
export async function startHttpProcess(options: HttpProcessOptions): Promise<HttpProcess> {
  const { nodeArguments, healthUrl, workingDirectory, environment, stdout } = options;
  const childProcess = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    env: environment,
    stdio: ['ignore', stdout, 'inherit'],
  });

  async function stop(signal?: NodeJS.Signals): Promise<void> {
    if (isRunning(childProcess)) {
      childProcess.kill(signal);
      await once(childProcess, 'exit');
    }
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(healthUrl))) {
    if (!isRunning(childProcess) || Date.now() > deadline) {
      await stop('SIGKILL');
      throw new Error(`"node ${nodeArguments.join(' ')}" exited or timed out before ${healthUrl} responded`);
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return { pid: childProcess.pid, stop };
}
