import { handleRequest } from './requests.ts';
import { getRoomName, joinScopeRoom, leaveScopeRoom } from './rooms.ts';
import { propertyRoomRequestSchema } from './schemas.ts';
import type { SocketContext } from './socket-types.ts';

export function registerPropertyHandlers(socketContext: SocketContext): void {
  handleRequest(socketContext, 'property:join', propertyRoomRequestSchema, ({ propertyId }, user) =>
    joinScopeRoom(socketContext, user, { room: getRoomName('property', propertyId), scopeId: propertyId }),
  );

  handleRequest(socketContext, 'property:leave', propertyRoomRequestSchema, ({ propertyId }) =>
    leaveScopeRoom(socketContext.socket, getRoomName('property', propertyId)),
  );
}
