import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isManagerRole } from '@/server/src/rules/permissions';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { ImportScreen } from '@/src/components/imports/ImportScreen';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function ImportRoute(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const { actor } = useCurrentProperty();
  return (
    <PermissionGate isAllowed={isManagerRole(actor.role)}>
      <ImportScreen initialKind={kind === 'lockingPlan' ? kind : 'doors'} />
    </PermissionGate>
  );
}
