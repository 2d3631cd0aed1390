import { eq } from 'drizzle-orm';

import type { Row } from './rows.ts';
import type { ScopeState } from './scope-state.ts';
import { writeScope } from './write-scope.ts';
import type { AppContext } from '../../context.ts';
import { memberships } from '../../database/schema/records.ts';
import { ApiError } from '../../errors.ts';
import { isActiveMembership, isLastOwner } from '../../rules/memberships.ts';
import type { User } from '../auth/authenticate.ts';

/** Visits the user's invitations and active and ended memberships, in one transaction per property. */
async function forEachMembership(
  context: AppContext,
  user: User,
  visitMembership: (membership: Row<'membership'>, state: ScopeState) => void,
): Promise<void> {
  const rows = await context.database
    .selectDistinct({ scopeId: memberships.scopeId })
    .from(memberships)
    .where(eq(memberships.email, user.email));
  for (const { scopeId } of rows) {
    await writeScope(context, scopeId, ({ state }) => {
      for (const membership of state.listRows('membership').filter(({ email }) => email === user.email)) {
        visitMembership(membership, state);
      }
    });
  }
}

function rejectLastOwner(membership: Row<'membership'>, state: ScopeState): void {
  if (state.getPropertyDeletedAt() === null && isLastOwner(membership, state.listRows('membership'))) {
    throw new ApiError(
      'last_owner',
      `User ${membership.userId} is the last owner of property ${state.scope.id}`,
    );
  }
}

/**
 * Ends the user's memberships and invitations and removes their e-mail address. `displayName` stays, because
 * records name their author. Throws `last_owner`, before any change, if a property would have no owner.
 */
export async function endUserMemberships(context: AppContext, user: User): Promise<void> {
  await forEachMembership(context, user, rejectLastOwner);
  await forEachMembership(context, user, (membership, state) => {
    // The other owner may have left since the first pass.
    rejectLastOwner(membership, state);
    state.saveRow('membership', { ...membership, email: null, endedAt: membership.endedAt ?? state.now });
  });
}

/** Copies `user.displayName` to the user's active memberships. */
export async function updateMembershipNames(context: AppContext, user: User): Promise<void> {
  await forEachMembership(context, user, (membership, state) => {
    if (isActiveMembership(membership) && membership.displayName !== user.displayName) {
      state.saveRow('membership', { ...membership, displayName: user.displayName });
    }
  });
}
