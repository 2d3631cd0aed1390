import { isLastOwner } from '../../../../rules/memberships.ts';
import type { EntityRules } from '../entity-rules.ts';

export const membershipRules: EntityRules<'membership'> = {
  immutableFields: ['email'],
  getDefaults: () => ({ trade: null }),

  buildRow: (fields, { state, user }) => ({
    ...fields,
    userId: null,
    displayName: null,
    invitedBy: user.id,
    invitedAt: state.now,
    acceptedAt: null,
    endedAt: null,
  }),

  // A delete ends the membership. The row is never purged, so old records keep their author's name.
  deriveRow: ({ row }) => ({ ...row, endedAt: row.endedAt ?? row.deletedAt, deletedAt: null }),

  validateChange({ row, previousRow }, { state }) {
    const memberships = state.listRows('membership');
    if (!previousRow) {
      const isMember = memberships.some((other) => other.email === row.email && other.endedAt === null);
      return isMember ? 'already_member' : null;
    }
    const remainsOwner = row.role === 'owner' && row.endedAt === null;
    return !remainsOwner && isLastOwner(previousRow, memberships) ? 'last_owner' : null;
  },
};
