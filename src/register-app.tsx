import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesProvider } from './components/ServicesProvider';
import type { AppServices } from './services/app-services';

export function registerApp(services: AppServices): void {
  const routeContext = require.context('../app');

  function App(): ReactElement {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
