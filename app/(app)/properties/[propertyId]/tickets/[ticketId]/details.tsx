import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { TicketDetailsScreen } from '@/src/components/tickets/TicketDetailsScreen';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useTicket } from '@/src/hooks/useTickets';

export default function TicketDetailsRoute(): ReactElement {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const { property } = useCurrentProperty();
  const query = useTicket(property.id, ticketId);
  return <RecordLoader query={query}>{(ticket) => <TicketDetailsScreen ticket={ticket} />}</RecordLoader>;
}
