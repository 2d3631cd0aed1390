import { and, eq, isNull } from 'drizzle-orm';

import type { Role } from '@/server/src/rules/enums';
import { isActiveMembership } from '@/server/src/rules/memberships';
import { compareLabels } from '@/server/src/rules/sorting';

import type { QueryExecutor } from '../local-database';
import type { MembershipRow } from './memberships';
import { memberships, properties, type RowByEntity } from '../schema/records';

/** A property with the user's role and trade in it. */
export type UserProperty = RowByEntity['property'] & { role: Role; trade: MembershipRow['trade'] };

function addMembership(
  property: RowByEntity['property'],
  userId: string,
  userMemberships: MembershipRow[],
): UserProperty | null {
  const propertyMemberships = userMemberships.filter((membership) => membership.propertyId === property.id);
  // The server creates the owner's membership, so a property that has not synced yet has none.
  if (propertyMemberships.length === 0 && property.createdBy === userId) {
    return { ...property, role: 'owner', trade: null };
  }
  const membership = propertyMemberships.find(isActiveMembership);
  return membership ? { ...property, role: membership.role, trade: membership.trade } : null;
}

function listUserMemberships(executor: QueryExecutor, userId: string): Promise<MembershipRow[]> {
  return executor.select().from(memberships).where(eq(memberships.userId, userId));
}

export async function listUserProperties(executor: QueryExecutor, userId: string): Promise<UserProperty[]> {
  const rows = await executor.select().from(properties).where(isNull(properties.deletedAt));
  const userMemberships = await listUserMemberships(executor, userId);
  return rows
    .flatMap((property) => addMembership(property, userId, userMemberships) ?? [])
    .sort((first, second) => compareLabels(first.name, second.name));
}

export async function findUserProperty(
  executor: QueryExecutor,
  userId: string,
  propertyId: string,
): Promise<UserProperty | null> {
  const [property] = await executor
    .select()
    .from(properties)
    .where(and(eq(properties.id, propertyId), isNull(properties.deletedAt)));
  return property ? addMembership(property, userId, await listUserMemberships(executor, userId)) : null;
}
