import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canAssignRole } from '@/server/src/rules/memberships';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { MemberForm } from '@/src/components/members/MemberForm';
import { useMembership } from '@/src/hooks/useMemberships';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function EditMemberRoute(): ReactElement {
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const { property, actor } = useCurrentProperty();
  const query = useMembership(property.id, membershipId);
  return (
    <FormRecordLoader query={query}>
      {(membership) => (
        <PermissionGate isAllowed={canAssignRole(actor, membership.role)}>
          <MemberForm membership={membership} />
        </PermissionGate>
      )}
    </FormRecordLoader>
  );
}
