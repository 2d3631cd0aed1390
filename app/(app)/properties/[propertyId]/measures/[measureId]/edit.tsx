import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canEditRecord } from '@/server/src/rules/permissions';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { MeasureEditor } from '@/src/components/measures/MeasureEditor';
import { useMeasure } from '@/src/hooks/useMeasures';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function EditMeasureRoute(): ReactElement {
  const { measureId } = useLocalSearchParams<{ measureId: string }>();
  const { property, actor } = useCurrentProperty();
  const query = useMeasure(property.id, measureId);
  return (
    <FormRecordLoader query={query}>
      {(measure) => (
        <PermissionGate isAllowed={canEditRecord(actor, 'measure', measure)}>
          <MeasureEditor measure={measure} />
        </PermissionGate>
      )}
    </FormRecordLoader>
  );
}
