import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canEditRecord } from '@/server/src/rules/permissions';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { KeyGroupForm } from '@/src/components/key-groups/KeyGroupForm';
import { useKeyGroup, useKeyGroups } from '@/src/hooks/useKeyGroups';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function EditKeyGroupRoute(): ReactElement {
  const { keyGroupId } = useLocalSearchParams<{ keyGroupId: string }>();
  const { property, actor } = useCurrentProperty();
  const { data: keyGroups = [] } = useKeyGroups(property.id);
  const query = useKeyGroup(property.id, keyGroupId);
  return (
    <FormRecordLoader query={query}>
      {(keyGroup) => (
        <PermissionGate isAllowed={canEditRecord(actor, 'keyGroup', keyGroup)}>
          <KeyGroupForm keyGroup={keyGroup} keyGroups={keyGroups} />
        </PermissionGate>
      )}
    </FormRecordLoader>
  );
}
