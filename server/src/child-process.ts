import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { PassThrough, type Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';

import pLimit from 'p-limit';

const MAX_HEAP_MEGABYTES = 768;

type ProcessRunnerOptions = {
  /** A script that reads JSON from stdin and writes its result to stdout. */
  scriptUrl: string;
  maxProcessCount: number;
  /** The longest time without output, which also passes when the client has stopped reading. */
  idleTimeoutMs: number;
};

/** Returns the URL of a script beside `moduleUrl`, which ends in `.ts` in the sources and in `.js` in the build. */
export function getSiblingScriptUrl(moduleUrl: string, baseName: string): string {
  return new URL(baseName + path.extname(moduleUrl), moduleUrl).href;
}

/**
 * Returns a function that runs the script in a child process, which keeps CPU-bound work off the event loop.
 * Destroying the returned stream kills the process, and a failing process destroys the stream.
 */
export function createProcessRunner<Input>({
  scriptUrl,
  maxProcessCount,
  idleTimeoutMs,
}: ProcessRunnerOptions): (input: Input) => Readable {
  const runLimited = pLimit(maxProcessCount);
  const nodeArguments = [
    ...process.execArgv,
    `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
    fileURLToPath(scriptUrl),
  ];

  async function runProcess(input: Input, output: PassThrough): Promise<void> {
    if (output.destroyed) {
      return;
    }
    const child = spawn(process.execPath, nodeArguments, {
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    const idleTimer = setTimeout(
      () => output.destroy(new Error(`${scriptUrl} exceeded idleTimeoutMs ${idleTimeoutMs}`)),
      idleTimeoutMs,
    );
    output.once('close', () => {
      clearTimeout(idleTimer);
      child.kill();
      child.stdout.destroy();
    });
    child.stdout.pipe(output, { end: false });
    child.stdout.on('data', () => idleTimer.refresh());

    const [[exitCode, signalName]] = await Promise.all([
      once(child, 'exit'),
      pipeline([JSON.stringify(input)], child.stdin),
    ]);
    if (exitCode !== 0) {
      throw new Error(`${scriptUrl} ended with exit code ${exitCode} and signal ${signalName}`);
    }
    // Not awaited, so that a client that reads the remaining bytes slowly does not count toward the limit.
    finished(child.stdout).then(
      () => output.end(),
      (error: Error) => output.destroy(error),
    );
  }

  return (input) => {
    const output = new PassThrough();
    runLimited(runProcess, input, output).catch((error: Error) => output.destroy(error));
    return output;
  };
}
