import { and, eq } from 'drizzle-orm';

import type { AppContext } from '../../context.ts';
import { memberships } from '../../database/schema/records.ts';
import { ApiError } from '../../errors.ts';
import type { User } from '../auth/authenticate.ts';
import { writeScope } from '../sync/write-scope.ts';

function createNotFoundError(membershipId: string): ApiError {
  return new ApiError('not_found', `membershipId ${membershipId} is not an open invitation of the caller`);
}

async function getInvitationScopeId(
  { database }: AppContext,
  user: User,
  membershipId: string,
): Promise<string> {
  const [membership] = await database
    .select({ scopeId: memberships.scopeId })
    .from(memberships)
    .where(and(eq(memberships.id, membershipId), eq(memberships.email, user.email)));
  if (!membership) {
    throw createNotFoundError(membershipId);
  }
  return membership.scopeId;
}

/** Idempotent, so a client can repeat a request whose response was lost. */
export async function acceptInvitation(context: AppContext, user: User, membershipId: string): Promise<void> {
  await writeScope(context, await getInvitationScopeId(context, user, membershipId), ({ state }) => {
    const membership = state.findRow('membership', membershipId);
    if (!membership || membership.endedAt !== null || state.getPropertyDeletedAt() !== null) {
      throw createNotFoundError(membershipId);
    }
    if (membership.acceptedAt === null) {
      state.saveRow('membership', {
        ...membership,
        userId: user.id,
        displayName: user.displayName,
        acceptedAt: state.now,
      });
    }
  });
}

/** Idempotent. An accepted membership ends only through a push, which applies the last-owner rule. */
export async function declineInvitation(
  context: AppContext,
  user: User,
  membershipId: string,
): Promise<void> {
  await writeScope(context, await getInvitationScopeId(context, user, membershipId), ({ state }) => {
    const membership = state.findRow('membership', membershipId);
    if (!membership || membership.acceptedAt !== null) {
      throw createNotFoundError(membershipId);
    }
    if (membership.endedAt === null) {
      state.saveRow('membership', { ...membership, endedAt: state.now });
    }
  });
}
