import type { ReactElement } from 'react';

import { isManagerRole } from '@/server/src/rules/permissions';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { MemberForm } from '@/src/components/members/MemberForm';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function InviteMemberRoute(): ReactElement {
  const { actor } = useCurrentProperty();
  return (
    <PermissionGate isAllowed={isManagerRole(actor.role)}>
      <MemberForm />
    </PermissionGate>
  );
}
