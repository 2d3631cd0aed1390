import { desc, eq } from 'drizzle-orm';

import type { QueryExecutor } from '../local-database';
import { memberships, type RowByEntity } from '../schema/records';

export type MembershipRow = RowByEntity['membership'];

/** Includes invitations and ended memberships, newest first. */
export function listMemberships(executor: QueryExecutor, propertyId: string): Promise<MembershipRow[]> {
  return executor
    .select()
    .from(memberships)
    .where(eq(memberships.propertyId, propertyId))
    .orderBy(desc(memberships.invitedAt));
}
