import { Mutex } from 'async-mutex';

import { isManagerRole } from '@/server/src/rules/permissions';
import type { QueryExecutor } from '@/src/database/local-database';
import { listUserProperties } from '@/src/database/repositories/properties';
import { listReminders, REMINDER_TABLES, type ReminderDetails } from '@/src/database/repositories/reminders';
import { memberships, properties } from '@/src/database/schema/records';
import type { PushService, ReminderNotification } from '@/src/services/push-service';

export type NotifiedReminder = ReminderDetails & { propertyName: string };

/** The tables that `listNotifiedReminders` reads. */
export const NOTIFIED_REMINDER_TABLES = [...REMINDER_TABLES, properties, memberships];

const schedulingMutex = new Mutex();

/** Returns the active reminders that are assigned to the user, and for a manager also the unassigned ones. */
export async function listNotifiedReminders(
  executor: QueryExecutor,
  userId: string,
): Promise<NotifiedReminder[]> {
  const notifiedReminders: NotifiedReminder[] = [];
  for (const { id, name, role } of await listUserProperties(executor, userId)) {
    for (const reminder of await listReminders(executor, { propertyIds: [id] })) {
      const isRecipient = reminder.assigneeId === null ? isManagerRole(role) : reminder.assigneeId === userId;
      if (reminder.active && isRecipient) {
        notifiedReminders.push({ ...reminder, propertyName: name });
      }
    }
  }
  return notifiedReminders;
}

/** Calls run in order, because overlapping calls would schedule duplicates. */
export function replaceNotifications(
  pushService: PushService,
  notifications: ReminderNotification[],
): Promise<void> {
  return schedulingMutex.runExclusive(async () => {
    await pushService.cancelScheduled();
    for (const notification of notifications) {
      await pushService.schedule(notification);
    }
  });
}
