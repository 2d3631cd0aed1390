import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { updateUserRequestSchema, userSchema } from './schemas.ts';
import { updateUser } from './service.ts';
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
};
