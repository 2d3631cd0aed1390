import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { createRegistrationOptions, deletePasskey, listPasskeys, registerPasskey } from './registration.ts';
import {
  passkeyListSchema,
  passkeySchema,
  registrationOptionsSchema,
  registrationRequestSchema,
  signInOptionsSchema,
  signInRequestSchema,
} from './schemas.ts';
import { createSignInOptions, signInWithPasskey } from './sign-in.ts';
import { errorResponseSchema } from '../../errors.ts';
import { idSchema } from '../../field-schemas.ts';
import { signInResponseSchema } from '../auth/schemas.ts';

const registrationRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/passkeys',
    {
      schema: {
        operationId: 'listPasskeys',
        response: { 200: passkeyListSchema, default: errorResponseSchema },
      },
    },
    async (request) => ({ passkeys: await listPasskeys(app.context, request.session.user) }),
  );

  app.post(
    '/passkeys/options',
    {
      schema: {
        operationId: 'createPasskeyRegistrationOptions',
        response: { 200: registrationOptionsSchema, default: errorResponseSchema },
      },
    },
    (request) => createRegistrationOptions(app.context, request.session.user),
  );

  app.post(
    '/passkeys',
    {
      schema: {
        operationId: 'registerPasskey',
        body: registrationRequestSchema,
        response: { 200: passkeySchema, default: errorResponseSchema },
      },
    },
    (request) => registerPasskey(app.context, request.session.user, request.body),
  );

  app.delete(
    '/passkeys/:passkeyId',
    {
      schema: {
        operationId: 'deletePasskey',
        params: z.object({ passkeyId: idSchema }),
        response: { 204: z.undefined(), default: errorResponseSchema },
      },
    },
    async (request, reply) => {
      await deletePasskey(app.context, request.session.user, request.params.passkeyId);
      return reply.status(204).send();
    },
  );
};

const signInRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/auth/passkey/options',
    {
      schema: {
        operationId: 'createPasskeySignInOptions',
        security: [],
        response: { 200: signInOptionsSchema, default: errorResponseSchema },
      },
    },
    () => createSignInOptions(app.context),
  );

  app.post(
    '/auth/passkey/verify',
    {
      schema: {
        operationId: 'signInWithPasskey',
        security: [],
        body: signInRequestSchema,
        response: { 200: signInResponseSchema, default: errorResponseSchema },
      },
    },
    (request) => signInWithPasskey(app.context, request.body),
  );
};

export const passkeyRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(registrationRoutes);
  await app.register(signInRoutes);
};
