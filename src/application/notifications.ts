import { Mutex } from 'async-mutex';
import { eq, isNull, or } from 'drizzle-orm';

import { isManagerRole } from '@/server/src/rules/permissions';
import type { QueryExecutor } from '@/src/database/local-database';
import { listUserProperties } from '@/src/database/repositories/properties';
import { type DueDateGroup, listDueDateGroups, REMINDER_TABLES } from '@/src/database/repositories/reminders';
import { reminders } from '@/src/database/schema/maintenance-records';
import { memberships, properties } from '@/src/database/schema/records';
import type { PushService, ReminderNotification } from '@/src/services/push-service';

export type NotifiedReminder = DueDateGroup & { propertyName: string };

/** The tables that `listNotifiedReminders` reads. */
export const NOTIFIED_REMINDER_TABLES = [...REMINDER_TABLES, properties, memberships];

const schedulingMutex = new Mutex();

/** Returns, by due date, the reminders that are assigned to the user, and for a manager the unassigned ones. */
export async function listNotifiedReminders(
  executor: QueryExecutor,
  userId: string,
): Promise<NotifiedReminder[]> {
  const notifiedReminders: NotifiedReminder[] = [];
  for (const { id, name, role } of await listUserProperties(executor, userId)) {
    const isRecipient = or(
      eq(reminders.assigneeId, userId),
      isManagerRole(role) ? isNull(reminders.assigneeId) : undefined,
    );
    const groups = await listDueDateGroups(executor, id, isRecipient);
    notifiedReminders.push(...groups.map((group) => ({ ...group, propertyName: name })));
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
