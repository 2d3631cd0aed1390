import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canCreateRecord } from '@/server/src/rules/permissions';
import { DoorForm } from '@/src/components/doors/DoorForm';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function NewDoorRoute(): ReactElement {
  const { zoneId = '', compartmentAId = null } = useLocalSearchParams<{
    zoneId?: string;
    compartmentAId?: string;
  }>();
  const { actor } = useCurrentProperty();
  return (
    <PermissionGate isAllowed={canCreateRecord(actor, 'door')}>
      <DoorForm initialValues={{ zoneId, compartmentAId }} />
    </PermissionGate>
  );
}
