import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { updateUserRequestSchema, userSchema } from './schemas.ts';
import { deleteAccount, updateUser } from './service.ts';
import { errorResponseSchema } from '../../errors.ts';

export const userRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/users/me',
    {
      schema: { operationId: 'getCurrentUser', response: { 200: userSchema, default: errorResponseSchema } },
    },
    (request) => request.session.user,
  );

  app.patch(
    '/users/me',
    {
      schema: {
        operationId: 'updateCurrentUser',
        body: updateUserRequestSchema,
        response: { 200: userSchema, default: errorResponseSchema },
      },
    },
    (request) => updateUser(app.context, request.session.user, request.body),
  );

  app.delete(
    '/users/me',
    {
      schema: {
        operationId: 'deleteCurrentUser',
        response: { 204: z.undefined(), default: errorResponseSchema },
      },
    },
    async (request, reply) => {
      await deleteAccount(app.context, request.session.user);
      return reply.status(204).send();
    },
  );
};
