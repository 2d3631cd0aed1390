import { randomUUID } from 'node:crypto';

import { sessions, sessionTokens, users } from '../../src/database/schema/accounts.ts';
import { scopes } from '../../src/database/schema/scopes.ts';
import { generateToken, hashToken } from '../../src/modules/auth/tokens.ts';

/** Inserts a user with a support scope and a session token that does not expire during a test. */
export async function createUser({ database, clock }, overrides = {}) {
  const id = randomUUID();
  const createdAt = clock.now().toISOString();
  const user = {
    id,
    email: `${id}@emberproof.test`,
    displayName: 'Test User',
    locale: 'en',
    createdAt,
    ...overrides,
  };
  const sessionId = randomUUID();
  const sessionToken = generateToken();
  await database.insert(users).values(user);
  await database.insert(scopes).values({ id, kind: 'support' });
  await database.insert(sessions).values({ id: sessionId, userId: id, createdAt });
  await database
    .insert(sessionTokens)
    .values({ tokenHash: hashToken(sessionToken), sessionId, expiresAt: '2999-01-01T00:00:00.000Z' });
  return { ...user, sessionId, sessionToken, headers: { authorization: `Bearer ${sessionToken}` } };
}
