import dayjs from 'dayjs';

/** Calendar dates are strings in this format, so they compare with `<` and carry no time zone. */
export const DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  // Rounded, because a day starts at 01:00 where daylight saving time begins at midnight.
  return Math.round(dayjs(endDate).diff(startDate, 'day', true));
}
