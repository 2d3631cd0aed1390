import dayjs from 'dayjs';

import { addDays, countDaysBetween, DATE_FORMAT } from '@/server/src/rules/calendar-date';
import { groupByKey } from '@/server/src/rules/group-by';
import { DUE_WINDOW_DAYS } from '@/server/src/rules/recurrence';

const NOTIFICATION_HOUR = 8;
const REPEAT_INTERVAL_DAYS = 7;
/** iOS keeps at most 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;

type PlannedReminder = { propertyId: string; nextDue: string };

/** One notification for all `reminders` of one property on one day. */
export type NotificationGroup<Reminder> = {
  date: string;
  triggerAt: string;
  reminders: [Reminder, ...Reminder[]];
};

/** Returns the day on which a reminder becomes due, its due date and the weekly repeats, as offsets from day 0. */
function listDayOffsets(dueDayOffset: number): number[] {
  const elapsedRepeatCount = Math.max(Math.ceil(-dueDayOffset / REPEAT_INTERVAL_DAYS), 0);
  const weeklyOffsets = Array.from(
    { length: MAX_NOTIFICATION_COUNT },
    (_, index) => dueDayOffset + (elapsedRepeatCount + index) * REPEAT_INTERVAL_DAYS,
  );
  return [dueDayOffset - DUE_WINDOW_DAYS, ...weeklyOffsets].filter((dayOffset) => dayOffset >= 0);
}

/** Returns the nearest notifications after `now`, in the device's time zone. */
export function planNotifications<Reminder extends PlannedReminder>(
  reminders: Reminder[],
  now: Date,
): NotificationGroup<Reminder>[] {
  const firstDate = addDays(dayjs(now).format(DATE_FORMAT), now.getHours() < NOTIFICATION_HOUR ? 0 : 1);
  const schedules = [...groupByKey(reminders, (reminder) => reminder.nextDue)].map(
    ([nextDue, dueReminders]) => ({
      dueReminders,
      dayOffsets: listDayOffsets(countDaysBetween(firstDate, nextDue)),
    }),
  );

  function buildGroups(dayOffset: number): NotificationGroup<Reminder>[] {
    const date = addDays(firstDate, dayOffset);
    const triggerAt = dayjs(date).hour(NOTIFICATION_HOUR).toISOString();
    const dayReminders = schedules
      .filter(({ dayOffsets }) => dayOffsets.includes(dayOffset))
      .flatMap(({ dueReminders }) => dueReminders);
    const remindersByProperty = groupByKey(dayReminders, (reminder) => reminder.propertyId);
    return [...remindersByProperty.values()].map((group) => ({ date, triggerAt, reminders: group }));
  }

  return [...new Set(schedules.flatMap(({ dayOffsets }) => dayOffsets))]
    .sort((first, second) => first - second)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .flatMap(buildGroups)
    .slice(0, MAX_NOTIFICATION_COUNT);
}
