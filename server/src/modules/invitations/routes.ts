import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { acceptInvitation, declineInvitation } from './service.ts';
import { errorResponseSchema } from '../../errors.ts';
import { idSchema } from '../../field-schemas.ts';

const invitationRouteSchema = {
  params: z.object({ membershipId: idSchema }),
  response: { 204: z.undefined(), default: errorResponseSchema },
};

export const invitationRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/invitations/:membershipId/accept',
    { schema: { operationId: 'acceptInvitation', ...invitationRouteSchema } },
    async (request, reply) => {
      await acceptInvitation(app.context, request.session.user, request.params.membershipId);
      return reply.status(204).send();
    },
  );

  app.post(
    '/invitations/:membershipId/decline',
    { schema: { operationId: 'declineInvitation', ...invitationRouteSchema } },
    async (request, reply) => {
      await declineInvitation(app.context, request.session.user, request.params.membershipId);
      return reply.status(204).send();
    },
  );
};
