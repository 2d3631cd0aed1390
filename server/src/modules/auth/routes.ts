import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  codeRequestSchema,
  refreshRequestSchema,
  signInResponseSchema,
  tokenPairSchema,
  verifyCodeRequestSchema,
} from './schemas.ts';
import { endSession, refreshSession } from './sessions.ts';
import { requestSignInCode, verifySignInCode } from './sign-in-codes.ts';
import { errorResponseSchema } from '../../errors.ts';

/** Per IP address, which a whole site crew may share. */
const MAX_CODE_REQUESTS_PER_MINUTE = 200;

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/auth/code/request',
    {
      config: { rateLimit: { max: MAX_CODE_REQUESTS_PER_MINUTE } },
      schema: {
        operationId: 'requestSignInCode',
        security: [],
        body: codeRequestSchema,
        response: { 204: z.undefined(), default: errorResponseSchema },
      },
    },
    async (request, reply) => {
      await requestSignInCode(app.context, request.body);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/code/verify',
    {
      schema: {
        operationId: 'verifySignInCode',
        security: [],
        body: verifyCodeRequestSchema,
        response: { 200: signInResponseSchema, default: errorResponseSchema },
      },
    },
    (request) => verifySignInCode(app.context, request.body),
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        operationId: 'refreshSession',
        security: [],
        body: refreshRequestSchema,
        response: { 200: tokenPairSchema, default: errorResponseSchema },
      },
    },
    (request) => refreshSession(app.context, request.body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { schema: { operationId: 'signOut', response: { 204: z.undefined(), default: errorResponseSchema } } },
    async (request, reply) => {
      await endSession(app.context, request.session.id);
      return reply.status(204).send();
    },
  );
};
