import { and, eq, gt } from 'drizzle-orm';

import { hashToken } from './tokens.ts';
import type { AppContext } from '../../context.ts';
import { sessions, sessionTokens, users } from '../../database/schema/accounts.ts';
import { ApiError } from '../../errors.ts';

export type User = typeof users.$inferSelect;

export type Session = { id: string; user: User };

export async function authenticateToken(
  { database, clock }: AppContext,
  sessionToken: string,
): Promise<Session> {
  const [session] = await database
    .select({ id: sessions.id, user: users })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessionTokens.tokenHash, hashToken(sessionToken)),
        gt(sessionTokens.expiresAt, clock.now().toISOString()),
      ),
    );
  if (!session) {
    throw new ApiError('unauthenticated', 'The session token is missing, invalid or expired');
  }
  return session;
}

/** Returns the current state of the session's user. A socket outlives the token of its handshake. */
export async function requireSessionUser({ database }: AppContext, sessionId: string): Promise<User> {
  const [session] = await database
    .select({ user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sessionId));
  if (!session) {
    throw new ApiError('unauthenticated', `Session ${sessionId} has ended`);
  }
  return session.user;
}
