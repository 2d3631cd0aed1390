// Compiles each schema on its first use. It must precede the modules that define schemas.
import 'zod/compile';

import { EventEmitter } from 'node:events';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';

import type { AppDependencies } from './context.ts';
import type { DomainEvents } from './events.ts';
import { buildLoggerOptions } from './logging.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { exportRoutes } from './modules/exports/routes.ts';
import { fileRoutes } from './modules/files/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { importRoutes } from './modules/imports/routes.ts';
import { invitationRoutes } from './modules/invitations/routes.ts';
import { associationRoutes } from './modules/passkeys/association-routes.ts';
import { passkeyRoutes } from './modules/passkeys/routes.ts';
import { syncRoutes } from './modules/sync/routes.ts';
import { userRoutes } from './modules/users/routes.ts';
import { authenticationPlugin } from './plugins/authentication.ts';
import { errorHandlerPlugin } from './plugins/error-handler.ts';
import { openApiPlugin } from './plugins/openapi.ts';
import { rateLimitPlugin } from './plugins/rate-limit.ts';
import { realtimePlugin } from './plugins/realtime.ts';

/** Closing the returned app also closes the database pool. */
export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { config, database } = dependencies;
  const app = Fastify({ logger: buildLoggerOptions(config), trustProxy: config.TRUSTED_PROXIES });
  const events: DomainEvents = new EventEmitter();
  app.decorate('context', { ...dependencies, events, logger: app.log });

  database.$client.on('error', (error) => app.log.warn(`Idle database connection failed: ${error.message}`));
  app.addHook('onClose', () => database.$client.end());

  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'same-site' } });
  await app.register(cors, {
    origin: config.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['Content-Disposition'],
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(multipart);
  await app.register(errorHandlerPlugin);
  await app.register(openApiPlugin);
  await app.register(authenticationPlugin);
  await app.register(rateLimitPlugin);
  await app.register(realtimePlugin);

  await app.register(healthRoutes);
  await app.register(authRoutes);
  await app.register(userRoutes);
  await app.register(passkeyRoutes);
  await app.register(associationRoutes);
  await app.register(syncRoutes);
  await app.register(invitationRoutes);
  await app.register(fileRoutes);
  await app.register(importRoutes);
  await app.register(exportRoutes);

  return app;
}
