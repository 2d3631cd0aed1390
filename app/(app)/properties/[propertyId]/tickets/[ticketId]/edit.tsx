import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { canEditRecord } from '@/server/src/rules/permissions';
import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { PermissionGate } from '@/src/components/form/PermissionGate';
import { TicketForm } from '@/src/components/tickets/TicketForm';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useTicket } from '@/src/hooks/useTickets';

export default function EditTicketRoute(): ReactElement {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const { property, actor } = useCurrentProperty();
  const query = useTicket(property.id, ticketId);
  return (
    <FormRecordLoader query={query}>
      {(ticket) => (
        <PermissionGate isAllowed={!ticket.isDerived && canEditRecord(actor, 'ticket', ticket)}>
          <TicketForm ticket={ticket} />
        </PermissionGate>
      )}
    </FormRecordLoader>
  );
}
