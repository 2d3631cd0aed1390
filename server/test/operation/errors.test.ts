import { DrizzleQueryError } from 'drizzle-orm';
import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';

import { convertToApiError } from '../../src/error-conversion.ts';
import { buildLoggerOptions } from '../../src/logging.ts';

function buildCodedError(code) {
  return Object.assign(new Error('Operation failed'), { code });
}

describe('convertToApiError', () => {
  it.each([
    ['a full storage directory', 'storage_full', buildCodedError('ENOSPC')],
    ['a full database disk', 'storage_full', new DrizzleQueryError('insert', [], buildCodedError('53100'))],
    ['a refused connection', 'database_unavailable', buildCodedError('ECONNREFUSED')],
    ['a unique violation', 'internal_error', new DrizzleQueryError('insert', [], buildCodedError('23505'))],
  ])('maps %s to %s', (_description, expectedCode, error) => {
    expect(convertToApiError(error).code).toBe(expectedCode);
  });
});

describe('logger', () => {
  const cause = Object.assign(new Error('duplicate key'), {
    detail: 'Key (token)=(secret-value) already exists',
  });
  const queryError = new DrizzleQueryError('insert into tokens', ['first\nline', 'secret-value'], cause);

  it.each([
    ['directly', queryError],
    ['as a field', { err: queryError }],
    ['as a cause', new Error('Job failed', { cause: queryError })],
    ['in a message', `Job failed: ${queryError.message}`],
  ])('omits the parameters of a query error that is logged %s', (_description, value) => {
    const lines = [];
    const stream = { write: (line) => lines.push(line) };
    const { log } = Fastify({ logger: { ...buildLoggerOptions({ LOG_LEVEL: 'error' }), stream } });

    log.error(value);

    expect(lines[0]).toContain('insert into tokens');
    expect(lines[0]).not.toContain('secret-value');
  });
});
