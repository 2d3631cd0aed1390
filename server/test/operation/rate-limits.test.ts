import { afterAll, expect, it } from 'vitest';

import { createTestContext } from '../support/test-context.ts';
import { createUser } from '../support/test-user.ts';

const context = await createTestContext({ environment: { RATE_LIMIT_EXEMPT_ADDRESSES: '192.0.2.9' } });
afterAll(() => context.close());

/** The limit applies before validation, so an accepted request without a body returns 400. */
async function countAcceptedCodeRequests(remoteAddress, requestCount) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () =>
      context.app.inject({ method: 'POST', url: '/auth/code/request', remoteAddress }),
    ),
  );
  return responses.filter((response) => response.json().code !== 'rate_limited').length;
}

async function getRemainingRequestCount({ headers }) {
  const response = await context.app.inject({ url: '/users/me', headers });
  return Number(response.headers['x-ratelimit-remaining']);
}

it('accepts 200 code requests a minute from one IP address', async () => {
  expect(await countAcceptedCodeRequests('192.0.2.1', 205)).toBe(200);
});

it('counts code requests of each IP address separately', async () => {
  await countAcceptedCodeRequests('192.0.2.2', 205);

  expect(await countAcceptedCodeRequests('192.0.2.3', 1)).toBe(1);
});

it('does not limit an address in RATE_LIMIT_EXEMPT_ADDRESSES', async () => {
  expect(await countAcceptedCodeRequests('192.0.2.9', 205)).toBe(205);
});

it('counts the requests of two users behind one IP address separately', async () => {
  await getRemainingRequestCount(await createUser(context));

  expect(await getRemainingRequestCount(await createUser(context))).toBe(19_999);
});
