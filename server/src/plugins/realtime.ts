import fastifyPlugin from 'fastify-plugin';

export const realtimePlugin = fastifyPlugin(async () => {});
