import { getRoomName } from './rooms.ts';
import type { RealtimeServer } from './socket-types.ts';
import type { AppContext } from '../../context.ts';

const PROPERTY_ROOM_PREFIX = getRoomName('property', '');
/** The sockets of a crashed process leave their rooms without an event. */
const REFRESH_INTERVAL_MS = 60_000;

/**
 * Sends `presence:update` when a property's room changes in any process. Each process updates only
 * its own sockets, one update per property at a time, so an older count never overtakes a newer one.
 */
export function trackPresence(io: RealtimeServer, { logger }: AppContext): void {
  const stalePropertyIds = new Set<string>();
  const updatingPropertyIds = new Set<string>();

  async function emitPresence(propertyId: string): Promise<void> {
    const room = getRoomName('property', propertyId);
    if (!io.sockets.adapter.rooms.get(room)?.size) {
      return;
    }
    try {
      const sockets = await io.in(room).fetchSockets();
      const userIds = [...new Set(sockets.map((socket) => socket.data.userId))];
      io.local.to(room).emit('presence:update', { propertyId, onlineCount: userIds.length, userIds });
    } catch (error) {
      // fetchSockets times out until the adapter's heartbeat has detected a crashed process.
      logger.warn(error);
      stalePropertyIds.add(propertyId);
    }
  }

  async function updatePresence(propertyId: string): Promise<void> {
    stalePropertyIds.add(propertyId);
    if (updatingPropertyIds.has(propertyId)) {
      return;
    }
    updatingPropertyIds.add(propertyId);
    while (stalePropertyIds.delete(propertyId)) {
      await emitPresence(propertyId);
    }
    updatingPropertyIds.delete(propertyId);
  }

  function handleRoomChange(room: string): void {
    if (room.startsWith(PROPERTY_ROOM_PREFIX)) {
      const propertyId = room.slice(PROPERTY_ROOM_PREFIX.length);
      io.serverSideEmit('presence:changed', propertyId);
      void updatePresence(propertyId);
    }
  }

  function refreshAllRooms(): void {
    for (const room of io.sockets.adapter.rooms.keys()) {
      if (room.startsWith(PROPERTY_ROOM_PREFIX)) {
        void updatePresence(room.slice(PROPERTY_ROOM_PREFIX.length));
      }
    }
  }

  const refreshTimer = setInterval(refreshAllRooms, REFRESH_INTERVAL_MS);
  io.httpServer.once('close', () => clearInterval(refreshTimer));
  io.sockets.adapter.on('join-room', handleRoomChange);
  io.sockets.adapter.on('leave-room', handleRoomChange);
  io.on('presence:changed', updatePresence);
}
