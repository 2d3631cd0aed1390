import type { ReactElement } from 'react';

import { canCreateRecord } from '@/server/src/rules/permissions';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { KeyGroupForm } from '@/src/components/key-groups/KeyGroupForm';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { useKeyGroups } from '@/src/hooks/useKeyGroups';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function NewKeyGroupRoute(): ReactElement {
  const { property, actor } = useCurrentProperty();
  const query = useKeyGroups(property.id);
  return (
    <PermissionGate isAllowed={canCreateRecord(actor, 'keyGroup')}>
      <RecordLoader query={query}>{(keyGroups) => <KeyGroupForm keyGroups={keyGroups} />}</RecordLoader>
    </PermissionGate>
  );
}
