import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

import { isPublicRoute } from './authentication.ts';

/** A first sync downloads thousands of thumbnails, one request each. */
const MAX_REQUESTS_PER_USER = 20_000;
const MAX_PUBLIC_REQUESTS_PER_ADDRESS = 2000;

/** Counts signed-in requests per user, so a crew behind one IP address shares no limit. Counts are per process. */
export const rateLimitPlugin = fastifyPlugin(async (app) => {
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    allowList: (request) => app.context.config.RATE_LIMIT_EXEMPT_ADDRESSES.includes(request.ip),
    max: (request) => (isPublicRoute(request) ? MAX_PUBLIC_REQUESTS_PER_ADDRESS : MAX_REQUESTS_PER_USER),
    keyGenerator: (request) => (isPublicRoute(request) ? normalizeIP(request.ip) : request.session.user.id),
  });
});
