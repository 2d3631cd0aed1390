import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import './schemas/protocol.ts';

export const syncRoutes: FastifyPluginAsyncZod = async () => {};
