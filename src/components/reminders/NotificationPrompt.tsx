import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationSettings } from '@/src/hooks/useNotificationSettings';

import { NoticeBanner } from '../ui/NoticeBanner';

/** Explains the permission before the system asks for it, because iOS asks only once. */
export function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { isUndecided, setEnabled } = useNotificationSettings();
  if (!isUndecided) {
    return null;
  }

  return (
    <NoticeBanner
      tone="progress"
      icon="bell"
      message={t('reminders.notification.prompt')}
      action={{ label: t('reminders.notification.turnOn'), onPress: () => setEnabled(true) }}
      onDismiss={() => setEnabled(false)}
    />
  );
}
