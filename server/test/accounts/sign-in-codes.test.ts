import { afterAll, describe, expect, it, vi } from 'vitest';

import { signInCodes } from '../../src/database/schema/accounts.ts';
import { createAuthClient, generateEmail, buildAuthHeaders } from '../support/auth-client.ts';
import { createTestContext } from '../support/test-context.ts';

const MINUTE_MS = 60_000;
const WRONG_CODE = 'wrong';

const context = await createTestContext();
const auth = createAuthClient(context);
afterAll(() => context.close());

function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

async function exhaustCode(email) {
  const code = await auth.receiveCode(email);
  await sendConcurrently(5, () => auth.verifyCode(email, WRONG_CODE));
  return code;
}

describe('POST /auth/code/request', () => {
  it('returns 204 for an address without an account', async () => {
    const response = await auth.requestCode(generateEmail());

    expect(response.statusCode).toBe(204);
  });

  it('trims and lower-cases the address', async () => {
    await auth.requestCode('  Anna.Keller@Emberproof.test ');

    expect(context.sentMails.at(-1).to).toBe('anna.keller@emberproof.test');
  });

  it.each(['', 'anna', 'a@emberproof.test, b@emberproof.test'])(
    'returns invalid_request for email %j',
    async (email) => {
      const response = await auth.requestCode(email);

      expect(response.json().code).toBe('invalid_request');
    },
  );

  it("writes in the account's locale when the request has none", async () => {
    const { user } = await auth.signIn(generateEmail(), 'de');

    await auth.requestCode(user.email);

    expect(context.sentMails.at(-1).subject).toContain('Anmeldecode');
  });

  it('returns too_many_attempts for the 11th request for an address within an hour', async () => {
    const email = generateEmail();
    await sendConcurrently(10, () => auth.requestCode(email));

    const response = await auth.requestCode(email);

    expect(response.json().code).toBe('too_many_attempts');
  });

  it('accepts requests for a limited address after an hour', async () => {
    const email = generateEmail();
    await sendConcurrently(10, () => auth.requestCode(email));
    context.clock.advanceTime(60 * MINUTE_MS);

    const response = await auth.requestCode(email);

    expect(response.statusCode).toBe(204);
  });

  it('does not count requests whose mail failed', async () => {
    const email = generateEmail();
    const sendMail = vi.spyOn(context.mailer, 'sendMail').mockRejectedValue(new Error('SMTP outage'));
    await sendConcurrently(10, () => auth.requestCode(email));
    sendMail.mockRestore();

    const response = await auth.requestCode(email);

    expect(response.statusCode).toBe(204);
  });

  it('returns too_many_attempts after 15 failed attempts across codes', async () => {
    const email = generateEmail();
    await exhaustCode(email);
    await exhaustCode(email);
    await exhaustCode(email);

    const response = await auth.requestCode(email);

    expect(response.json().code).toBe('too_many_attempts');
  });

  it('stores neither the code nor the address', async () => {
    const email = generateEmail();
    const code = await auth.receiveCode(email);

    const storedRows = JSON.stringify(await context.database.select().from(signInCodes));

    expect(storedRows).not.toContain(code);
    expect(storedRows).not.toContain(email);
  });
});

describe('POST /auth/code/verify', () => {
  it('creates an account with an empty displayName and the requested locale', async () => {
    const { user } = await auth.signIn('luca@emberproof.test', 'it');

    expect(user).toMatchObject({ email: 'luca@emberproof.test', displayName: '', locale: 'it' });
  });

  it("creates the account's support scope", async () => {
    const session = await auth.signIn();

    const response = await context.app.inject({ url: '/sync/scopes', headers: buildAuthHeaders(session) });

    expect(response.json().scopes).toEqual([{ id: session.user.id, kind: 'support', lastChangeSeq: 0 }]);
  });

  it('returns the same account on the second sign-in', async () => {
    const { user } = await auth.signIn();

    const secondSession = await auth.signIn(user.email);

    expect(secondSession.user).toEqual(user);
  });

  it('accepts a code that was pasted with spaces', async () => {
    const email = generateEmail();
    const code = await auth.receiveCode(email);

    const response = await auth.verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.statusCode).toBe(200);
  });

  it('returns invalid_code for a wrong code', async () => {
    const email = generateEmail();
    await auth.requestCode(email);

    const response = await auth.verifyCode(email, WRONG_CODE);

    expect(response.json().code).toBe('invalid_code');
  });

  it.each([
    [200, 9],
    [401, 10],
  ])('returns %i for a code that is %i minutes old', async (expectedStatus, ageMinutes) => {
    const email = generateEmail();
    const code = await auth.receiveCode(email);
    context.clock.advanceTime(ageMinutes * MINUTE_MS);

    const response = await auth.verifyCode(email, code);

    expect(response.statusCode).toBe(expectedStatus);
  });

  it('accepts a code once among concurrent requests', async () => {
    const email = generateEmail();
    const code = await auth.receiveCode(email);

    const responses = await sendConcurrently(3, () => auth.verifyCode(email, code));

    expect(responses.map((response) => response.statusCode).toSorted()).toEqual([200, 401, 401]);
  });

  it('returns invalid_code for the correct code after 5 concurrent failed attempts', async () => {
    const email = generateEmail();
    const code = await exhaustCode(email);

    const response = await auth.verifyCode(email, code);

    expect(response.json().code).toBe('invalid_code');
  });

  it('accepts a new code after the previous one was locked', async () => {
    const email = generateEmail();
    await exhaustCode(email);

    const response = await auth.verifyCode(email, await auth.receiveCode(email));

    expect(response.statusCode).toBe(200);
  });
});
