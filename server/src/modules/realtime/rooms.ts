import type { RoomResponse } from './schemas.ts';
import type { RealtimeServer, RealtimeSocket, SocketContext } from './socket-types.ts';
import { ApiError } from '../../errors.ts';
import type { User } from '../auth/authenticate.ts';
import { canReadScope } from '../sync/access.ts';

/** Holds the sockets of the SUPPORT_EMAILS accounts. */
export const SUPPORT_ROOM = 'support';

type RoomKind = 'property' | 'ticket' | 'user' | 'session' | 'call' | 'participant';

export function getRoomName(kind: RoomKind, id: string): string {
  return `${kind}:${id}`;
}

/** Returns undefined when `room` is of another kind. */
export function parseRoomId(kind: RoomKind, room: string): string | undefined {
  const prefix = getRoomName(kind, '');
  return room.startsWith(prefix) ? room.slice(prefix.length) : undefined;
}

export async function leaveScopeRoom(socket: RealtimeSocket, room: string): Promise<RoomResponse> {
  delete socket.data.scopeIdByRoom[room];
  await socket.leave(room);
  return { room };
}

/** Joins a room that only members of `scopeId` may be in. The socket leaves it when the membership ends. */
export async function joinScopeRoom(
  { context, socket }: SocketContext,
  user: User,
  { room, scopeId }: { room: string; scopeId: string },
): Promise<RoomResponse> {
  // Recorded before the query, so that a membership that ends during the query cancels the join.
  socket.data.scopeIdByRoom[room] = scopeId;
  const isMember = await canReadScope(context, user, scopeId);
  if (!isMember || !(room in socket.data.scopeIdByRoom)) {
    await leaveScopeRoom(socket, room);
    throw new ApiError('not_a_member', `User ${user.id} may not join room ${room}`);
  }
  await socket.join(room);
  return { room };
}

/** Removes the user's sockets in this process from every room of the property. */
export function removeMemberFromRooms(
  io: RealtimeServer,
  { propertyId, userId }: { propertyId: string; userId: string },
): void {
  const userSockets = [...io.sockets.sockets.values()].filter((socket) => socket.data.userId === userId);
  for (const socket of userSockets) {
    for (const [room, scopeId] of Object.entries(socket.data.scopeIdByRoom)) {
      if (scopeId === propertyId) {
        void leaveScopeRoom(socket, room);
      }
    }
  }
}
