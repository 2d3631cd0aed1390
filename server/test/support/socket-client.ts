import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Starts listening on a free port, and returns the app's URL. */
export function startListening(app) {
  return app.listen({ host: '127.0.0.1', port: 0 });
}

/** Connects as `user` until the test ends, and records every event. Rejects when the handshake is refused. */
export async function connectSocket(url, user) {
  const socket = io(url, {
    auth: { token: user.sessionToken },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  const listEvents = (name) => events.filter((event) => event.name === name).map((event) => event.payload);
  return {
    socket,
    listEvents,
    listMessageBodies: () => listEvents('message:new').map((message) => message.body),
    getOnlineCount: () => listEvents('presence:update').at(-1)?.onlineCount,
    joinCall: (propertyId) =>
      socket.emitWithAck('call:join', { propertyId, isMuted: false, isCameraOn: false }),
    sendOffer: (recipientId) =>
      socket.emitWithAck('call:signal', {
        recipientId,
        attemptNumber: 1,
        signal: { type: 'offer', sdp: 'v=0' },
      }),
    listCallParticipants: () => listEvents('call:status').at(-1)?.participants,
    joinProperty: (propertyId) => socket.emitWithAck('property:join', { propertyId }),
    joinTicket: (ticketId) => socket.emitWithAck('ticket:join', { ticketId }),
    sendMessage: (ticketId, body, clientId = randomUUID()) =>
      socket.emitWithAck('message:send', { clientId, ticketId, body }),
  };
}

/** Connects and joins the rooms of the ticket and of its property. */
export async function connectToTicket(url, user, ticket) {
  const client = await connectSocket(url, user);
  await client.joinProperty(ticket.propertyId);
  await client.joinTicket(ticket.id);
  return client;
}
