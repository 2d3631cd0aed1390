import { countDaysBetween } from '@/server/src/rules/calendar-date';
import type { Schedule } from '@/server/src/rules/recurrence';

import { formatCalendarDate, joinDetails } from './format';
import { i18n } from './index';

/** Beyond this many days, a date is easier to read than a day count. */
const MAX_RELATIVE_DAY_COUNT = 30;

export function formatInterval({ intervalUnit, intervalCount }: Schedule): string {
  return i18n.t(`reminders.interval.${intervalUnit}`, { count: intervalCount });
}

export function formatReminderName({
  title,
  targetLabel,
}: {
  title: string;
  targetLabel: string | null;
}): string {
  return joinDetails(title, targetLabel);
}

export function formatDueDate(dueOn: string): string {
  return i18n.t('reminders.dueOn', { date: formatCalendarDate(dueOn) });
}

/** Returns "3 days overdue", "Due today", "In 4 days", the due date or "Paused". */
export function formatDueState(
  { active, nextDue }: { active: boolean; nextDue: string },
  today: string,
): string {
  if (!active) {
    return i18n.t('reminders.status.paused');
  }
  const dayCount = countDaysBetween(today, nextDue);
  if (dayCount < 0) {
    return i18n.t('reminders.daysOverdue', { count: -dayCount });
  }
  if (dayCount === 0) {
    return i18n.t('reminders.dueToday');
  }
  return dayCount > MAX_RELATIVE_DAY_COUNT
    ? formatDueDate(nextDue)
    : i18n.t('reminders.dueInDays', { count: dayCount });
}

/** Returns undefined for an empty `checklist`. */
export function formatChecklistResult(checklist: readonly { passed: boolean }[]): string | undefined {
  if (checklist.length === 0) {
    return undefined;
  }
  const failedCount = checklist.filter((item) => !item.passed).length;
  return failedCount > 0
    ? i18n.t('reminders.inspection.failedItems', { count: failedCount })
    : i18n.t('reminders.inspection.allItemsPassed', { count: checklist.length });
}

export function getFireDoorChecklist(): string[] {
  return Object.values(i18n.t('reminders.fireDoorChecklist', { returnObjects: true }));
}
