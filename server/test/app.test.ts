import { afterAll, expect, it } from 'vitest';

import { createTestContext } from './support/test-context.ts';
import { createUser } from './support/test-user.ts';

const context = await createTestContext();
context.app.get('/protected', (request) => ({ userId: request.session.user.id }));
afterAll(() => context.close());

it('returns 200 from /health without a session token', async () => {
  const response = await context.app.inject('/health');

  expect(response.json()).toEqual({ status: 'ok' });
});

it('returns not_found for an unknown route', async () => {
  const response = await context.app.inject('/unknown');

  expect(response.json().code).toBe('not_found');
});

it('requires a session token on a route that declares no security', async () => {
  const response = await context.app.inject('/protected');

  expect(response.statusCode).toBe(401);
});

it('identifies the user of a valid session token', async () => {
  const user = await createUser(context);

  const response = await context.app.inject({ url: '/protected', headers: user.headers });

  expect(response.json()).toEqual({ userId: user.id });
});
