import { randomUUID } from 'expo-crypto';

import { subscribeToForeground } from '@/src/services/native/app-state';
import { clearImageCache } from '@/src/services/native/image-cache';
import { nativeNetworkMonitor } from '@/src/services/native/network-monitor';
import { createSocketIoConnection } from '@/src/services/native/socket-connection';
import { openExpoSqliteConnection } from '@/src/services/native/sqlite-connection';
import type { SyncServices } from '@/src/services/sync-services';

import { createBrowserFileStorage } from './file-storage';
import { browserTokenStorage } from './token-storage';

export function createBrowserSyncServices(apiUrl: string): SyncServices {
  return {
    apiUrl,
    httpAdapter: 'xhr',
    tokenStorage: browserTokenStorage,
    fileStorage: createBrowserFileStorage(),
    networkMonitor: nativeNetworkMonitor,
    generateId: randomUUID,
    openSqliteConnection: openExpoSqliteConnection,
    createSocket: createSocketIoConnection,
    subscribeToForeground,
    clearImageCache,
  };
}
