import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormRecordLoader } from '@/src/components/form/FormRecordLoader';
import { SupportTicketForm } from '@/src/components/help/SupportTicketForm';
import { useTicket } from '@/src/hooks/useTickets';

export default function EditSupportTicketRoute(): ReactElement {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const query = useTicket(null, ticketId);
  return (
    <FormRecordLoader query={query}>{(ticket) => <SupportTicketForm ticket={ticket} />}</FormRecordLoader>
  );
}
