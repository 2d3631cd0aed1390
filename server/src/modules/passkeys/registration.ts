import { randomUUID } from 'node:crypto';

import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { isoBase64URL, isoUint8Array } from '@simplewebauthn/server/helpers';
import { and, eq } from 'drizzle-orm';

import {
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  getRelyingPartyId,
  runVerification,
  storeChallenge,
} from './ceremony.ts';
import type { Passkey, RegistrationOptions, RegistrationRequest } from './schemas.ts';
import type { AppContext } from '../../context.ts';
import { passkeys } from '../../database/schema/accounts.ts';
import { ApiError } from '../../errors.ts';
import type { User } from '../auth/authenticate.ts';

type PasskeyRow = typeof passkeys.$inferSelect;

export function listPasskeys({ database }: AppContext, user: User): Promise<PasskeyRow[]> {
  return database.select().from(passkeys).where(eq(passkeys.userId, user.id)).orderBy(passkeys.createdAt);
}

export async function createRegistrationOptions(
  context: AppContext,
  user: User,
): Promise<RegistrationOptions> {
  const existingPasskeys = await listPasskeys(context, user);
  const options = await generateRegistrationOptions({
    rpName: 'Emberproof',
    rpID: getRelyingPartyId(context.config),
    userID: isoUint8Array.fromUTF8String(user.id),
    userName: user.email,
    userDisplayName: user.displayName,
    timeout: CHALLENGE_LIFETIME_MS,
    // A resident key lets the user sign in without typing an address.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(context, options.challenge, user.id);
  return {
    ...options,
    excludeCredentials: existingPasskeys.map(({ credentialId }) => ({
      type: 'public-key',
      id: credentialId,
    })),
  };
}

export async function registerPasskey(
  context: AppContext,
  user: User,
  { name, credential }: RegistrationRequest,
): Promise<Passkey> {
  const expectations = await consumeChallenge(context, credential.response.clientDataJSON, user.id);
  const verification = await runVerification(() =>
    verifyRegistrationResponse({ ...expectations, response: { ...credential, clientExtensionResults: {} } }),
  );
  if (!verification.verified) {
    throw new ApiError('invalid_passkey', 'attestationObject has an invalid signature');
  }

  const { id: credentialId, publicKey, counter } = verification.registrationInfo.credential;
  const [passkey] = await context.database
    .insert(passkeys)
    .values({
      id: randomUUID(),
      userId: user.id,
      name,
      credentialId,
      publicKey: isoBase64URL.fromBuffer(publicKey),
      signatureCounter: counter,
      createdAt: context.clock.now().toISOString(),
    })
    .onConflictDoNothing()
    .returning();
  if (!passkey) {
    throw new ApiError('invalid_passkey', 'credential is already registered');
  }
  return passkey;
}

export async function deletePasskey({ database }: AppContext, user: User, passkeyId: string): Promise<void> {
  const { rowCount } = await database
    .delete(passkeys)
    .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, user.id)));
  if (rowCount === 0) {
    throw new ApiError('not_found', `User ${user.id} has no passkey ${passkeyId}`);
  }
}
