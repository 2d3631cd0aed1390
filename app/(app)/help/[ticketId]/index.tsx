import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { TicketScreen } from '@/src/components/tickets/TicketScreen';
import { useScopeActor } from '@/src/hooks/useProperties';
import { useTicket } from '@/src/hooks/useTickets';

export default function SupportTicketRoute(): ReactElement {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const actor = useScopeActor();
  const query = useTicket(null, ticketId);
  return (
    <RecordLoader query={query}>{(ticket) => <TicketScreen ticket={ticket} actor={actor} />}</RecordLoader>
  );
}
