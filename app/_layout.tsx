import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { AppProviders } from '@/src/components/AppProviders';
import { BackgroundEffects } from '@/src/components/BackgroundEffects';
import { useSession } from '@/src/hooks/useSession';

export { CrashScreen as ErrorBoundary } from '@/src/components/layout/CrashScreen';

function SessionStack(): ReactElement {
  const { status, user } = useSession();
  const isSignedIn = status === 'signedIn';
  const hasDisplayName = Boolean(user?.displayName);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn && hasDisplayName}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !hasDisplayName}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in/index" />
        <Stack.Screen name="sign-in/code" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AppLayout(): ReactElement {
  return (
    <AppProviders>
      <BackgroundEffects />
      <SessionStack />
    </AppProviders>
  );
}
