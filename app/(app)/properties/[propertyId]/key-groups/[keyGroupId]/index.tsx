import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { KeyGroupDetailScreen } from '@/src/components/key-groups/KeyGroupDetailScreen';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { useKeyGroup } from '@/src/hooks/useKeyGroups';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function KeyGroupRoute(): ReactElement {
  const { keyGroupId } = useLocalSearchParams<{ keyGroupId: string }>();
  const { property } = useCurrentProperty();
  const query = useKeyGroup(property.id, keyGroupId);
  return (
    <RecordLoader query={query}>{(keyGroup) => <KeyGroupDetailScreen keyGroup={keyGroup} />}</RecordLoader>
  );
}
