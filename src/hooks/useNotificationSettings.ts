import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { findDeviceValue, setDeviceValue } from '@/src/database/repositories/device-values';
import { deviceValues } from '@/src/database/schema/device-values';

import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useRuntime } from './useRuntime';

const NOTIFICATION_PREFERENCE = { key: 'areNotificationsEnabled', schema: z.boolean() };

type NotificationSettings = {
  isLoaded: boolean;
  /** The user has not switched notifications off, and the system permits them. */
  isEnabled: boolean;
  /** Only the system settings can grant the permission. */
  isDenied: boolean;
  /** The user has decided neither in the app nor in the system's prompt. */
  isUndecided: boolean;
  /** Enabling asks for the permission. */
  setEnabled: (isEnabled: boolean) => void;
};

export function useNotificationSettings(): NotificationSettings {
  const { database, services } = useRuntime();
  const { data: isPreferred } = useDatabaseQuery({
    key: ['notificationPreference'],
    tables: [deviceValues],
    read: async (executor) => (await findDeviceValue(executor, NOTIFICATION_PREFERENCE)) ?? true,
  });
  const { data: permission, refetch: reloadPermission } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => services.push.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  const update = useAction(async (isEnabled: boolean) => {
    await setDeviceValue(database, NOTIFICATION_PREFERENCE, isEnabled);
    if (isEnabled) {
      await services.push.register();
      await reloadPermission();
    }
  });

  return {
    isLoaded: isPreferred !== undefined && permission !== undefined,
    isEnabled: isPreferred === true && permission === 'granted',
    isDenied: permission === 'denied',
    isUndecided: isPreferred === true && permission === 'undetermined',
    setEnabled: update.run,
  };
}
