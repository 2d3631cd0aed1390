import fastifyPlugin from 'fastify-plugin';

import '../modules/realtime/schemas.ts';

export const realtimePlugin = fastifyPlugin(async () => {});
