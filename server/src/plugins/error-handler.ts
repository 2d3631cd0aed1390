import fastifyPlugin from 'fastify-plugin';

import { convertToApiError } from '../error-conversion.ts';
import { ApiError } from '../errors.ts';

/** Sends every error as `{ code, message }`. */
export const errorHandlerPlugin = fastifyPlugin(async (app) => {
  app.setErrorHandler((error, request, reply) => {
    const { code, message, statusCode } = convertToApiError(error);
    if (statusCode >= 500) {
      request.log.error(error);
    }
    // A failing download has already set the headers of its file.
    return reply
      .removeHeader('content-disposition')
      .type('application/json')
      .status(statusCode)
      .send({ code, message });
  });

  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
  });
});
