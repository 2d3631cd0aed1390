import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canEditRecord } from '@/server/src/rules/permissions';
import { ComponentForm } from '@/src/components/building-components/ComponentForm';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { useComponent } from '@/src/hooks/useComponents';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function EditComponentRoute(): ReactElement {
  const { componentId } = useLocalSearchParams<{ componentId: string }>();
  const { property, actor } = useCurrentProperty();
  const query = useComponent(property.id, componentId);
  return (
    <FormRecordLoader query={query}>
      {(component) => (
        <PermissionGate isAllowed={canEditRecord(actor, 'component', component)}>
          <ComponentForm component={component} />
        </PermissionGate>
      )}
    </FormRecordLoader>
  );
}
