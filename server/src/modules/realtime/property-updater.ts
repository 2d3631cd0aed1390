import { parseRoomId } from './rooms.ts';
import type { RealtimeServer } from './socket-types.ts';
import type { AppContext } from '../../context.ts';

/** The sockets of a crashed process leave their rooms without an event. */
const REFRESH_INTERVAL_MS = 60_000;

/**
 * Returns a function that runs `emitUpdate`, one update per property at a time, so an older state never
 * overtakes a newer one. It also runs periodically for each property with sockets in this process.
 */
export function createPropertyUpdater(
  io: RealtimeServer,
  { logger }: AppContext,
  emitUpdate: (io: RealtimeServer, propertyId: string) => Promise<void>,
): (propertyId: string) => Promise<void> {
  const stalePropertyIds = new Set<string>();
  const updatingPropertyIds = new Set<string>();

  async function updateProperty(propertyId: string): Promise<void> {
    stalePropertyIds.add(propertyId);
    if (updatingPropertyIds.has(propertyId)) {
      return;
    }
    updatingPropertyIds.add(propertyId);
    while (stalePropertyIds.delete(propertyId)) {
      try {
        await emitUpdate(io, propertyId);
      } catch (error) {
        // fetchSockets times out until the adapter's heartbeat has detected a crashed process.
        logger.warn(error);
        stalePropertyIds.add(propertyId);
      }
    }
    updatingPropertyIds.delete(propertyId);
  }

  function refreshAllProperties(): void {
    for (const room of io.sockets.adapter.rooms.keys()) {
      const propertyId = parseRoomId('property', room);
      if (propertyId) {
        void updateProperty(propertyId);
      }
    }
  }

  const refreshTimer = setInterval(refreshAllProperties, REFRESH_INTERVAL_MS);
  io.httpServer.once('close', () => clearInterval(refreshTimer));
  return updateProperty;
}
