import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canEditRecord } from '@/server/src/rules/permissions';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { ZoneForm } from '@/src/components/zones/ZoneForm';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useZone, useZones } from '@/src/hooks/useZones';

export default function EditZoneRoute(): ReactElement {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  const { property, actor } = useCurrentProperty();
  const zonesQuery = useZones(property.id);
  const query = useZone(property.id, zoneId);
  return (
    <FormRecordLoader query={query}>
      {(zone) => (
        <PermissionGate isAllowed={canEditRecord(actor, 'zone', zone)}>
          <RecordLoader query={zonesQuery}>{(zones) => <ZoneForm zone={zone} zones={zones} />}</RecordLoader>
        </PermissionGate>
      )}
    </FormRecordLoader>
  );
}
