import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { CallParticipant, JoinCallRequest } from './schemas.ts';
import { ApiError } from '../../errors.ts';
import type { User } from '../auth/authenticate.ts';
import { getRoomName, joinScopeRoom, leaveScopeRoom } from '../realtime/rooms.ts';
import type { JoinedCall, RealtimeSocket, SocketContext } from '../realtime/socket-types.ts';

/** Each phone sends its media to every other participant. */
const MAX_PARTICIPANT_COUNT = 8;

/** Holds one socket. The name contains `propertyId`, so a signal cannot address another property's call. */
export function getParticipantRoom(propertyId: string, participantId: string): string {
  return getRoomName('participant', `${propertyId}:${participantId}`);
}

export function requireJoinedCall(socket: RealtimeSocket): JoinedCall {
  if (!socket.data.call) {
    throw new ApiError('forbidden', `Socket ${socket.id} has not joined a call`);
  }
  return socket.data.call;
}

function listCallRooms(propertyId: string, participantId: string): string[] {
  return [getRoomName('call', propertyId), getParticipantRoom(propertyId, participantId)];
}

async function leaveRooms(socket: RealtimeSocket, rooms: string[]): Promise<void> {
  await Promise.all(rooms.map((room) => leaveScopeRoom(socket, room)));
}

export async function leaveCall(socket: RealtimeSocket): Promise<void> {
  const { call } = socket.data;
  if (call) {
    socket.data.call = null;
    await leaveRooms(socket, listCallRooms(call.propertyId, call.participant.id));
  }
}

/** Makes a socket of the call's room a participant. The lock serializes the joins of all processes. */
function admitParticipant(
  { context, io, socket }: SocketContext,
  participantId: string,
  { propertyId, ...mediaState }: JoinCallRequest,
): Promise<CallParticipant> {
  const { userId, sessionId } = socket.data;
  const room = getRoomName('call', propertyId);

  return context.database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${room}, 0))`);
    const participantSockets = (await io.in(room).fetchSockets()).filter(({ data }) => data.call);
    if (!socket.rooms.has(room)) {
      throw new ApiError('not_a_member', `User ${userId} was removed from room ${room} while joining`);
    }

    // After a change of network, a session's previous socket stays in its rooms until its ping times out.
    const staleSockets = participantSockets.filter(({ data }) => data.sessionId === sessionId);
    staleSockets.forEach((staleSocket) => staleSocket.disconnect(true));
    if (participantSockets.length - staleSockets.length >= MAX_PARTICIPANT_COUNT) {
      throw new ApiError('call_full', `Room ${room} has MAX_PARTICIPANT_COUNT ${MAX_PARTICIPANT_COUNT}`);
    }

    const joinedAt = context.clock.now().toISOString();
    const participant = { id: participantId, userId, joinedAt, ...mediaState };
    socket.data.call = { propertyId, participant };
    return participant;
  });
}

/** A socket is in at most one call, so this leaves its previous one. */
export async function joinCall(
  socketContext: SocketContext,
  user: User,
  request: JoinCallRequest,
): Promise<CallParticipant> {
  const { socket } = socketContext;
  const participantId = randomUUID();
  const rooms = listCallRooms(request.propertyId, participantId);
  await leaveCall(socket);
  try {
    for (const room of rooms) {
      await joinScopeRoom(socketContext, user, { room, scopeId: request.propertyId });
    }
    return await admitParticipant(socketContext, participantId, request);
  } catch (error) {
    socket.data.call = null;
    await leaveRooms(socket, rooms);
    throw error;
  }
}
