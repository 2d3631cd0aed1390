import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { MeasureDetailScreen } from '@/src/components/measures/MeasureDetailScreen';
import { useMeasure } from '@/src/hooks/useMeasures';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function MeasureRoute(): ReactElement {
  const { measureId } = useLocalSearchParams<{ measureId: string }>();
  const { property } = useCurrentProperty();
  const query = useMeasure(property.id, measureId);
  return <RecordLoader query={query}>{(measure) => <MeasureDetailScreen measure={measure} />}</RecordLoader>;
}
