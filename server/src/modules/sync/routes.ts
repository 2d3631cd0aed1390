import { constants } from 'node:zlib';

import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { listScopes } from './list-scopes.ts';
import { pullChanges } from './pull.ts';
import { pushEntries } from './push/push-entries.ts';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  scopesResponseSchema,
} from './schemas/protocol.ts';
import { errorResponseSchema } from '../../errors.ts';
import { MAX_PUSH_ENTRY_COUNT } from '../../rules/limits.ts';

/** Fits the largest payload, an inspection with a full checklist, with every character escaped. */
const MAX_ENTRY_BYTES = 48 * 1024;

/** A rejected entry sets the status of a response with results; a rejected request has an error body. */
const pushRejectionSchema = z.union([pushResponseSchema, errorResponseSchema]);

/** Most bytes of a record are ids, which a higher level compresses little further at twice the time. */
const FAST_COMPRESSION = { zlibOptions: { level: constants.Z_BEST_SPEED } };

function sendJsonText(reply: FastifyReply, jsonText: string): void {
  void reply.type('application/json').send(jsonText);
}

export const syncRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/sync/scopes',
    {
      schema: {
        operationId: 'listScopes',
        response: { 200: scopesResponseSchema, default: errorResponseSchema },
      },
    },
    (request) => listScopes(app.context, request.session.user),
  );

  app.get(
    '/sync/pull',
    {
      compress: FAST_COMPRESSION,
      schema: {
        operationId: 'pullChanges',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema, default: errorResponseSchema },
      },
    },
    async (request, reply) => {
      sendJsonText(reply, await pullChanges(app.context, request.session.user, request.query));
      return reply;
    },
  );

  app.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_ENTRY_COUNT * MAX_ENTRY_BYTES,
      compress: FAST_COMPRESSION,
      // pushEntries has already parsed each record with its entity's schema.
      serializerCompiler: () => JSON.stringify,
      schema: {
        operationId: 'pushEntries',
        description: 'The HTTP status is that of the first result other than 200.',
        body: pushRequestSchema,
        response: {
          200: pushResponseSchema,
          403: pushResponseSchema,
          409: pushResponseSchema,
          410: pushRejectionSchema,
          422: pushResponseSchema,
          default: errorResponseSchema,
        },
      },
    },
    async (request, reply) => {
      const results = await pushEntries(app.context, request.session.user, request.body);
      const status = results.find((result) => result.status !== 200)?.status ?? 200;
      return reply.status(status).send({ results });
    },
  );
};
