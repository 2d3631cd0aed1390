import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { UpdateUserRequest } from './schemas.ts';
import type { AppContext } from '../../context.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { sessions, users } from '../../database/schema/accounts.ts';
import { scopes } from '../../database/schema/scopes.ts';
import { deleteQueuedMails } from '../../jobs/mail-queue.ts';
import type { User } from '../auth/authenticate.ts';
import { deleteScope } from '../sync/delete-scope.ts';
import { endUserMemberships, updateMembershipNames } from '../sync/user-memberships.ts';

export async function findUserByEmail(executor: QueryExecutor, email: string): Promise<User | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

/** Inserts the user and the user's support scope. */
export async function createAccount(
  transaction: QueryExecutor,
  fields: Pick<User, 'email' | 'locale' | 'createdAt'>,
): Promise<User> {
  const user = { ...fields, id: randomUUID(), displayName: '' };
  await transaction.insert(users).values(user);
  await transaction.insert(scopes).values({ id: user.id, kind: 'support' });
  return user;
}

export async function updateUser(context: AppContext, user: User, changes: UpdateUserRequest): Promise<User> {
  const updatedUser = { ...user, ...changes };
  if (Object.keys(changes).length > 0) {
    await context.database.update(users).set(changes).where(eq(users.id, user.id));
  }
  if (changes.displayName !== undefined) {
    await updateMembershipNames(context, updatedUser);
  }
  return updatedUser;
}

/**
 * Deletes the account with its sessions, passkeys and support tickets. Its records in properties stay.
 * The sessions go last, so that the client can repeat a request that failed midway.
 */
export async function deleteAccount(context: AppContext, user: User): Promise<void> {
  const { database, events } = context;
  await endUserMemberships(context, user);
  await deleteScope(context, user.id);
  await deleteQueuedMails(database, user.email);

  const userSessions = await database.select().from(sessions).where(eq(sessions.userId, user.id));
  await database.delete(users).where(eq(users.id, user.id));
  for (const session of userSessions) {
    events.emit('sessionEnded', { sessionId: session.id });
  }
}
