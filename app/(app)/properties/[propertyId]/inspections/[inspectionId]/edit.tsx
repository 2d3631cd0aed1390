import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canEditRecord } from '@/server/src/rules/permissions';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { InspectionEditForm } from '@/src/components/inspections/InspectionEditForm';
import { useInspection } from '@/src/hooks/useInspections';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function EditInspectionRoute(): ReactElement {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>();
  const { property, actor } = useCurrentProperty();
  const query = useInspection(property.id, inspectionId);
  return (
    <FormRecordLoader query={query}>
      {(inspection) => (
        <PermissionGate isAllowed={canEditRecord(actor, 'inspection', inspection)}>
          <InspectionEditForm inspection={inspection} />
        </PermissionGate>
      )}
    </FormRecordLoader>
  );
}
