import type { AppServices } from '@/src/services/app-services';

import { acquireDatabaseLock } from './database-lock';
import { showSignInHelp } from './sign-in-help';
import { createBrowserServices } from '../stand-ins/app-services';

declare global {
  interface Window {
    /** Set by the end-to-end tests, whose server has a different port in each run. */
    testApiUrl?: string;
  }
}

/** index.html limits the body to phone width, but react-native-web measures the visual viewport. */
function limitViewportWidth(): void {
  Object.defineProperty(window.visualViewport, 'width', { get: () => document.body.clientWidth });
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

export async function startBrowserPreview(apiUrl: string): Promise<AppServices> {
  limitViewportWidth();
  await acquireDatabaseLock();
  if (process.env.EXPO_PUBLIC_DEV_INBOX_URL) {
    showSignInHelp(process.env.EXPO_PUBLIC_DEV_INBOX_URL);
  }
  return createBrowserServices(window.testApiUrl ?? apiUrl);
}
