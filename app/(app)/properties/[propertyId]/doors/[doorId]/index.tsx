import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DoorDetailScreen } from '@/src/components/doors/DoorDetailScreen';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { useDoor } from '@/src/hooks/useDoors';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function DoorRoute(): ReactElement {
  const { doorId } = useLocalSearchParams<{ doorId: string }>();
  const { property } = useCurrentProperty();
  const query = useDoor(property.id, doorId);
  return <RecordLoader query={query}>{(door) => <DoorDetailScreen door={door} />}</RecordLoader>;
}
