import dayjs from 'dayjs';

/** Returns the calendar date `dayOffset` days from today. */
export function getRelativeDate(dayOffset: number): string {
  return dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');
}

/** Returns a time during working hours, `dayOffset` days from today. */
export function getRelativeTimestamp(dayOffset: number): string {
  const minutesAfterEight = Math.abs(dayOffset * 97) % 540;
  return dayjs().add(dayOffset, 'day').hour(8).minute(minutesAfterEight).toISOString();
}
