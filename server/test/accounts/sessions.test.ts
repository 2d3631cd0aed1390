import { afterAll, describe, expect, it } from 'vitest';

import * as tables from '../../src/database/schema/accounts.ts';
import { deleteExpiredCredentials } from '../../src/modules/auth/expired-credentials.ts';
import { createAuthClient, generateEmail } from '../support/auth-client.ts';
import { createTestContext } from '../support/test-context.ts';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const context = await createTestContext();
const auth = createAuthClient(context);
afterAll(() => context.close());

async function rotateTokens(tokens) {
  return (await auth.refreshSession(tokens)).json();
}

it('returns unauthenticated for a session token after an hour', async () => {
  const session = await auth.signIn();
  context.clock.advanceTime(HOUR_MS);

  const response = await auth.getProfile(session);

  expect(response.json().code).toBe('unauthenticated');
});

describe('POST /auth/refresh', () => {
  it('issues a valid session token after 89 days', async () => {
    const session = await auth.signIn();
    context.clock.advanceTime(89 * DAY_MS);

    const response = await auth.getProfile(await rotateTokens(session));

    expect(response.json()).toEqual(session.user);
  });

  it('returns invalid_refresh_token after 91 days', async () => {
    const session = await auth.signIn();
    context.clock.advanceTime(91 * DAY_MS);

    const response = await auth.refreshSession(session);

    expect(response.json().code).toBe('invalid_refresh_token');
  });

  it('returns 401 for a session token', async () => {
    const { sessionToken } = await auth.signIn();

    const response = await auth.refreshSession({ refreshToken: sessionToken });

    expect(response.statusCode).toBe(401);
  });

  it.each([0, 1])('accepts the successor at index %i of a repeated refresh', async (index) => {
    const session = await auth.signIn();
    const successors = await Promise.all([rotateTokens(session), rotateTokens(session)]);

    const response = await auth.refreshSession(successors[index]);

    expect(response.statusCode).toBe(200);
  });

  it('returns 401 for a successor once its sibling was used', async () => {
    const session = await auth.signIn();
    const unusedSuccessor = await rotateTokens(session);
    await rotateTokens(await rotateTokens(session));

    const response = await auth.refreshSession(unusedSuccessor);

    expect(response.statusCode).toBe(401);
  });

  it('ends the session when a token is reused after its successor was used', async () => {
    const session = await auth.signIn();
    const latestTokens = await rotateTokens(await rotateTokens(session));

    await auth.refreshSession(session);

    expect((await auth.getProfile(latestTokens)).statusCode).toBe(401);
  });
});

describe('POST /auth/sign-out', () => {
  it('invalidates both tokens', async () => {
    const session = await auth.signIn();

    await auth.signOut(session);

    expect((await auth.getProfile(session)).statusCode).toBe(401);
    expect((await auth.refreshSession(session)).statusCode).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const session = await auth.signIn();
    const secondSession = await auth.signIn(session.user.email);

    await auth.signOut(session);

    expect((await auth.getProfile(secondSession)).statusCode).toBe(200);
  });
});

describe('deleteExpiredCredentials', () => {
  it.each(['signInCodes', 'passkeyChallenges', 'sessionTokens', 'refreshTokens', 'sessions'])(
    'deletes expired %s',
    async (tableName) => {
      await auth.signIn();
      await auth.requestCode(generateEmail());
      await context.app.inject({ method: 'POST', url: '/auth/passkey/options' });
      context.clock.advanceTime(91 * DAY_MS);

      await deleteExpiredCredentials(context);

      expect(await context.database.$count(tables[tableName])).toBe(0);
    },
  );

  it('keeps a session whose refresh token is valid', async () => {
    const session = await auth.signIn();
    context.clock.advanceTime(DAY_MS);

    await deleteExpiredCredentials(context);

    expect((await auth.refreshSession(session)).statusCode).toBe(200);
  });

  it('keeps a valid code', async () => {
    const email = generateEmail();
    const code = await auth.receiveCode(email);

    await deleteExpiredCredentials(context);

    expect((await auth.verifyCode(email, code)).statusCode).toBe(200);
  });
});
