import fastifyPlugin from 'fastify-plugin';

export const rateLimitPlugin = fastifyPlugin(async () => {});
