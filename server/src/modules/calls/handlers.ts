import { buildIceServers } from './ice-servers.ts';
import { getParticipantRoom, joinCall, leaveCall, requireJoinedCall } from './participants.ts';
import {
  callMediaStateSchema,
  callSignalRequestSchema,
  emptyCallPayloadSchema,
  joinCallRequestSchema,
} from './schemas.ts';
import { handleRequest } from '../realtime/requests.ts';
import type { SocketContext } from '../realtime/socket-types.ts';

export function registerCallHandlers(socketContext: SocketContext): void {
  const { context, io, socket } = socketContext;

  handleRequest(socketContext, 'call:join', joinCallRequestSchema, async (request, user) => {
    const participant = await joinCall(socketContext, user, request);
    context.events.emit('callChanged', { propertyId: request.propertyId });
    return participant;
  });

  handleRequest(socketContext, 'call:leave', emptyCallPayloadSchema, async () => {
    await leaveCall(socket);
    return {};
  });

  handleRequest(socketContext, 'call:update', callMediaStateSchema, async (mediaState) => {
    const call = requireJoinedCall(socket);
    call.participant = { ...call.participant, ...mediaState };
    context.events.emit('callChanged', { propertyId: call.propertyId });
    return {};
  });

  handleRequest(socketContext, 'call:signal', callSignalRequestSchema, async ({ recipientId, ...fields }) => {
    const { propertyId, participant } = requireJoinedCall(socket);
    const recipientRoom = getParticipantRoom(propertyId, recipientId);
    io.to(recipientRoom).emit('call:signal', { senderId: participant.id, ...fields });
    return {};
  });

  handleRequest(socketContext, 'call:ice-servers', emptyCallPayloadSchema, async () =>
    buildIceServers(context, requireJoinedCall(socket).participant.userId),
  );
}
