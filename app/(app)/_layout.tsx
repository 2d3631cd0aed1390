import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { CallOverlay } from '@/src/components/calls/CallOverlay';
import { CallProvider } from '@/src/components/calls/CallProvider';
import { useRejectionDialog } from '@/src/hooks/useRejectionDialog';
import { useNotificationTaps } from '@/src/hooks/useReminderNotifications';
import { CurrentUserContext, useSession } from '@/src/hooks/useSession';

// A boundary below the root keeps the sync engine running when a screen crashes.
export { CrashScreen as ErrorBoundary } from '@/src/components/layout/CrashScreen';

export const unstable_settings = { anchor: 'index' };

export default function SignedInLayout(): ReactElement | null {
  const { user } = useSession();
  useRejectionDialog();
  useNotificationTaps();
  if (!user) {
    return null;
  }
  return (
    <CurrentUserContext value={user}>
      <CallProvider>
        <Portal.Host>
          {/* On iOS 26, a swipe across the camera or a photo would otherwise leave the property. */}
          <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
          <CallOverlay />
        </Portal.Host>
      </CallProvider>
    </CurrentUserContext>
  );
}
