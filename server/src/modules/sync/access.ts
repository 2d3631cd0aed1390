import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Row, Scope } from './rows.ts';
import type { Config } from '../../config.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { memberships, properties } from '../../database/schema/records.ts';
import { scopes } from '../../database/schema/scopes.ts';
import { ApiError } from '../../errors.ts';
import type { Role } from '../../rules/enums.ts';
import { isActiveMembership } from '../../rules/memberships.ts';
import { type Actor, isManagerRole } from '../../rules/permissions.ts';
import type { User } from '../auth/authenticate.ts';

export function isSupportUser(config: Config, user: User): boolean {
  return config.SUPPORT_EMAILS.includes(user.email);
}

/** Returns undefined for a non-member. A support scope's user and the support accounts are its managers. */
export function findScopeRole(
  config: Config,
  user: User,
  scope: Scope,
  scopeMemberships: Row<'membership'>[],
): Role | undefined {
  if (scope.kind === 'support') {
    return scope.id === user.id || isSupportUser(config, user) ? 'manager' : undefined;
  }
  return scopeMemberships.find(
    (membership) => membership.userId === user.id && isActiveMembership(membership),
  )?.role;
}

/** A deleted property stays readable for its owners, who can restore it. */
export function hasReadAccess(role: Role | undefined, propertyDeletedAt: string | null): boolean {
  return role === 'owner' || (role !== undefined && propertyDeletedAt === null);
}

export async function canReadScope(
  { config, database }: { config: Config; database: QueryExecutor },
  user: User,
  scopeId: string,
): Promise<boolean> {
  const [row] = await database
    .select({ scope: scopes, membership: memberships, propertyDeletedAt: properties.deletedAt })
    .from(scopes)
    .leftJoin(properties, eq(properties.id, scopes.id))
    .leftJoin(
      memberships,
      and(eq(memberships.scopeId, scopes.id), eq(memberships.userId, user.id), isNull(memberships.endedAt)),
    )
    .where(eq(scopes.id, scopeId));
  if (!row) {
    return false;
  }
  const role = findScopeRole(config, user, row.scope, row.membership ? [row.membership] : []);
  return hasReadAccess(role, row.propertyDeletedAt);
}

/** Throws `not_a_member` unless the user has an active membership in a property that is not deleted. */
export async function requirePropertyMember(
  executor: QueryExecutor,
  propertyId: string,
  userId: string,
): Promise<Actor> {
  const [membership] = await executor
    .select({ role: memberships.role })
    .from(memberships)
    .innerJoin(properties, eq(properties.id, memberships.propertyId))
    .where(
      and(
        eq(memberships.propertyId, propertyId),
        eq(memberships.userId, userId),
        isNotNull(memberships.acceptedAt),
        isNull(memberships.endedAt),
        isNull(properties.deletedAt),
      ),
    );
  if (!membership) {
    throw new ApiError('not_a_member', `User ${userId} is not a member of property ${propertyId}`);
  }
  return { userId, role: membership.role };
}

export async function requirePropertyManager(
  executor: QueryExecutor,
  propertyId: string,
  userId: string,
): Promise<void> {
  const { role } = await requirePropertyMember(executor, propertyId, userId);
  if (!isManagerRole(role)) {
    throw new ApiError('forbidden', `User ${userId} has role ${role}, expected owner or manager`);
  }
}
