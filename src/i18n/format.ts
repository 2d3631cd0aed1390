import 'dayjs/locale/de';
import 'dayjs/locale/fr';
import 'dayjs/locale/it';

import dayjs from 'dayjs';

import { getCurrentLocale, i18n } from './index';
import type { enMessages } from './locales/en';

const BYTES_PER_KILOBYTE = 1024;

type DateStyle = keyof typeof enMessages.common.dateFormats;

/** `date` is a calendar date, or a timestamp, which is shown in the device's time zone. */
export function formatCalendarDate(date: string, style: DateStyle = 'medium'): string {
  return dayjs(date)
    .locale(getCurrentLocale())
    .format(i18n.t(`common.dateFormats.${style}`));
}

/** Returns "Today", "Yesterday" or the date. */
export function formatRelativeDay(timestamp: string): string {
  if (dayjs().isSame(timestamp, 'day')) {
    return i18n.t('common.today');
  }
  const isYesterday = dayjs().subtract(1, 'day').isSame(timestamp, 'day');
  return isYesterday ? i18n.t('common.yesterday') : formatCalendarDate(timestamp);
}

export function formatTimeOfDay(timestamp: string): string {
  return dayjs(timestamp).format('HH:mm');
}

export function formatTimestamp(timestamp: string): string {
  return `${formatRelativeDay(timestamp)}, ${formatTimeOfDay(timestamp)}`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = sizeBytes / BYTES_PER_KILOBYTE;
  if (kilobytes < BYTES_PER_KILOBYTE) {
    return i18n.t('common.kilobytes', { size: Math.ceil(kilobytes) });
  }
  const megabytes = kilobytes / BYTES_PER_KILOBYTE;
  return megabytes < BYTES_PER_KILOBYTE
    ? i18n.t('common.megabytes', { size: Number(megabytes.toFixed(1)) })
    : i18n.t('common.gigabytes', { size: Number((megabytes / BYTES_PER_KILOBYTE).toFixed(1)) });
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
