import fastifyPlugin from 'fastify-plugin';
import { Server } from 'socket.io';

import { registerCallHandlers } from '../modules/calls/handlers.ts';
import { trackCallStatus } from '../modules/calls/status.ts';
import { forwardDomainEvents } from '../modules/realtime/domain-events.ts';
import { authenticateSockets } from '../modules/realtime/handshake.ts';
import { connectPostgresAdapter } from '../modules/realtime/postgres-adapter.ts';
import { trackPresence } from '../modules/realtime/presence.ts';
import { registerPropertyHandlers } from '../modules/realtime/property-handlers.ts';
import type { RealtimeServer, SocketContext } from '../modules/realtime/socket-types.ts';
import { registerTicketHandlers } from '../modules/realtime/ticket-handlers.ts';

/** Each module with client events registers them here. */
function registerSocketHandlers(socketContext: SocketContext): void {
  registerPropertyHandlers(socketContext);
  registerTicketHandlers(socketContext);
  registerCallHandlers(socketContext);
}

/** Serves Socket.IO once the app listens. Without HTTP polling, a load balancer needs no sticky sessions. */
export const realtimePlugin = fastifyPlugin(async (app) => {
  const { context } = app;
  const io: RealtimeServer = new Server(app.server, { transports: ['websocket'], serveClient: false });
  authenticateSockets(io, context);
  io.on('connection', (socket) => registerSocketHandlers({ context, io, socket }));

  let disconnectAdapter: (() => Promise<void>) | undefined;
  app.addHook('onListen', async () => {
    disconnectAdapter = connectPostgresAdapter(io, context);
    trackPresence(io, context);
    trackCallStatus(io, context);
    forwardDomainEvents(io, context);
  });
  app.addHook('preClose', () => io.close());
  app.addHook('onClose', async () => disconnectAdapter?.());
});
