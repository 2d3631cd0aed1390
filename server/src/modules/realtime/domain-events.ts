import { getRoomName, removeMemberFromRooms, SUPPORT_ROOM } from './rooms.ts';
import type { RealtimeServer } from './socket-types.ts';
import type { AppContext } from '../../context.ts';

/** Forwards the events of this process to the sockets of all processes. */
export function forwardDomainEvents(io: RealtimeServer, { events }: AppContext): void {
  events.on('scopeChanged', ({ scopeId, kind, lastChangeSeq }) => {
    const rooms =
      kind === 'support' ? [getRoomName('user', scopeId), SUPPORT_ROOM] : [getRoomName('property', scopeId)];
    io.to(rooms).emit('data:changed', { scopeId, lastChangeSeq });
  });

  events.on('scopeListChanged', ({ userId }) => {
    io.to(getRoomName('user', userId)).emit('data:changed', { scopeId: null, lastChangeSeq: null });
  });

  events.on('messageCreated', (message) => {
    io.to(getRoomName('ticket', message.ticketId)).emit('message:new', message);
  });

  events.on('membershipEnded', (membership) => {
    io.serverSideEmit('membership:ended', membership);
    removeMemberFromRooms(io, membership);
  });
  io.on('membership:ended', (membership) => removeMemberFromRooms(io, membership));

  events.on('sessionEnded', ({ sessionId }) => {
    io.in(getRoomName('session', sessionId)).disconnectSockets(true);
  });
}
