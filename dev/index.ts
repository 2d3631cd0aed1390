import '@expo/metro-runtime';
import Constants from 'expo-constants';

import { registerApp } from '@/src/register-app';
import type { AppServices } from '@/src/services/app-services';

/** The server runs on the same computer as Metro. */
function getApiUrl(metroHost = 'localhost'): string {
  return `http://${new URL(`http://${metroHost}`).hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

async function loadServices(): Promise<AppServices> {
  // Each branch imports packages that the other platform cannot bundle, so both imports are dynamic.
  if (process.env.EXPO_OS === 'web') {
    const { startBrowserPreview } = await import('./browser/preview');
    return startBrowserPreview(getApiUrl());
  } else {
    const { createNativeServices } = await import('@/src/services/native/app-services');
    return createNativeServices(getApiUrl(Constants.expoConfig?.hostUri));
  }
}

registerApp(loadServices());
