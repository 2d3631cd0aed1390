import dayjs from 'dayjs';

const TIMER_FUNCTIONS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Runs `callback` with `Date` moved by `dayCount` days. Timers and the server's clock stay real. */
export async function runWithClockOffset(dayCount, callback) {
  jest.useFakeTimers({ now: dayjs().add(dayCount, 'day').toDate(), doNotFake: TIMER_FUNCTIONS });
  try {
    return await callback();
  } finally {
    jest.useRealTimers();
  }
}
