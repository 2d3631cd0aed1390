import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ComponentDetailScreen } from '@/src/components/building-components/ComponentDetailScreen';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { useComponent } from '@/src/hooks/useComponents';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function ComponentRoute(): ReactElement {
  const { componentId } = useLocalSearchParams<{ componentId: string }>();
  const { property } = useCurrentProperty();
  const query = useComponent(property.id, componentId);
  return (
    <RecordLoader query={query}>
      {(component) => <ComponentDetailScreen component={component} />}
    </RecordLoader>
  );
}
