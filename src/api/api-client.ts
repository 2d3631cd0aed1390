import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import type { SyncServices } from '@/src/services/sync-services';

import { ApiSession } from './api-session';
import { zTokenPair } from './generated/zod.gen';
import { parseResponseBody } from './parse-response';
import { writeStoredTokens } from './stored-tokens';

export const REQUEST_TIMEOUT_MS = 30_000;

/** The body of a 204 response. */
export const emptyBodySchema = z.literal('');

type RequestConfig = AxiosRequestConfig & { signal?: AbortSignal };

export type ApiClient = {
  session: ApiSession;
  /** Sends a request with the session token, and returns the response body parsed by `schema`. */
  sendRequest<Body>(schema: z.ZodType<Body>, config: RequestConfig): Promise<Body>;
  /** `sendRequest` for routes that need no session. */
  sendPublicRequest<Body>(schema: z.ZodType<Body>, config: RequestConfig): Promise<Body>;
};

export function createApiClient(services: SyncServices, onSessionExpired: () => void): ApiClient {
  const httpClient = axios.create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function sendPublicRequest<Body>(schema: z.ZodType<Body>, config: RequestConfig): Promise<Body> {
    const response = await httpClient.request(config);
    return parseResponseBody(schema, response.data);
  }

  const session = new ApiSession({
    onExpired: onSessionExpired,
    async refreshTokens(refreshToken, signal) {
      const tokens = await sendPublicRequest(zTokenPair, {
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
        signal,
      });
      await writeStoredTokens(services.tokenStorage, tokens);
      return tokens;
    },
  });

  return {
    session,
    sendPublicRequest,
    sendRequest: (schema, config) =>
      session.runAuthorized(
        ({ headers, signal }) =>
          sendPublicRequest(schema, { ...config, headers: { ...config.headers, ...headers }, signal }),
        config.signal,
      ),
  };
}
