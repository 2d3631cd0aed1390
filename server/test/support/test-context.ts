import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from './test-database.ts';
import { buildApp } from '../../src/app.ts';
import { parseConfig } from '../../src/config.ts';
import { createDependencies } from '../../src/dependencies.ts';

export const TEST_ENVIRONMENT = {
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Emberproof <no-reply@emberproof.test>',
  AUTH_SECRET: 'test-secret-with-at-least-32-characters',
  PUBLIC_URL: 'http://localhost:3000',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'silent',
  SUPPORT_EMAILS: 'support@emberproof.test',
};

function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** Builds the app on its own database and storage directory, with a recording mailer and an adjustable clock. */
export async function createTestContext({ environment = {}, dependencies = {} } = {}) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'emberproof-test-'));
  const config = parseConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    ...environment,
  });
  const sentMails = [];
  const mailer = {
    async sendMail(mail) {
      sentMails.push(mail);
    },
  };
  const clock = createTestClock();
  const app = await buildApp({ ...createDependencies(config), mailer, clock, ...dependencies });

  async function close() {
    await app.close();
    await dropDatabase();
    await rm(storageDirectory, { recursive: true });
  }

  return { ...app.context, app, clock, sentMails, close };
}
