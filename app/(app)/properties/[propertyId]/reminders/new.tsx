import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canCreateRecord } from '@/server/src/rules/permissions';
import { zReminderPayload } from '@/src/api/generated/zod.gen';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { ReminderForm } from '@/src/components/reminders/ReminderForm';
import { useCurrentProperty } from '@/src/hooks/useProperties';

const targetParamsSchema = zReminderPayload.pick({ targetType: true, targetId: true });

export default function NewReminderRoute(): ReactElement {
  const { actor } = useCurrentProperty();
  const { data: initialTarget } = targetParamsSchema.safeParse(useLocalSearchParams());
  return (
    <PermissionGate isAllowed={canCreateRecord(actor, 'reminder')}>
      <ReminderForm initialTarget={initialTarget} />
    </PermissionGate>
  );
}
