import type { CallParticipant } from './schemas.ts';
import type { AppContext } from '../../context.ts';
import { createPropertyUpdater } from '../realtime/property-updater.ts';
import { getRoomName, parseRoomId } from '../realtime/rooms.ts';
import type { RealtimeServer } from '../realtime/socket-types.ts';

/** Every process must produce the same order, because it decides which peer of a pair sends the offer. */
function compareParticipants(first: CallParticipant, second: CallParticipant): number {
  return first.joinedAt.localeCompare(second.joinedAt) || first.id.localeCompare(second.id);
}

async function emitCallStatus(io: RealtimeServer, propertyId: string): Promise<void> {
  const callRoom = getRoomName('call', propertyId);
  const recipientRooms = [getRoomName('property', propertyId), callRoom];
  if (recipientRooms.some((room) => io.sockets.adapter.rooms.get(room)?.size)) {
    const sockets = await io.in(callRoom).fetchSockets();
    const participants = sockets
      .flatMap(({ data }) => data.call?.participant ?? [])
      .sort(compareParticipants);
    io.local.to(recipientRooms).emit('call:status', { propertyId, participants });
  }
}

/** Sends `call:status` to a property's members when they come online, and when its call changes in any process. */
export function trackCallStatus(io: RealtimeServer, context: AppContext): void {
  const updateStatus = createPropertyUpdater(io, context, emitCallStatus);

  context.events.on('callChanged', ({ propertyId }) => {
    io.serverSideEmit('call:changed', propertyId);
    void updateStatus(propertyId);
  });
  io.on('call:changed', updateStatus);

  io.sockets.adapter.on('join-room', (room: string) => {
    const propertyId = parseRoomId('property', room);
    if (propertyId) {
      void updateStatus(propertyId);
    }
  });

  io.sockets.adapter.on('leave-room', (room: string, socketId: string) => {
    const propertyId = parseRoomId('call', room);
    if (!propertyId) {
      return;
    }
    const socket = io.sockets.sockets.get(socketId);
    // `leaveCall` clears `call` first, and a disconnect keeps `scopeIdByRoom`, so the membership has ended.
    if (socket?.data.call && !(room in socket.data.scopeIdByRoom)) {
      socket.data.call = null;
      socket.emit('call:removed', { propertyId });
    }
    context.events.emit('callChanged', { propertyId });
  });
}
