import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import dayjs from 'dayjs';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';

import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import { passkeyChallenges } from '../../database/schema/accounts.ts';
import { ApiError } from '../../errors.ts';

// The steps that WebAuthn's registration and authentication ceremonies share.

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;

type Expectations = { expectedChallenge: string; expectedOrigin: string[]; expectedRPID: string };

export function getRelyingPartyId({ PUBLIC_URL }: Config): string {
  return new URL(PUBLIC_URL).hostname;
}

function getAndroidOrigin(fingerprint: string): string {
  return `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;
}

function getAllowedOrigins({ PUBLIC_URL, CORS_ORIGINS, ANDROID_CERTIFICATE_FINGERPRINTS }: Config): string[] {
  return [
    new URL(PUBLIC_URL).origin,
    ...CORS_ORIGINS,
    ...ANDROID_CERTIFICATE_FINGERPRINTS.map(getAndroidOrigin),
  ];
}

/** Converts the plain errors that @simplewebauthn/server throws to `invalid_passkey`. */
export async function runVerification<Result>(verify: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await verify();
  } catch (error) {
    throw new ApiError('invalid_passkey', `credential failed verification: ${String(error)}`, {
      cause: error,
    });
  }
}

/** `userId` is null for a sign-in. */
export async function storeChallenge(
  { database, clock }: AppContext,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = dayjs(clock.now()).add(CHALLENGE_LIFETIME_MS, 'millisecond').toISOString();
  await database.insert(passkeyChallenges).values({ challenge, userId, expiresAt });
}

/** Deletes the challenge that `clientDataJson` names, and returns the values that the credential must match. */
export async function consumeChallenge(
  { config, database, clock }: AppContext,
  clientDataJson: string,
  userId: string | null,
): Promise<Expectations> {
  const challenge = await runVerification(() =>
    z.base64url().parse(decodeClientDataJSON(clientDataJson).challenge),
  );
  const [storedChallenge] = await database
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        gt(passkeyChallenges.expiresAt, clock.now().toISOString()),
      ),
    )
    .returning();
  if (!storedChallenge || storedChallenge.userId !== userId) {
    throw new ApiError('invalid_passkey', 'challenge is unknown, used or expired');
  }
  return {
    expectedChallenge: challenge,
    expectedOrigin: getAllowedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
  };
}
