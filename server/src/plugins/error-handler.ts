import type { FastifyError } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import { ApiError } from '../errors.ts';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'ENOSPC') {
    return new ApiError('storage_full', 'No space is left in STORAGE_DIRECTORY');
  }
  if (error.statusCode === 413) {
    return new ApiError('request_too_large', error.message);
  }
  if (error.statusCode === 429) {
    return new ApiError('rate_limited', error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

/** Sends every error as `{ code, message }`. */
export const errorHandlerPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code, message, statusCode } = convertToApiError(error);
    if (statusCode >= 500) {
      request.log.error(error);
    }
    return reply.status(statusCode).send({ code, message });
  });

  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
  });
});
