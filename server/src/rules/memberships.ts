import type { Role } from './enums.ts';
import { type Actor, isManagerRole } from './permissions.ts';

export type MembershipState = {
  id: string;
  userId: string | null;
  role: Role;
  acceptedAt: string | null;
  endedAt: string | null;
};

export function isActiveMembership({ acceptedAt, endedAt }: MembershipState): boolean {
  return acceptedAt !== null && endedAt === null;
}

/** Whether `actor` may grant or revoke `role`. A role change requires this for the old and the new role. */
export function canAssignRole(actor: Actor, role: Role): boolean {
  return role === 'owner' ? actor.role === 'owner' : isManagerRole(actor.role);
}

export function canEndMembership(actor: Actor, membership: MembershipState): boolean {
  return membership.userId === actor.userId || canAssignRole(actor, membership.role);
}

/** An owner who has not accepted the invitation does not count. */
export function isLastOwner(membership: MembershipState, memberships: readonly MembershipState[]): boolean {
  const owners = memberships.filter((other) => other.role === 'owner' && isActiveMembership(other));
  return owners.length === 1 && owners[0]?.id === membership.id;
}
