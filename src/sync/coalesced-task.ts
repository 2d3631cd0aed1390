import { Mutex } from 'async-mutex';

import { logUnexpectedError } from '@/src/api/errors';

export type CoalescedTask = {
  /** Resolves after a run that started after this call. It never rejects. */
  requestRun(): Promise<void>;
  waitUntilIdle(): Promise<void>;
};

/** Runs `operation` once at a time. All requests during a run share one more run. */
export function createCoalescedTask(operation: () => Promise<void>): CoalescedTask {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;

  return {
    requestRun() {
      queuedRun ??= mutex.runExclusive(() => {
        queuedRun = null;
        return operation().catch(logUnexpectedError);
      });
      return queuedRun;
    },
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
