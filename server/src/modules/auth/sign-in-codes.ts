import { createHmac, randomInt } from 'node:crypto';

import dayjs from 'dayjs';
import { and, eq, lt, lte, sql } from 'drizzle-orm';

import type { CodeRequest, SignInResponse, VerifyCodeRequest } from './schemas.ts';
import { createSession } from './sessions.ts';
import type { Config } from '../../config.ts';
import type { AppContext } from '../../context.ts';
import { signInCodes } from '../../database/schema/accounts.ts';
import { ApiError } from '../../errors.ts';
import { buildSignInCodeMail } from '../../mail/mail-builders.ts';
import { createAccount, findUserByEmail } from '../users/service.ts';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

// Limits per address. They apply across codes and processes, and a successful sign-in resets them.
const WINDOW_MINUTES = 60;
const MAX_REQUESTS_PER_WINDOW = 10;
const MAX_ATTEMPTS_PER_WINDOW = 15;

type SignInCode = typeof signInCodes.$inferSelect;

function computeKeyedHash({ AUTH_SECRET }: Config, value: string): string {
  return createHmac('sha256', AUTH_SECRET).update(value).digest('base64url');
}

function hashCode(config: Config, email: string, code: string): string {
  return computeKeyedHash(config, `${email} ${code.replace(/\s/g, '')}`);
}

function createWindowLimitError(): ApiError {
  return new ApiError(
    'too_many_attempts',
    `email has reached its sign-in limit for ${WINDOW_MINUTES} minutes`,
  );
}

/** Replaces the previous code of the address. */
async function storeCode(
  { database, clock }: AppContext,
  code: Pick<SignInCode, 'emailHash' | 'codeHash' | 'locale'>,
): Promise<void> {
  const now = dayjs(clock.now());
  await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, code.emailHash), lte(signInCodes.windowEndsAt, now.toISOString())));

  const codeFields = {
    ...code,
    attemptCount: 0,
    expiresAt: now.add(CODE_LIFETIME_MINUTES, 'minute').toISOString(),
  };
  const { rowCount } = await database
    .insert(signInCodes)
    .values({
      ...codeFields,
      windowEndsAt: now.add(WINDOW_MINUTES, 'minute').toISOString(),
      windowRequestCount: 1,
      windowAttemptCount: 0,
    })
    .onConflictDoUpdate({
      target: signInCodes.emailHash,
      set: { ...codeFields, windowRequestCount: sql`${signInCodes.windowRequestCount} + 1` },
      setWhere: and(
        lt(signInCodes.windowRequestCount, MAX_REQUESTS_PER_WINDOW),
        lt(signInCodes.windowAttemptCount, MAX_ATTEMPTS_PER_WINDOW),
      ),
    });
  if (rowCount === 0) {
    throw createWindowLimitError();
  }
}

export async function requestSignInCode(context: AppContext, request: CodeRequest): Promise<void> {
  const { config, database, mailer } = context;
  const { email } = request;
  const locale = request.locale ?? (await findUserByEmail(database, email))?.locale ?? 'en';
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const emailHash = computeKeyedHash(config, email);
  await storeCode(context, { emailHash, codeHash: hashCode(config, email, code), locale });

  try {
    await mailer.sendMail(
      buildSignInCodeMail({ to: email, locale, code, lifetimeMinutes: CODE_LIFETIME_MINUTES }),
    );
  } catch (error) {
    // Retries during an SMTP outage must not exhaust MAX_REQUESTS_PER_WINDOW.
    await database
      .update(signInCodes)
      .set({ windowRequestCount: sql`${signInCodes.windowRequestCount} - 1` })
      .where(eq(signInCodes.emailHash, emailHash));
    throw error;
  }
}

function assertAttemptAllowed({ attemptCount, windowAttemptCount }: SignInCode): void {
  if (windowAttemptCount >= MAX_ATTEMPTS_PER_WINDOW) {
    throw createWindowLimitError();
  }
  if (attemptCount >= MAX_ATTEMPTS_PER_CODE) {
    throw new ApiError('invalid_code', `code is locked after ${MAX_ATTEMPTS_PER_CODE} failed attempts`);
  }
}

/** Consumes the code and starts a session. The first sign-in of an address creates its account. */
export async function verifySignInCode(
  { config, database, clock }: AppContext,
  { email, code }: VerifyCodeRequest,
): Promise<SignInResponse> {
  const now = clock.now();
  const matchesEmail = eq(signInCodes.emailHash, computeKeyedHash(config, email));

  // A mismatch returns null instead of throwing, so that the attempt counters are committed.
  const response = await database.transaction(async (transaction) => {
    const [storedCode] = await transaction.select().from(signInCodes).where(matchesEmail).for('update');
    if (!storedCode || storedCode.expiresAt <= now.toISOString()) {
      return null;
    }
    assertAttemptAllowed(storedCode);
    if (storedCode.codeHash !== hashCode(config, email, code)) {
      await transaction
        .update(signInCodes)
        .set({
          attemptCount: storedCode.attemptCount + 1,
          windowAttemptCount: storedCode.windowAttemptCount + 1,
        })
        .where(matchesEmail);
      return null;
    }
    await transaction.delete(signInCodes).where(matchesEmail);
    const user =
      (await findUserByEmail(transaction, email)) ??
      (await createAccount(transaction, { email, locale: storedCode.locale, createdAt: now.toISOString() }));
    return createSession(transaction, user, now);
  });

  if (!response) {
    throw new ApiError('invalid_code', 'code is wrong or expired');
  }
  return response;
}
