import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnresolved } from '@/server/src/rules/tickets';
import type { TicketView } from '@/src/database/repositories/tickets';

import { TicketCard } from './TicketCard';
import { RecordList } from '../layout/RecordList';
import { QueryContent } from '../ui/QueryContent';
import { SectionHeader } from '../ui/SectionHeader';

type Props = {
  query: UseQueryResult<TicketView[]>;
  emptyState: ReactElement;
  onLoadMore: (loadedRowCount: number) => void;
};

export function TicketList({ query, emptyState, onLoadMore }: Props): ReactElement {
  const { t } = useTranslation();

  function renderTicket(ticket: TicketView, previousTicket: TicketView | undefined): ReactElement {
    const startsSection = !previousTicket || isUnresolved(previousTicket) !== isUnresolved(ticket);
    return (
      <>
        {startsSection && (
          <SectionHeader title={t(isUnresolved(ticket) ? 'tickets.unresolved' : 'tickets.finished')} />
        )}
        <TicketCard ticket={ticket} />
      </>
    );
  }

  return (
    <QueryContent query={query}>
      {(tickets) => (
        <RecordList
          data={tickets}
          keyExtractor={(ticket) => ticket.id}
          renderItem={({ item, index }) => renderTicket(item, tickets[index - 1])}
          onEndReached={() => onLoadMore(tickets.length)}
          emptyState={emptyState}
        />
      )}
    </QueryContent>
  );
}
