import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

import { ApiError } from './errors.ts';

const POSTGRES_DISK_FULL = '53100';
const DISK_FULL_CODES = new Set(['ENOSPC', 'EDQUOT', POSTGRES_DISK_FULL]);
const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
/** pg gives its own connection errors no code. */
const PG_CONNECTION_ERROR_PATTERN = /^Connection terminated|is not queryable$|when trying to connect$/;

type CodedError = Error & { code?: string; statusCode?: number };

/** The mailer converts its own errors, so any other network error comes from the database. */
function isDatabaseUnavailable(error: CodedError): boolean {
  if (error instanceof pg.DatabaseError) {
    // SQLSTATE class 08 is a connection exception, and 57P a shutdown or a start in progress.
    return error.severity === 'FATAL' || /^(08|57P)/.test(error.code ?? '');
  }
  return NETWORK_ERROR_CODES.has(error.code ?? '') || PG_CONNECTION_ERROR_PATTERN.test(error.message);
}

function convertKnownError(error: CodedError): ApiError | null {
  if (DISK_FULL_CODES.has(error.code ?? '')) {
    return new ApiError('storage_full', 'No disk space is left for STORAGE_DIRECTORY or the database');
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
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database at DATABASE_URL is unreachable');
  }
  return null;
}

/** Maps anything that a route or a socket handler throws to the error catalogue. */
export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const knownError = cause instanceof Error ? convertKnownError(cause) : null;
  return knownError ?? new ApiError('internal_error', 'Internal server error');
}
