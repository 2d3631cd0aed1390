import type { z } from 'zod';

import type { SocketConnection } from '@/src/services/socket-connection';

import { CodedError } from './errors';
import { parseResponseBody } from './parse-response';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/** Each `subscribe` function returns the function that unsubscribes. */
export type SocketClient = {
  isConnected(): boolean;
  /** Does nothing while the socket is connected or reconnecting. */
  connect(): void;
  disconnect(): void;
  /** Returns the acknowledgement parsed by `schema`. Throws `unreachable` instead of buffering the event. */
  emitEvent<Response>(event: string, payload: unknown, schema: z.ZodType<Response>): Promise<Response>;
  /** Ignores payloads that do not match `schema`. */
  subscribeToEvent<Payload>(
    event: string,
    schema: z.ZodType<Payload>,
    listener: (payload: Payload) => void,
  ): () => void;
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
  /** The server refused the handshake or closed the socket. Socket.IO does not reconnect after either. */
  subscribeToRejection(listener: () => void): () => void;
};

export function createSocketClient(connection: SocketConnection): SocketClient {
  function subscribeToEvents(events: string[], listener: (payload: unknown) => void): () => void {
    events.forEach((event) => connection.on(event, listener));
    return () => events.forEach((event) => connection.off(event, listener));
  }

  return {
    isConnected: () => connection.connected,
    connect() {
      if (!connection.active) {
        connection.connect();
      }
    },
    disconnect: () => connection.disconnect(),
    async emitEvent(event, payload, schema) {
      if (!connection.connected) {
        throw new CodedError('unreachable', `Cannot emit ${event} while the socket is disconnected`);
      }
      const response = await connection
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event, payload)
        .catch((error: unknown) => {
          throw new CodedError('unreachable', `Event ${event} was not acknowledged`, { cause: error });
        });
      return parseResponseBody(schema, response);
    },
    subscribeToEvent: (event, schema, listener) =>
      subscribeToEvents([event], (payload) => {
        const result = schema.safeParse(payload);
        if (result.success) {
          listener(result.data);
        }
      }),
    subscribeToConnection: (listener) =>
      subscribeToEvents(['connect', 'disconnect'], () => listener(connection.connected)),
    subscribeToRejection: (listener) =>
      subscribeToEvents(['connect_error', 'disconnect'], (reason) => {
        if (!connection.active && reason !== 'io client disconnect') {
          listener();
        }
      }),
  };
}
