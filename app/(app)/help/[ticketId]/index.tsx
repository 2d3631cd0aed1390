import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { TicketScreen } from '@/src/components/tickets/TicketScreen';
import { useCurrentUser } from '@/src/hooks/useSession';
import { useTicket } from '@/src/hooks/useTickets';

export default function SupportTicketRoute(): ReactElement {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  // The server treats a support scope's user and the support experts as its managers.
  const actor = { userId: useCurrentUser().id, role: 'manager' } as const;
  const query = useTicket(null, ticketId);
  return (
    <RecordLoader query={query}>{(ticket) => <TicketScreen ticket={ticket} actor={actor} />}</RecordLoader>
  );
}
