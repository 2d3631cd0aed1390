import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { logUnexpectedError } from '@/src/api/errors';
import {
  listNotifiedReminders,
  NOTIFIED_REMINDER_TABLES,
  type NotifiedReminder,
  replaceNotifications,
} from '@/src/application/notifications';
import { type NotificationGroup, planNotifications } from '@/src/domain/notification-plan';
import { getPropertyPath } from '@/src/domain/routes';
import { i18n } from '@/src/i18n';
import { joinDetails } from '@/src/i18n/format';
import { formatDueState, formatReminderName } from '@/src/i18n/reminder-text';
import type { ReminderNotification } from '@/src/services/push-service';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useNotificationSettings } from './useNotificationSettings';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { useToday } from './useToday';

function buildNotification({
  date,
  triggerAt,
  reminders,
}: NotificationGroup<NotifiedReminder>): ReminderNotification {
  const [reminder] = reminders;
  const totalCount = reminders.reduce((sum, { reminderCount }) => sum + reminderCount, 0);
  const lines = [joinDetails(formatReminderName(reminder), formatDueState(reminder, date))];
  if (totalCount > 1) {
    lines.push(i18n.t('reminders.notification.more', { count: totalCount - 1 }));
  }
  return { propertyId: reminder.propertyId, triggerAt, title: reminder.propertyName, body: lines.join('\n') };
}

/** Keeps the system's notifications in step with the reminders, the settings, the language and the session. */
export function useNotificationScheduler(): void {
  const { push } = useServices();
  const userId = useSession().user?.id;
  const { isLoaded, isEnabled } = useNotificationSettings();
  const { language } = useTranslation().i18n;
  const today = useToday();

  // An unchanged result keeps its identity, so a write that affects no notification reschedules nothing.
  const { data: notifications } = useDatabaseQuery({
    key: ['notifications', userId, isEnabled, language, today],
    tables: NOTIFIED_REMINDER_TABLES,
    async read(executor) {
      const reminders =
        userId !== undefined && isEnabled ? await listNotifiedReminders(executor, userId) : [];
      return planNotifications(reminders, new Date()).map(buildNotification);
    },
  });

  useEffect(() => {
    if (isLoaded && notifications) {
      replaceNotifications(push, notifications).catch(logUnexpectedError);
    }
  }, [push, isLoaded, notifications]);

  useEffect(() => {
    if (userId === undefined) {
      push.dismissDelivered().catch(logUnexpectedError);
    }
  }, [push, userId]);
}

/** Opens a property's reminders when the user taps its notification. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  useEffect(
    () => push.subscribeToTaps((propertyId) => router.navigate(getPropertyPath(propertyId, 'reminders'))),
    [push],
  );
}
