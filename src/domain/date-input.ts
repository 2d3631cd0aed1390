import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

import { DATE_FORMAT } from '@/server/src/rules/calendar-date';

dayjs.extend(customParseFormat);

const MIN_YEAR = 1000;

/** Every supported locale writes the day first. */
const DAY_MONTH_FORMATS = ['D.M', 'DD.MM', 'D.MM', 'DD.M'];
const INPUT_FORMATS = [
  ...DAY_MONTH_FORMATS.flatMap((format) => [`${format}.YYYY`, `${format}.YY`]),
  'YYYY.MM.DD',
];

/** Returns the calendar date that `text` spells, or null when it is malformed or does not exist. */
export function parseDateInput(text: string): string | null {
  const date = dayjs(text.trim().replace(/[\s.,/-]+/g, '.'), INPUT_FORMATS, true);
  return date.isValid() && date.year() >= MIN_YEAR ? date.format(DATE_FORMAT) : null;
}
