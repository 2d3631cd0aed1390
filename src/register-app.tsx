import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { use, type ReactElement } from 'react';

import { ServicesProvider } from './components/ServicesProvider';
import type { AppServices } from './services/app-services';

/**
 * React Native requires the root component to be registered synchronously, so an entry point
 * that loads its services asynchronously passes the promise. Rendering suspends until it resolves.
 */
export function registerApp(services: AppServices | Promise<AppServices>): void {
  const routeContext = require.context('../app');
  const servicesPromise = Promise.resolve(services);

  function App(): ReactElement {
    return (
      <ServicesProvider services={use(servicesPromise)}>
        <ExpoRoot context={routeContext} />
      </ServicesProvider>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
