import { createApiClient } from '@/src/api/api-client';
import { createSocketClient } from '@/src/api/socket-client';
import { readStoredTokens } from '@/src/api/stored-tokens';
import { openDatabase } from '@/src/database/open-database';
import { findStoredUser } from '@/src/database/repositories/stored-user';
import type { SyncServices } from '@/src/services/sync-services';
import { createPresenceStore } from '@/src/stores/presence-store';
import { createSessionStore } from '@/src/stores/session-store';
import { createSyncStatusStore } from '@/src/stores/sync-status-store';
import type { SyncContext } from '@/src/sync/sync-context';
import { SyncEngine } from '@/src/sync/sync-engine';
import { loadSyncStatus, subscribeToSyncCounts } from '@/src/sync/sync-status';

export type AppRuntime<Services extends SyncServices = SyncServices> = SyncContext<Services> & {
  syncEngine: SyncEngine;
  /** Ends all background work. The stored session and data stay. */
  stop(): Promise<void>;
};

async function restoreSession({
  services,
  database,
  apiClient,
  sessionStore,
  syncEngine,
}: AppRuntime): Promise<void> {
  const user = await findStoredUser(database);
  if (!user) {
    // The iOS keychain keeps the tokens of an earlier installation.
    await services.tokenStorage.deleteValue();
    return;
  }
  const tokens = await readStoredTokens(services.tokenStorage);
  sessionStore.setState({ status: tokens ? 'signedIn' : 'expired', user });
  if (tokens) {
    apiClient.session.open(tokens);
    syncEngine.start();
  }
}

async function expireSession({ services, sessionStore, syncEngine }: AppRuntime): Promise<void> {
  await Promise.all([syncEngine.stop(), services.tokenStorage.deleteValue()]);
  const { user } = sessionStore.getState();
  if (user) {
    sessionStore.setState({ status: 'expired', user });
  }
}

/** Opens the database and restores the stored session. It never waits for the network. */
export async function createAppRuntime<Services extends SyncServices>(
  services: Services,
): Promise<AppRuntime<Services>> {
  const apiClient = createApiClient(services, () => void expireSession(runtime));
  const context: SyncContext<Services> = {
    services,
    apiClient,
    database: await openDatabase(await services.openSqliteConnection()),
    socket: createSocketClient(
      services.createSocket(services.apiUrl, () => apiClient.session.getSessionToken()),
    ),
    sessionStore: createSessionStore(),
    syncStatusStore: createSyncStatusStore(),
    presenceStore: createPresenceStore(),
  };
  const unsubscribeFromSyncCounts = subscribeToSyncCounts(context);
  const runtime: AppRuntime<Services> = {
    ...context,
    syncEngine: new SyncEngine(context),
    async stop() {
      unsubscribeFromSyncCounts();
      await runtime.syncEngine.stop();
    },
  };

  await loadSyncStatus(context);
  context.syncStatusStore.setState({ isOnline: await services.networkMonitor.isOnline() });
  await restoreSession(runtime);
  return runtime;
}
