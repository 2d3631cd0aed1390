import { type DueStatus, getDueStatus } from '@/server/src/rules/recurrence';

export type ReminderStatus = DueStatus | 'paused';

export type ReminderCounts = Record<ReminderStatus, number>;

export function getReminderStatus(
  reminder: { active: boolean; nextDue: string },
  today: string,
): ReminderStatus {
  return reminder.active ? getDueStatus(reminder.nextDue, today) : 'paused';
}

export function countActiveReminders({ overdue, due, upcoming }: ReminderCounts): number {
  return overdue + due + upcoming;
}

/** Returns 100 only when nothing is overdue. */
export function calculateOnTimePercent(counts: ReminderCounts): number {
  if (counts.overdue === 0) {
    return 100;
  }
  return Math.min(Math.round(100 - (100 * counts.overdue) / countActiveReminders(counts)), 99);
}
