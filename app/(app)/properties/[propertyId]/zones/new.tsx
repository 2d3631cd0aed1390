import type { ReactElement } from 'react';

import { canCreateRecord } from '@/server/src/rules/permissions';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { ZoneForm } from '@/src/components/zones/ZoneForm';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useZones } from '@/src/hooks/useZones';

export default function NewZoneRoute(): ReactElement {
  const { property, actor } = useCurrentProperty();
  const query = useZones(property.id);
  return (
    <PermissionGate isAllowed={canCreateRecord(actor, 'zone')}>
      <RecordLoader query={query}>{(zones) => <ZoneForm zones={zones} />}</RecordLoader>
    </PermissionGate>
  );
}
