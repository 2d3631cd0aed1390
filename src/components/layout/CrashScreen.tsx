import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { ScreenContainer } from './ScreenContainer';
import { ErrorStateView } from '../ui/ErrorStateView';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScreenContainer>
      <ErrorStateView onRetry={retry} />
    </ScreenContainer>
  );
}
