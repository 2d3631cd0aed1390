import { randomUUID } from 'expo-crypto';

import type { SyncServices } from '../sync-services';
import { openExpoSqliteConnection } from './sqlite-connection';

export function createNativeSyncServices(apiUrl: string): SyncServices {
  return { apiUrl, generateId: randomUUID, openSqliteConnection: openExpoSqliteConnection };
}
