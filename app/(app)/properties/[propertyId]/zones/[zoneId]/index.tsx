import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { ZoneDetailScreen } from '@/src/components/zones/ZoneDetailScreen';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useZone } from '@/src/hooks/useZones';

export default function ZoneRoute(): ReactElement {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  const { property } = useCurrentProperty();
  const query = useZone(property.id, zoneId);
  return <RecordLoader query={query}>{(zone) => <ZoneDetailScreen zone={zone} />}</RecordLoader>;
}
