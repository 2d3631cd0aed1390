import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { ReminderDetailScreen } from '@/src/components/reminders/ReminderDetailScreen';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useReminder } from '@/src/hooks/useReminders';

export default function ReminderRoute(): ReactElement {
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  const { property } = useCurrentProperty();
  const query = useReminder(property.id, reminderId);
  return (
    <RecordLoader query={query}>{(reminder) => <ReminderDetailScreen reminder={reminder} />}</RecordLoader>
  );
}
