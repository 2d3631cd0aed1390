import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import { authenticateToken, type Session } from '../modules/auth/authenticate.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Unset on public routes. */
    session: Session;
  }
}

export function isPublicRoute(request: FastifyRequest): boolean {
  return request.routeOptions.schema?.security?.length === 0;
}

/** Requires a session token on every route whose schema does not declare `security: []`. */
export const authenticationPlugin = fastifyPlugin(async (app) => {
  app.decorateRequest('session');

  app.addHook('onRequest', async (request) => {
    if (isPublicRoute(request) || request.is404) {
      return;
    }
    const sessionToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.session = await authenticateToken(app.context, sessionToken);
  });
});
