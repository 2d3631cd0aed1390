import type { FastifyServerOptions } from 'fastify';

import type { Config } from './config.ts';

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: SerializedError;
};

/** Drizzle appends the parameters of a failed query to the error message. */
function removeQueryParameters(message: string): string {
  return message.replace(/\nparams: .*/s, '');
}

/** Copies a fixed set of fields, because others (`params`, `detail`, `client`) hold users' data. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: String(error), stack: '' };
  }
  const message = removeQueryParameters(error.message);
  return {
    type: error.constructor.name,
    message,
    stack: error.stack?.replace(error.message, () => message) ?? '',
    code: 'code' in error ? error.code : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function buildLoggerOptions({ LOG_LEVEL }: Config): FastifyServerOptions['logger'] {
  return {
    level: LOG_LEVEL,
    serializers: { err: serializeError, msg: (message: unknown) => removeQueryParameters(String(message)) },
  };
}
