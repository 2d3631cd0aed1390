import type { ReactElement } from 'react';

import { canEditRecord } from '@/server/src/rules/permissions';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { PropertyForm } from '@/src/components/properties/PropertyForm';
import { useCurrentProperty, useUserProperty } from '@/src/hooks/useProperties';

export default function EditPropertyRoute(): ReactElement {
  const { property, actor } = useCurrentProperty();
  const query = useUserProperty(property.id);
  return (
    <PermissionGate isAllowed={canEditRecord(actor, 'property', property)}>
      <FormRecordLoader query={query}>{(snapshot) => <PropertyForm property={snapshot} />}</FormRecordLoader>
    </PermissionGate>
  );
}
