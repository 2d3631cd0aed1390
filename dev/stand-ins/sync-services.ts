import { randomUUID } from 'expo-crypto';

import { openExpoSqliteConnection } from '@/src/services/native/sqlite-connection';
import type { SyncServices } from '@/src/services/sync-services';

export function createBrowserSyncServices(apiUrl: string): SyncServices {
  return { apiUrl, generateId: randomUUID, openSqliteConnection: openExpoSqliteConnection };
}
