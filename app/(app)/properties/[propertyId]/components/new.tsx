import type { ReactElement } from 'react';

import { canCreateRecord } from '@/server/src/rules/permissions';
import { ComponentForm } from '@/src/components/building-components/ComponentForm';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function NewComponentRoute(): ReactElement {
  const { actor } = useCurrentProperty();
  return (
    <PermissionGate isAllowed={canCreateRecord(actor, 'component')}>
      <ComponentForm />
    </PermissionGate>
  );
}
