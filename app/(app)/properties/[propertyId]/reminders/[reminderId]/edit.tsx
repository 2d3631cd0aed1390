import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canEditRecord } from '@/server/src/rules/permissions';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { ReminderForm } from '@/src/components/reminders/ReminderForm';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useReminder } from '@/src/hooks/useReminders';

export default function EditReminderRoute(): ReactElement {
  const { reminderId } = useLocalSearchParams<{ reminderId: string }>();
  const { property, actor } = useCurrentProperty();
  const query = useReminder(property.id, reminderId);
  return (
    <FormRecordLoader query={query}>
      {(reminder) => (
        <PermissionGate isAllowed={canEditRecord(actor, 'reminder', reminder)}>
          <ReminderForm reminder={reminder} />
        </PermissionGate>
      )}
    </FormRecordLoader>
  );
}
