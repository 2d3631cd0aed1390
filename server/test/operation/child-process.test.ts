import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { createProcessRunner } from '../../src/child-process.ts';

const scriptUrl = new URL('../support/echo-process.ts', import.meta.url).href;
const runProcess = createProcessRunner({ scriptUrl, maxProcessCount: 1, idleTimeoutMs: 60_000 });

it('streams the whole output of a process', async () => {
  expect(await text(runProcess({ byteCount: 1_000_000, exitCode: 0 }))).toHaveLength(1_000_000);
});

it('fails the stream when the process fails after writing', async () => {
  await expect(text(runProcess({ byteCount: 10, exitCode: 1 }))).rejects.toThrow('exit code 1');
});

it('fails a stream that nobody reads after idleTimeoutMs', async () => {
  const runShortProcess = createProcessRunner({ scriptUrl, maxProcessCount: 1, idleTimeoutMs: 500 });

  const [error] = await once(runShortProcess({ byteCount: 10_000_000, exitCode: 0 }), 'error');

  expect(error.message).toContain('exceeded idleTimeoutMs 500');
});

it('starts a queued process once the stream of the running one is destroyed', async () => {
  const unreadOutput = runProcess({ byteCount: 10_000_000, exitCode: 0 });
  const queuedOutput = runProcess({ byteCount: 3, exitCode: 0 });
  await once(unreadOutput, 'readable');

  unreadOutput.destroy();

  expect(await text(queuedOutput)).toBe('xxx');
});
