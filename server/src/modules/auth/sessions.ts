import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { and, eq, gt } from 'drizzle-orm';

import type { User } from './authenticate.ts';
import type { SignInResponse, TokenPair } from './schemas.ts';
import { generateToken, hashToken } from './tokens.ts';
import type { AppContext } from '../../context.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { refreshTokens, sessions, sessionTokens } from '../../database/schema/accounts.ts';
import { ApiError } from '../../errors.ts';

const SESSION_TOKEN_LIFETIME_MINUTES = 60;
const REFRESH_TOKEN_LIFETIME_DAYS = 90;

async function issueTokens(
  transaction: QueryExecutor,
  { sessionId, parentTokenHash, now }: { sessionId: string; parentTokenHash: string | null; now: Date },
): Promise<TokenPair> {
  const sessionToken = generateToken();
  const refreshToken = generateToken();
  await transaction.insert(sessionTokens).values({
    tokenHash: hashToken(sessionToken),
    sessionId,
    expiresAt: dayjs(now).add(SESSION_TOKEN_LIFETIME_MINUTES, 'minute').toISOString(),
  });
  await transaction.insert(refreshTokens).values({
    tokenHash: hashToken(refreshToken),
    sessionId,
    parentTokenHash,
    expiresAt: dayjs(now).add(REFRESH_TOKEN_LIFETIME_DAYS, 'day').toISOString(),
  });
  return { sessionToken, refreshToken };
}

export async function createSession(
  transaction: QueryExecutor,
  user: User,
  now: Date,
): Promise<SignInResponse> {
  const sessionId = randomUUID();
  await transaction.insert(sessions).values({ id: sessionId, userId: user.id, createdAt: now.toISOString() });
  const tokens = await issueTokens(transaction, { sessionId, parentTokenHash: null, now });
  return { ...tokens, user };
}

export async function endSession({ database, events }: AppContext, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
  events.emit('sessionEnded', { sessionId });
}

/**
 * Accepts the session's last used refresh token and each of its successors, so a client that lost
 * a response can repeat the request. Any other token of the session was superseded, and ends it.
 */
export async function refreshSession(context: AppContext, refreshToken: string): Promise<TokenPair> {
  const tokenHash = hashToken(refreshToken);
  const now = context.clock.now();

  const { sessionId, tokens } = await context.database.transaction(async (transaction) => {
    const [token] = await transaction
      .select({
        sessionId: sessions.id,
        parentTokenHash: refreshTokens.parentTokenHash,
        lastUsedTokenHash: sessions.lastUsedRefreshTokenHash,
      })
      .from(refreshTokens)
      .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
      .where(and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, now.toISOString())))
      .for('update', { of: sessions });
    if (!token) {
      throw new ApiError('invalid_refresh_token', 'refreshToken is unknown or expired');
    }
    const { sessionId, parentTokenHash, lastUsedTokenHash } = token;
    if (lastUsedTokenHash !== tokenHash && lastUsedTokenHash !== parentTokenHash) {
      return { sessionId, tokens: null };
    }
    await transaction
      .update(sessions)
      .set({ lastUsedRefreshTokenHash: tokenHash })
      .where(eq(sessions.id, sessionId));
    return {
      sessionId,
      tokens: await issueTokens(transaction, { sessionId, parentTokenHash: tokenHash, now }),
    };
  });

  if (!tokens) {
    await endSession(context, sessionId);
    throw new ApiError('invalid_refresh_token', 'refreshToken was superseded, so its session has ended');
  }
  return tokens;
}
