import { and, eq, lte, notExists } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import {
  passkeyChallenges,
  refreshTokens,
  sessions,
  sessionTokens,
  signInCodes,
} from '../../database/schema/accounts.ts';

/** Deletes expired sign-in codes, passkey challenges and tokens, and the sessions left without a token. */
export async function deleteExpiredCredentials({ database, clock }: AppContext): Promise<void> {
  const now = clock.now().toISOString();
  await database
    .delete(signInCodes)
    .where(and(lte(signInCodes.expiresAt, now), lte(signInCodes.windowEndsAt, now)));
  await database.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, now));
  await database.delete(sessionTokens).where(lte(sessionTokens.expiresAt, now));
  await database.delete(refreshTokens).where(lte(refreshTokens.expiresAt, now));
  await database
    .delete(sessions)
    .where(
      and(
        notExists(database.select().from(sessionTokens).where(eq(sessionTokens.sessionId, sessions.id))),
        notExists(database.select().from(refreshTokens).where(eq(refreshTokens.sessionId, sessions.id))),
      ),
    );
}
