import { isAxiosError, isCancel } from 'axios';

import type { ErrorCode } from './generated/types.gen';
import { zErrorResponse } from './generated/zod.gen';

/** `invalid_response` is a response that is not the server's, such as a proxy's HTML page. */
export type LocalErrorCode =
  'unreachable' | 'invalid_response' | 'cancelled' | 'unreadable_image' | 'passkey_failed' | 'unexpected';

export type AppErrorCode = ErrorCode | LocalErrorCode;

export class CodedError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** Returns the code that the UI translates. A timeout is `unreachable`. */
export function getErrorCode(error: unknown): AppErrorCode {
  if (error instanceof CodedError) {
    return error.code;
  }
  if (!isAxiosError(error)) {
    return 'unexpected';
  }
  if (error.response) {
    return zErrorResponse.safeParse(error.response.data).data?.code ?? 'invalid_response';
  }
  return isCancel(error) ? 'cancelled' : 'unreachable';
}

/** For background work that is retried anyway: network and server errors are routine, others are defects. */
export function logUnexpectedError(error: unknown): void {
  if (getErrorCode(error) === 'unexpected') {
    console.error(error);
  }
}
