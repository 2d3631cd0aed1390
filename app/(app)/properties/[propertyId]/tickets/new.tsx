import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canCreateRecord } from '@/server/src/rules/permissions';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { TicketForm } from '@/src/components/tickets/TicketForm';
import { ticketLinkSchema } from '@/src/domain/tickets';
import { useCurrentProperty } from '@/src/hooks/useProperties';

export default function NewTicketRoute(): ReactElement {
  const { data: link } = ticketLinkSchema.safeParse(useLocalSearchParams());
  const { actor } = useCurrentProperty();
  return (
    <PermissionGate isAllowed={canCreateRecord(actor, 'ticket')}>
      <TicketForm link={link} />
    </PermissionGate>
  );
}
