import { eq } from 'drizzle-orm';

import { handleRequest } from './requests.ts';
import { getRoomName, joinScopeRoom, leaveScopeRoom } from './rooms.ts';
import { type SendMessageRequest, sendMessageRequestSchema, ticketRoomRequestSchema } from './schemas.ts';
import type { SocketContext } from './socket-types.ts';
import type { AppContext } from '../../context.ts';
import { tickets } from '../../database/schema/records.ts';
import { ApiError } from '../../errors.ts';
import type { User } from '../auth/authenticate.ts';
import { pushEntries } from '../sync/push/push-entries.ts';
import type { PushEntry, PushResult } from '../sync/schemas/protocol.ts';

/** An unknown ticket has no scope, and therefore no members. */
async function requireTicketScopeId({ database }: AppContext, ticketId: string): Promise<string> {
  const [ticket] = await database
    .select({ scopeId: tickets.scopeId })
    .from(tickets)
    .where(eq(tickets.id, ticketId));
  if (!ticket) {
    throw new ApiError('not_a_member', `ticketId ${ticketId} belongs to no scope of the user`);
  }
  return ticket.scopeId;
}

async function sendMessage(
  context: AppContext,
  user: User,
  { clientId, ticketId, body, photoId = null, epoch }: SendMessageRequest,
): Promise<PushResult | undefined> {
  const entry: PushEntry = {
    id: clientId,
    entity: 'message',
    op: 'upsert',
    recordId: clientId,
    isCreate: true,
    baseVersion: 0,
    payload: { ticketId, body, photoId },
  };
  const scopeId = await requireTicketScopeId(context, ticketId);
  const [result] = await pushEntries(context, user, { scopeId, epoch, entries: [entry] });
  return result;
}

export function registerTicketHandlers(socketContext: SocketContext): void {
  const { context, socket } = socketContext;

  handleRequest(socketContext, 'ticket:join', ticketRoomRequestSchema, async ({ ticketId }, user) => {
    const scopeId = await requireTicketScopeId(context, ticketId);
    return joinScopeRoom(socketContext, user, { room: getRoomName('ticket', ticketId), scopeId });
  });

  handleRequest(socketContext, 'ticket:leave', ticketRoomRequestSchema, ({ ticketId }) =>
    leaveScopeRoom(socket, getRoomName('ticket', ticketId)),
  );

  handleRequest(socketContext, 'message:send', sendMessageRequestSchema, (request, user) =>
    sendMessage(context, user, request),
  );
}
