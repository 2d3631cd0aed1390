import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const passkeyRoutes: FastifyPluginAsyncZod = async () => {};
