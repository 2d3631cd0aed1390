import type { Config } from './config.ts';
import type { AppDependencies } from './context.ts';
import { createDatabase } from './database/connection.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { createDiskFileStore } from './modules/files/file-store.ts';

/** Performs no I/O: each dependency connects on first use. */
export function createDependencies(config: Config): AppDependencies {
  return {
    config,
    database: createDatabase(config.DATABASE_URL),
    mailer: createSmtpMailer(config),
    fileStore: createDiskFileStore(config.STORAGE_DIRECTORY),
    clock: { now: () => new Date() },
  };
}
