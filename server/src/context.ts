import type { FastifyBaseLogger } from 'fastify';

import type { Config } from './config.ts';
import type { Database } from './database/connection.ts';
import type { DomainEvents } from './events.ts';
import type { Mailer } from './mail/mailer.ts';
import type { FileStore } from './modules/files/file-store.ts';

export type Clock = { now(): Date };

export type AppDependencies = {
  config: Config;
  database: Database;
  mailer: Mailer;
  fileStore: FileStore;
  clock: Clock;
};

/** The first parameter of every service function. */
export type AppContext = AppDependencies & { events: DomainEvents; logger: FastifyBaseLogger };

declare module 'fastify' {
  interface FastifyInstance {
    context: AppContext;
  }
}
