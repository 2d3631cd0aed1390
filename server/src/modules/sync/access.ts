import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { QueryExecutor } from '../../database/connection.ts';
import { memberships, properties } from '../../database/schema/records.ts';
import { ApiError } from '../../errors.ts';
import type { Actor } from '../../rules/permissions.ts';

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
