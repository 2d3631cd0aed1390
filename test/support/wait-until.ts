import { setTimeout as delay } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

/** Repeats `assertCondition` until it stops throwing, and rethrows its error after the timeout. */
export async function waitUntil(assertCondition) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (true) {
    try {
      return await assertCondition();
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
      await delay(POLL_INTERVAL_MS);
    }
  }
}
