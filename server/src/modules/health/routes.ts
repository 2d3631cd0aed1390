import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { errorResponseSchema } from '../../errors.ts';

export const healthRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/health',
    {
      schema: {
        operationId: 'getHealth',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }), default: errorResponseSchema },
      },
    },
    async () => {
      await app.context.database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
};
