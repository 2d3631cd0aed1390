import { z } from 'zod';

import type { RealtimeSocket, SocketContext } from './socket-types.ts';
import type { AppContext } from '../../context.ts';
import { convertToApiError } from '../../error-conversion.ts';
import { ApiError, type ErrorCode } from '../../errors.ts';
import { requireSessionUser, type User } from '../auth/authenticate.ts';

/** Per socket and event name. A reconnecting app joins one room per property. */
const MAX_REQUESTS_PER_WINDOW = 2000;
const WINDOW_MS = 60_000;

const lastRequestBySocket = new WeakMap<RealtimeSocket, Promise<void>>();

/** Runs a socket's requests one at a time, so that a leave never overtakes the join before it. */
function enqueueRequest(socket: RealtimeSocket, runRequest: () => Promise<void>): void {
  const lastRequest = lastRequestBySocket.get(socket) ?? Promise.resolve();
  lastRequestBySocket.set(socket, lastRequest.then(runRequest));
}

export function buildErrorResponse(
  { logger }: AppContext,
  error: unknown,
): { code: ErrorCode; message: string } {
  const { code, message, statusCode } = convertToApiError(error);
  if (statusCode >= 500) {
    logger.error(error);
  }
  return { code, message };
}

/** Returns a function that counts one request, and throws `rate_limited` above the limit. */
function createRequestCounter({ clock }: AppContext, eventName: string): () => void {
  let windowEndMs = 0;
  let requestCount = 0;
  return () => {
    const nowMs = clock.now().getTime();
    if (nowMs >= windowEndMs) {
      windowEndMs = nowMs + WINDOW_MS;
      requestCount = 0;
    }
    requestCount += 1;
    if (requestCount > MAX_REQUESTS_PER_WINDOW) {
      throw new ApiError(
        'rate_limited',
        `${eventName} exceeds ${MAX_REQUESTS_PER_WINDOW} requests in ${WINDOW_MS} ms`,
      );
    }
  };
}

/** Registers the handler of a client event. The acknowledgement is its result, or an ErrorResponse. */
export function handleRequest<Payload>(
  { context, socket }: SocketContext,
  eventName: string,
  payloadSchema: z.ZodType<Payload>,
  handler: (payload: Payload, user: User) => Promise<unknown>,
): void {
  const countRequest = createRequestCounter(context, eventName);

  async function buildResponse(rawPayload: unknown): Promise<unknown> {
    try {
      countRequest();
      const payload = payloadSchema.safeParse(rawPayload);
      if (!payload.success) {
        throw new ApiError('invalid_request', z.prettifyError(payload.error));
      }
      return await handler(payload.data, await requireSessionUser(context, socket.data.sessionId));
    } catch (error) {
      return buildErrorResponse(context, error);
    }
  }

  socket.on(eventName, (rawPayload, acknowledge) => {
    enqueueRequest(socket, async () => {
      const response = await buildResponse(rawPayload);
      if (typeof acknowledge === 'function') {
        acknowledge(response);
      }
    });
  });
}
