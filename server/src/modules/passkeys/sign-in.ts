import { generateAuthenticationOptions, verifyAuthenticationResponse } from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import { eq } from 'drizzle-orm';

import {
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  getRelyingPartyId,
  runVerification,
  storeChallenge,
} from './ceremony.ts';
import type { SignInOptions, SignInRequest } from './schemas.ts';
import type { AppContext } from '../../context.ts';
import { passkeys, users } from '../../database/schema/accounts.ts';
import { ApiError } from '../../errors.ts';
import type { SignInResponse } from '../auth/schemas.ts';
import { createSession } from '../auth/sessions.ts';

export async function createSignInOptions(context: AppContext): Promise<SignInOptions> {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.config),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  await storeChallenge(context, options.challenge, null);
  return options;
}

export async function signInWithPasskey(
  context: AppContext,
  { credential }: SignInRequest,
): Promise<SignInResponse> {
  const { database, clock } = context;
  const expectations = await consumeChallenge(context, credential.response.clientDataJSON, null);
  const [row] = await database
    .select({ passkey: passkeys, user: users })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(eq(passkeys.credentialId, credential.id));
  if (!row) {
    throw new ApiError('invalid_passkey', 'credential is not registered');
  }

  const { passkey, user } = row;
  const { verified, authenticationInfo } = await runVerification(() =>
    verifyAuthenticationResponse({
      ...expectations,
      response: { ...credential, clientExtensionResults: {} },
      credential: {
        id: passkey.credentialId,
        publicKey: isoBase64URL.toBuffer(passkey.publicKey),
        counter: passkey.signatureCounter,
      },
    }),
  );
  if (!verified) {
    throw new ApiError('invalid_passkey', 'signature does not match the registered public key');
  }

  const now = clock.now();
  return database.transaction(async (transaction) => {
    await transaction
      .update(passkeys)
      .set({ signatureCounter: authenticationInfo.newCounter, lastUsedAt: now.toISOString() })
      .where(eq(passkeys.id, passkey.id));
    return createSession(transaction, user, now);
  });
}
