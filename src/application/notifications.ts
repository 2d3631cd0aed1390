import { Mutex } from 'async-mutex';
import { eq, isNull, not, or } from 'drizzle-orm';

import { isActiveMembership } from '@/server/src/rules/memberships';
import { isManagerRole } from '@/server/src/rules/permissions';
import { isInList } from '@/src/database/bulk-statements';
import type { QueryExecutor } from '@/src/database/local-database';
import { listMemberships } from '@/src/database/repositories/memberships';
import { listUserProperties } from '@/src/database/repositories/properties';
import { type DueDateGroup, listDueDateGroups, REMINDER_TABLES } from '@/src/database/repositories/reminders';
import { reminders } from '@/src/database/schema/maintenance-records';
import { memberships, properties } from '@/src/database/schema/records';
import type { PushService, ReminderNotification } from '@/src/services/push-service';

export type NotifiedReminder = DueDateGroup & { propertyName: string };

/** The tables that `listNotifiedReminders` reads. */
export const NOTIFIED_REMINDER_TABLES = [...REMINDER_TABLES, properties, memberships];

const schedulingMutex = new Mutex();

/** Returns the user's reminders by due date. A manager also gets those that no current member is assigned to. */
export async function listNotifiedReminders(
  executor: QueryExecutor,
  userId: string,
): Promise<NotifiedReminder[]> {
  const notifiedReminders: NotifiedReminder[] = [];
  for (const { id, name, role } of await listUserProperties(executor, userId)) {
    const members = (await listMemberships(executor, id)).filter(isActiveMembership);
    const isUnassigned = or(
      isNull(reminders.assigneeId),
      not(
        isInList(
          reminders.assigneeId,
          members.flatMap((member) => member.userId ?? []),
        ),
      ),
    );
    const isRecipient = or(eq(reminders.assigneeId, userId), isManagerRole(role) ? isUnassigned : undefined);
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
