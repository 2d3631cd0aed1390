import type { z } from 'zod';

import { CodedError } from './errors';
import { zErrorResponse } from './generated/zod.gen';

/** Throws the server's error when `body` is one, and `invalid_response` when it does not match `schema`. */
export function parseResponseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const errorResponse = zErrorResponse.safeParse(body).data;
  if (errorResponse) {
    throw new CodedError(errorResponse.code, errorResponse.message);
  }
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new CodedError('invalid_response', 'Response body does not match its schema', {
      cause: result.error,
    });
  }
  return result.data;
}
