import * as Notifications from 'expo-notifications';

import { i18n } from '@/src/i18n';

import type { PushPermission, PushService, ReminderNotification } from '../push-service';

const CHANNEL_ID = 'reminders';

/** Android reports `denied` before its first prompt, so `canAskAgain` decides. */
function convertPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Creates Android's channel, or renames it after a language change. It has no effect on iOS. */
async function saveChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('terms.tab.reminders'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleNotification({
  propertyId,
  triggerAt,
  title,
  body,
}: ReminderNotification): Promise<void> {
  await saveChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { propertyId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(triggerAt),
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (propertyId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const propertyId = response?.notification.request.content.data?.propertyId;
    if (typeof propertyId === 'string') {
      Notifications.clearLastNotificationResponse();
      listener(propertyId);
    }
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativePushService(): PushService {
  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async register() {
      // Android 13 shows its prompt only once a channel exists.
      await saveChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    schedule: scheduleNotification,
    cancelScheduled: Notifications.cancelAllScheduledNotificationsAsync,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}
