import dayjs from 'dayjs';

import { RETENTION_DAYS } from '@/server/src/rules/limits';

/** Returns the calendar days from `today` to the purge, and 0 from the day of the purge on. */
export function countRemainingDays(deletedAt: string, today: string): number {
  const purgeDay = dayjs(deletedAt).add(RETENTION_DAYS, 'day').startOf('day');
  return Math.max(purgeDay.diff(today, 'day'), 0);
}
