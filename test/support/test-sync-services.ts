import { randomUUID } from 'node:crypto';

import { InMemoryServer } from '@/dev/stand-ins/in-memory-server';
import { createAppRuntime } from '@/src/application/app-runtime';
import { completeSignIn } from '@/src/application/session';

import { FakeSocket } from './fake-socket';
import { MemoryFileStorage } from './memory-file-storage';
import { TEST_USER } from './record-factories';
import { createLibsqlConnection } from './sqlite-connection';
import { TestNetwork } from './test-network';

export const TEST_TOKENS = { sessionToken: 'session-token', refreshToken: 'refresh-token' };

function createMemoryTokenStorage() {
  let storedValue = null;
  return {
    readValue: async () => storedValue,
    async writeValue(value) {
      storedValue = value;
    },
    async deleteValue() {
      storedValue = null;
    },
  };
}

/** Returns one device's `SyncServices` and their controls. A second runtime on them is an app restart. */
export function createDeviceServices(apiUrl, serverAdapter) {
  const network = new TestNetwork(serverAdapter);
  const fakeSocket = new FakeSocket();
  const sqliteConnection = createLibsqlConnection();
  const foregroundListeners = new Set();
  return {
    apiUrl,
    httpAdapter: network.httpAdapter,
    networkMonitor: network,
    tokenStorage: createMemoryTokenStorage(),
    fileStorage: new MemoryFileStorage(apiUrl, network.httpAdapter),
    generateId: () => randomUUID(),
    openSqliteConnection: async () => sqliteConnection,
    createSocket: () => fakeSocket,
    clearImageCache: async () => {},
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },

    network,
    fakeSocket,
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
}

/** Returns the services of a signed-out device that talks to an in-memory `server`. */
export function createTestSyncServices({ user = TEST_USER } = {}) {
  const server = new InMemoryServer(user.id);
  return { ...createDeviceServices('https://api.example.test', server.httpAdapter), server };
}

/** Returns the services of a device that is signed in and has synced `records`, such as `{ measure: […] }`. */
export async function createSignedInSyncServices({ user = TEST_USER, records = {}, invitations = [] } = {}) {
  const services = createTestSyncServices({ user });
  services.server.invitations = invitations;
  for (const [entity, entityRecords] of Object.entries(records)) {
    entityRecords.forEach((record) => services.server.saveRecord(entity, record));
  }

  const runtime = await createAppRuntime(services);
  await completeSignIn(runtime, { ...TEST_TOKENS, user }, async () => true);
  await runtime.syncEngine.waitUntilIdle();
  const { errorCode } = runtime.syncStatusStore.getState();
  await runtime.stop();
  if (errorCode) {
    throw new Error(`Storing records failed with errorCode ${errorCode}; a required field may be missing`);
  }
  services.network.requests = [];
  return services;
}
