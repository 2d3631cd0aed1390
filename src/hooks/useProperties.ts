import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Actor } from '@/server/src/rules/permissions';
import type { Invitation } from '@/src/api/generated/types.gen';
import { listInvitations } from '@/src/database/repositories/invitations';
import {
  findUserProperty,
  listUserProperties,
  type UserProperty,
} from '@/src/database/repositories/properties';
import { memberships, properties } from '@/src/database/schema/records';
import { invitations } from '@/src/database/schema/sync-state';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useRequiredContext } from './useRequiredContext';
import { useCurrentUser } from './useSession';

type CurrentProperty = {
  property: UserProperty;
  /** The signed-in user, for the permission rules. */
  actor: Actor;
  /** False once the property is deleted or the membership has ended; `property` is then its last known state. */
  isAvailable: boolean;
};

export const CurrentPropertyContext = createContext<CurrentProperty | null>(null);

export function useCurrentProperty(): CurrentProperty {
  return useRequiredContext(CurrentPropertyContext, 'PropertyProvider');
}

/** Outside a property, records are in a support scope, whose members the server treats as managers. */
export function useScopeActor(): Actor {
  const { id: userId } = useCurrentUser();
  return use(CurrentPropertyContext)?.actor ?? { userId, role: 'manager' };
}

export function useUserProperty(propertyId: string): UseQueryResult<UserProperty | null> {
  const user = useCurrentUser();
  return useDatabaseQuery({
    key: ['property', user.id, propertyId],
    tables: [properties, memberships],
    read: (executor) => findUserProperty(executor, user.id, propertyId),
  });
}

export function usePropertyList(): UseQueryResult<{ properties: UserProperty[]; invitations: Invitation[] }> {
  const user = useCurrentUser();
  return useDatabaseQuery({
    key: ['propertyList', user.id],
    tables: [properties, memberships, invitations],
    read: async (executor) => ({
      properties: await listUserProperties(executor, user.id),
      invitations: await listInvitations(executor),
    }),
  });
}
