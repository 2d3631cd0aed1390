import type { AppServices } from '@/src/services/app-services';

import { createBrowserSyncServices } from './sync-services';

export function createBrowserServices(apiUrl: string): AppServices {
  return { ...createBrowserSyncServices(apiUrl) };
}
