import { io } from 'socket.io-client';

import type { SocketConnection } from '../socket-connection';

export function createSocketIoConnection(
  apiUrl: string,
  getSessionToken: () => string | null,
): SocketConnection {
  return io(apiUrl, {
    auth: (sendCredentials) => sendCredentials({ token: getSessionToken() }),
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
  });
}
