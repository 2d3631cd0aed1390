import { createPropertyUpdater } from './property-updater.ts';
import { getRoomName, parseRoomId } from './rooms.ts';
import type { RealtimeServer } from './socket-types.ts';
import type { AppContext } from '../../context.ts';

async function emitPresence(io: RealtimeServer, propertyId: string): Promise<void> {
  const room = getRoomName('property', propertyId);
  if (io.sockets.adapter.rooms.get(room)?.size) {
    const sockets = await io.in(room).fetchSockets();
    const userIds = [...new Set(sockets.map((socket) => socket.data.userId))];
    io.local.to(room).emit('presence:update', { propertyId, onlineCount: userIds.length, userIds });
  }
}

/** Sends `presence:update` when a property's room changes in any process. Each updates its own sockets. */
export function trackPresence(io: RealtimeServer, context: AppContext): void {
  const updatePresence = createPropertyUpdater(io, context, emitPresence);

  function handleRoomChange(room: string): void {
    const propertyId = parseRoomId('property', room);
    if (propertyId) {
      io.serverSideEmit('presence:changed', propertyId);
      void updatePresence(propertyId);
    }
  }

  io.sockets.adapter.on('join-room', handleRoomChange);
  io.sockets.adapter.on('leave-room', handleRoomChange);
  io.on('presence:changed', updatePresence);
}
