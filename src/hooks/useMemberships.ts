import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listMemberships, type MembershipRow } from '@/src/database/repositories/memberships';
import { memberships } from '@/src/database/schema/records';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useCurrentUser } from './useSession';

/** Includes invitations and ended memberships. */
export function useMemberships(propertyId: string): UseQueryResult<MembershipRow[]> {
  return useDatabaseQuery({
    key: ['memberships', propertyId],
    tables: [memberships],
    read: (executor) => listMemberships(executor, propertyId),
  });
}

/** Returns a function that resolves a user id to the name of a current or former member. */
export function useMemberNames(propertyId: string): (userId: string) => string {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data } = useMemberships(propertyId);

  return (userId) => {
    if (userId === user.id) {
      return user.displayName;
    }
    if (data === undefined) {
      return '';
    }
    const membership = data.find((candidate) => candidate.userId === userId && candidate.displayName);
    // A support scope has no memberships.
    return membership?.displayName ?? t(data.length > 0 ? 'members.formerMember' : 'members.otherPerson');
  };
}

export function useMembership(
  propertyId: string,
  membershipId: string,
): UseQueryResult<MembershipRow | null> {
  return useDatabaseQuery({
    key: ['membership', propertyId, membershipId],
    tables: [memberships],
    read: async (executor) => {
      const rows = await listMemberships(executor, propertyId);
      return rows.find(({ id, endedAt }) => id === membershipId && endedAt === null) ?? null;
    },
  });
}
