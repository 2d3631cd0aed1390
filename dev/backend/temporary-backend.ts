import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startBackend, type Backend } from './backend';
import { dropDatabase, getDatabaseUrl, replaceDatabaseName } from './database';
import { loadServerEnvironment } from './environment';
import { findFreePort } from './ports';

/** Starts a backend on free ports. Closing it deletes its database and storage directory. */
export async function startTemporaryBackend(settings: Record<string, string> = {}): Promise<Backend> {
  loadServerEnvironment();
  const uniqueName = `emberproof_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), uniqueName);
  const storageDirectory = path.join(tmpdir(), uniqueName);
  const [apiPort, smtpPort, inboxPort] = await Promise.all([findFreePort(), findFreePort(), findFreePort()]);
  const backend = await startBackend({
    apiPort,
    smtpPort,
    inboxPort,
    databaseUrl,
    storageDirectory,
    settings,
  });

  return {
    ...backend,
    async close() {
      await backend.close();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
