import { TEST_LOGINS } from '../test-logins';
import { runServerMigrations, startApiServer } from './api-server';
import { createDatabaseIfMissing } from './database';
import { assertServerPackagesInstalled } from './environment';
import { startMailInbox, type MailInboxOptions } from './mail-inbox';

type BackendOptions = MailInboxOptions & {
  apiPort: number;
  databaseUrl: string;
  storageDirectory: string;
  shouldWatchSources?: boolean;
  /** Server settings that replace the defaults. */
  settings: Record<string, string>;
};

export type BackendUrls = { apiUrl: string; inboxUrl: string };

export type Backend = BackendUrls & {
  /** The server's environment variables, including DATABASE_URL and STORAGE_DIRECTORY. */
  environment: NodeJS.ProcessEnv;
  /** Stops only the server: gracefully by default, or like a crash with SIGKILL. */
  stopServer(signal?: NodeJS.Signals): Promise<void>;
  /** Starts the server again on the same port and data, stopping it first if it is running. */
  restartServer(): Promise<void>;
  close(): Promise<void>;
};

function buildServerEnvironment(options: BackendOptions): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: options.databaseUrl,
    STORAGE_DIRECTORY: options.storageDirectory,
    SMTP_URL: `smtp://127.0.0.1:${options.smtpPort}`,
    MAIL_FROM: 'Emberproof <no-reply@emberproof.test>',
    AUTH_SECRET: 'development-secret-with-at-least-32-characters',
    PUBLIC_URL: `http://localhost:${options.apiPort}`,
    HOST: '127.0.0.1',
    PORT: String(options.apiPort),
    LOG_LEVEL: 'error',
    RATE_LIMIT_EXEMPT_ADDRESSES: '127.0.0.1',
    SUPPORT_EMAILS: TEST_LOGINS.support.email,
    ...options.settings,
  };
}

/** Creates and migrates the database, then starts a mail inbox and the server as child processes. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const environment = buildServerEnvironment(options);
  assertServerPackagesInstalled();
  await createDatabaseIfMissing(options.databaseUrl);
  await runServerMigrations(environment);
  const inbox = await startMailInbox(options);
  let server = await startApiServer(environment, options.shouldWatchSources).catch(async (error: unknown) => {
    await inbox.stop();
    throw error;
  });

  return {
    apiUrl: `http://localhost:${options.apiPort}`,
    inboxUrl: `http://localhost:${options.inboxPort}`,
    environment,
    stopServer: (signal) => server.stop(signal),
    async restartServer() {
      await server.stop();
      server = await startApiServer(environment, options.shouldWatchSources);
    },
    async close() {
      await server.stop();
      await inbox.stop();
    },
  };
}
