import type { ReactElement } from 'react';

import { canCreateRecord } from '@/server/src/rules/permissions';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { MeasureEditor } from '@/src/components/measures/MeasureEditor';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function NewMeasureRoute(): ReactElement {
  const { actor } = useCurrentProperty();
  return (
    <PermissionGate isAllowed={canCreateRecord(actor, 'measure')}>
      <MeasureEditor />
    </PermissionGate>
  );
}
