import { randomUUID } from 'expo-crypto';

import type { SyncServices } from '../sync-services';
import { subscribeToForeground } from './app-state';
import { nativeFileStorage } from './file-storage';
import { clearImageCache } from './image-cache';
import { nativeNetworkMonitor } from './network-monitor';
import { createSocketIoConnection } from './socket-connection';
import { openExpoSqliteConnection } from './sqlite-connection';
import { nativeTokenStorage } from './token-storage';

export function createNativeSyncServices(apiUrl: string): SyncServices {
  return {
    apiUrl,
    // Expo's fetch rejects `{ uri }` form parts.
    httpAdapter: 'xhr',
    tokenStorage: nativeTokenStorage,
    fileStorage: nativeFileStorage,
    networkMonitor: nativeNetworkMonitor,
    generateId: randomUUID,
    openSqliteConnection: openExpoSqliteConnection,
    createSocket: createSocketIoConnection,
    subscribeToForeground,
    clearImageCache,
  };
}
