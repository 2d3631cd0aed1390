import { buildErrorResponse } from './requests.ts';
import { getRoomName, SUPPORT_ROOM } from './rooms.ts';
import { handshakeAuthSchema } from './schemas.ts';
import type { RealtimeServer } from './socket-types.ts';
import type { AppContext } from '../../context.ts';
import { authenticateToken } from '../auth/authenticate.ts';
import { isSupportUser } from '../sync/access.ts';

/** Requires a session token in the handshake. A refused client gets an ErrorResponse as `error.data`. */
export function authenticateSockets(io: RealtimeServer, context: AppContext): void {
  io.use(async (socket, next) => {
    const token = handshakeAuthSchema.safeParse(socket.handshake.auth).data?.token ?? '';
    // fetchSockets would otherwise send the token to other processes through PostgreSQL.
    socket.handshake.auth = {};
    try {
      const { id: sessionId, user } = await authenticateToken(context, token);
      socket.data = {
        userId: user.id,
        sessionId,
        isSupportUser: isSupportUser(context.config, user),
        scopeIdByRoom: {},
        call: null,
      };
      next();
    } catch (error) {
      const response = buildErrorResponse(context, error);
      next(Object.assign(new Error(response.message), { data: response }));
    }
  });

  io.on('connection', (socket) => {
    void socket.join([
      getRoomName('user', socket.data.userId),
      getRoomName('session', socket.data.sessionId),
    ]);
    if (socket.data.isSupportUser) {
      void socket.join(SUPPORT_ROOM);
    }
  });
}
