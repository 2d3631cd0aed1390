import { desc, eq } from 'drizzle-orm';

import type { Invitation } from '@/src/api/generated/types.gen';

import { replaceRows } from '../bulk-statements';
import type { QueryExecutor } from '../local-database';
import { invitations } from '../schema/sync-state';

export function listInvitations(executor: QueryExecutor): Promise<Invitation[]> {
  return executor.select().from(invitations).orderBy(desc(invitations.invitedAt));
}

export async function replaceInvitations(transaction: QueryExecutor, rows: Invitation[]): Promise<void> {
  await transaction.delete(invitations);
  await replaceRows(transaction, invitations, rows);
}

export async function deleteInvitation(executor: QueryExecutor, membershipId: string): Promise<void> {
  await executor.delete(invitations).where(eq(invitations.membershipId, membershipId));
}
