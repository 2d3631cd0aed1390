import { spawnSync } from 'node:child_process';

import { expect, it } from 'vitest';

import { parseConfig } from '../../src/config.ts';
import { TEST_ENVIRONMENT } from '../support/test-context.ts';

const VALID_ENVIRONMENT = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/emberproof',
  STORAGE_DIRECTORY: 'storage',
};

it.each([
  ['DATABASE_URL', 'mysql://localhost/emberproof'],
  ['AUTH_SECRET', 'short'],
  ['PORT', ''],
  ['TRUSTED_PROXIES', 'proxy'],
  ['CORS_ORIGINS', 'app'],
  ['SUPPORT_EMAILS', 'support'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`  ${name}: `);
});

it('treats an empty optional variable as unset', () => {
  expect(parseConfig({ ...VALID_ENVIRONMENT, TURN_SECRET: '' }).TURN_SECRET).toBeUndefined();
});

it('removes the trailing slash of an origin', () => {
  const config = parseConfig({ ...VALID_ENVIRONMENT, CORS_ORIGINS: 'https://app.emberproof.test/' });

  expect(config.CORS_ORIGINS).toEqual(['https://app.emberproof.test']);
});

it('exits with code 1 and one message when the configuration is invalid', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...VALID_ENVIRONMENT, DATABASE_URL: '', SMTP_URL: '' },
    encoding: 'utf8',
  });

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: 'Invalid configuration (see .env.example):\n  DATABASE_URL: Not set\n  SMTP_URL: Not set\n',
  });
});
