import { useAppliedLanguage } from '@/src/hooks/useLanguage';
import { useNotificationScheduler } from '@/src/hooks/useReminderNotifications';

/** A component of its own, so that these hooks' updates do not render the layout again. */
export function BackgroundEffects(): null {
  useAppliedLanguage();
  useNotificationScheduler();
  return null;
}
