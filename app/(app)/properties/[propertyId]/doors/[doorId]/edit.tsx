import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canEditRecord } from '@/server/src/rules/permissions';
import { DoorForm } from '@/src/components/doors/DoorForm';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { useDoor } from '@/src/hooks/useDoors';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function EditDoorRoute(): ReactElement {
  const { doorId } = useLocalSearchParams<{ doorId: string }>();
  const { property, actor } = useCurrentProperty();
  const query = useDoor(property.id, doorId);
  return (
    <FormRecordLoader query={query}>
      {(door) => (
        <PermissionGate isAllowed={canEditRecord(actor, 'door', door)}>
          <DoorForm door={door} />
        </PermissionGate>
      )}
    </FormRecordLoader>
  );
}
