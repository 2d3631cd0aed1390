import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CallButton } from '@/src/components/calls/CallButton';
import { RecordLoader } from '@/src/components/layout/RecordLoader';
import { TicketScreen } from '@/src/components/tickets/TicketScreen';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useTicket } from '@/src/hooks/useTickets';

export default function TicketRoute(): ReactElement {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const { property, actor } = useCurrentProperty();
  const query = useTicket(property.id, ticketId);
  return (
    <RecordLoader query={query}>
      {(ticket) => <TicketScreen ticket={ticket} actor={actor} headerAction={<CallButton />} />}
    </RecordLoader>
  );
}
