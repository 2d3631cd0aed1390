import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { InspectionDetailScreen } from '@/src/components/inspections/InspectionDetailScreen';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { useInspection } from '@/src/hooks/useInspections';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function InspectionRoute(): ReactElement {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>();
  const { property } = useCurrentProperty();
  const query = useInspection(property.id, inspectionId);
  return (
    <RecordLoader query={query}>
      {(inspection) => <InspectionDetailScreen inspection={inspection} />}
    </RecordLoader>
  );
}
