import { afterAll, describe, expect, it } from 'vitest';

import { createAuthClient } from '../support/auth-client.ts';
import { createSoftwareAuthenticator } from '../support/software-authenticator.ts';
import { createTestContext } from '../support/test-context.ts';
import { createUser } from '../support/test-user.ts';

const PUBLIC_URL = 'https://emberproof.test';
const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

const context = await createTestContext({
  environment: {
    PUBLIC_URL,
    CORS_ORIGINS: 'https://app.emberproof.test',
    IOS_APP_ID: 'TEAMID.ch.emberproof.app',
    ANDROID_PACKAGE_NAME: 'ch.emberproof.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  },
});
const { app } = context;
afterAll(() => context.close());

async function postJson(url, { headers, payload } = {}) {
  return (await app.inject({ method: 'POST', url, headers, payload })).json();
}

const getRegistrationOptions = ({ headers }) => postJson('/passkeys/options', { headers });
const registerCredential = ({ headers }, credential) =>
  postJson('/passkeys', { headers, payload: { name: 'iPhone', credential } });
const getSignInOptions = () => postJson('/auth/passkey/options');
const signIn = (credential) => postJson('/auth/passkey/verify', { payload: { credential } });
const listPasskeys = async ({ headers }) => (await app.inject({ url: '/passkeys', headers })).json().passkeys;
const deletePasskey = ({ headers }, { id }) =>
  app.inject({ method: 'DELETE', url: `/passkeys/${id}`, headers });

async function createUserWithPasskey() {
  const user = await createUser(context);
  const authenticator = createSoftwareAuthenticator(PUBLIC_URL);
  const passkey = await registerCredential(
    user,
    authenticator.createCredential(await getRegistrationOptions(user)),
  );
  return { user, authenticator, passkey };
}

describe('registration', () => {
  it("lists only the user's own passkey", async () => {
    await createUserWithPasskey();
    const { user, passkey } = await createUserWithPasskey();

    expect(await listPasskeys(user)).toEqual([
      { id: passkey.id, name: 'iPhone', createdAt: expect.any(String), lastUsedAt: null },
    ]);
  });

  it('excludes registered credentials from the options', async () => {
    const { user, authenticator } = await createUserWithPasskey();

    const options = await getRegistrationOptions(user);

    expect(options.excludeCredentials).toEqual([{ type: 'public-key', id: authenticator.id }]);
  });

  it("rejects another user's challenge", async () => {
    const options = await getRegistrationOptions(await createUser(context));
    const credential = createSoftwareAuthenticator(PUBLIC_URL).createCredential(options);

    const response = await registerCredential(await createUser(context), credential);

    expect(response.code).toBe('invalid_passkey');
  });

  it('rejects a credential that another user has registered', async () => {
    const { authenticator } = await createUserWithPasskey();
    const secondUser = await createUser(context);
    const credential = authenticator.createCredential(await getRegistrationOptions(secondUser));

    const response = await registerCredential(secondUser, credential);

    expect(response.code).toBe('invalid_passkey');
  });

  it("returns 404 when deleting another user's passkey", async () => {
    const { passkey } = await createUserWithPasskey();

    const response = await deletePasskey(await createUser(context), passkey);

    expect(response.statusCode).toBe(404);
  });
});

describe('sign-in', () => {
  it.each([PUBLIC_URL, 'https://app.emberproof.test', ANDROID_ORIGIN])(
    'starts a session from origin %s',
    async (origin) => {
      const { user, authenticator } = await createUserWithPasskey();

      const session = await signIn(authenticator.getAssertion(await getSignInOptions(), { origin }));

      expect((await createAuthClient(context).getProfile(session)).json().id).toBe(user.id);
    },
  );

  it('sets lastUsedAt', async () => {
    const { user, authenticator } = await createUserWithPasskey();

    await signIn(authenticator.getAssertion(await getSignInOptions()));

    expect(await listPasskeys(user)).toMatchObject([{ lastUsedAt: expect.any(String) }]);
  });

  it.each([{ origin: 'https://other.test' }, { isUserVerified: false }])(
    'rejects an assertion with %j',
    async (overrides) => {
      const { authenticator } = await createUserWithPasskey();

      const response = await signIn(authenticator.getAssertion(await getSignInOptions(), overrides));

      expect(response.code).toBe('invalid_passkey');
    },
  );

  it('rejects a signature from another key', async () => {
    const { id } = (await createUserWithPasskey()).authenticator;
    const assertion = createSoftwareAuthenticator(PUBLIC_URL).getAssertion(await getSignInOptions());

    const response = await signIn({ ...assertion, id, rawId: id });

    expect(response.code).toBe('invalid_passkey');
  });

  it('rejects a repeated assertion', async () => {
    const { authenticator } = await createUserWithPasskey();
    const assertion = authenticator.getAssertion(await getSignInOptions());
    await signIn(assertion);

    const response = await signIn(assertion);

    expect(response.code).toBe('invalid_passkey');
  });

  it('rejects a challenge after 5 minutes', async () => {
    const { authenticator } = await createUserWithPasskey();
    const assertion = authenticator.getAssertion(await getSignInOptions());
    context.clock.advanceTime(5 * 60_000);

    const response = await signIn(assertion);

    expect(response.code).toBe('invalid_passkey');
  });

  it('rejects a deleted passkey', async () => {
    const { user, authenticator, passkey } = await createUserWithPasskey();
    await deletePasskey(user, passkey);

    const response = await signIn(authenticator.getAssertion(await getSignInOptions()));

    expect(response.code).toBe('invalid_passkey');
  });

  it.each(['clientDataJSON', 'authenticatorData', 'signature'])(
    'rejects a malformed %s',
    async (fieldName) => {
      const { authenticator } = await createUserWithPasskey();
      const assertion = authenticator.getAssertion(await getSignInOptions());

      const response = await signIn({
        ...assertion,
        response: { ...assertion.response, [fieldName]: 'AAAA' },
      });

      expect(response.code).toBe('invalid_passkey');
    },
  );
});

describe('association files', () => {
  it('serves IOS_APP_ID', async () => {
    const response = await app.inject('/.well-known/apple-app-site-association');

    expect(response.json()).toEqual({ webcredentials: { apps: ['TEAMID.ch.emberproof.app'] } });
  });

  it('serves the Android package name and fingerprints', async () => {
    const response = await app.inject('/.well-known/assetlinks.json');

    expect(response.json()[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'ch.emberproof.app',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});
