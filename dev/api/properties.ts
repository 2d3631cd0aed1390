import { randomUUID } from 'node:crypto';

import type { MembershipPayload, Property } from '@/src/api/generated/types.gen';

import { createRecord, type ServerRecord } from './records';
import type { ApiUser } from './users';

export function createProperty(owner: ApiUser, fields: Partial<Property> = {}): Promise<ServerRecord> {
  const id = fields.id ?? randomUUID();
  return createRecord(owner, id, 'property', { id, name: 'Block A', ...fields });
}

/** Invites `member` and accepts the invitation. */
export async function addMember(
  inviter: ApiUser,
  propertyId: string,
  member: ApiUser,
  fields: Partial<MembershipPayload>,
): Promise<void> {
  const membership = await createRecord(inviter, propertyId, 'membership', {
    email: member.email,
    ...fields,
  });
  await member.client.post(`/invitations/${membership.id}/accept`, {});
}
