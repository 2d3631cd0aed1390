import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { UpdateUserRequest } from './schemas.ts';
import type { AppContext } from '../../context.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { scopes } from '../../database/schema/scopes.ts';
import type { User } from '../auth/authenticate.ts';
import { updateMembershipNames } from '../sync/user-memberships.ts';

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
