import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { TicketDetailsScreen } from '@/src/components/tickets/TicketDetailsScreen';
import { useTicket } from '@/src/hooks/useTickets';

export default function SupportTicketDetailsRoute(): ReactElement {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const query = useTicket(null, ticketId);
  return <RecordLoader query={query}>{(ticket) => <TicketDetailsScreen ticket={ticket} />}</RecordLoader>;
}
