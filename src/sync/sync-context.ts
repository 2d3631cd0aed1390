import type { ApiClient } from '@/src/api/api-client';
import type { SocketClient } from '@/src/api/socket-client';
import type { LocalDatabase } from '@/src/database/local-database';
import type { SyncServices } from '@/src/services/sync-services';
import type { PresenceStore } from '@/src/stores/presence-store';
import type { SessionStore } from '@/src/stores/session-store';
import type { SyncStatusStore } from '@/src/stores/sync-status-store';

export type SyncContext<Services extends SyncServices = SyncServices> = {
  services: Services;
  database: LocalDatabase;
  apiClient: ApiClient;
  socket: SocketClient;
  sessionStore: SessionStore;
  syncStatusStore: SyncStatusStore;
  presenceStore: PresenceStore;
};
