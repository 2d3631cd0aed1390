import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketFilter } from '@/src/database/repositories/tickets';
import { useCreateAction } from '@/src/hooks/useCreateAction';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRowLimit } from '@/src/hooks/useRowLimit';
import { useTickets } from '@/src/hooks/useTickets';

import { TicketFilters } from './TicketFilters';
import { TicketList } from './TicketList';
import { FloatingAction } from '../layout/FloatingAction';
import { PageTitle } from '../layout/PageTitle';
import { EmptyStateView } from '../ui/EmptyStateView';
import { NoMatchView } from '../ui/NoMatchView';

export function TicketListScreen(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const [filter, setFilter] = useState<TicketFilter>({});
  const { limit, loadMore } = useRowLimit();
  const query = useTickets(property.id, filter, limit);

  const isFiltered = Object.values(filter).some(Boolean);
  const hasTickets = isFiltered || query.isPlaceholderData || Boolean(query.data?.length);
  const createAction = useCreateAction('ticket', t('tickets.create'));

  const emptyState = hasTickets ? (
    <NoMatchView onClearFilters={() => setFilter({})} />
  ) : (
    <EmptyStateView
      icon="message-square"
      title={t('tickets.emptyTitle')}
      message={t(createAction ? 'tickets.emptyMessage' : 'tickets.emptyReadOnlyMessage')}
      action={createAction}
    />
  );

  return (
    <>
      <PageTitle title={t('terms.tab.tickets')}>
        {hasTickets && <TicketFilters filter={filter} onChange={setFilter} />}
      </PageTitle>
      <TicketList key={JSON.stringify(filter)} query={query} emptyState={emptyState} onLoadMore={loadMore} />
      {hasTickets && createAction && <FloatingAction {...createAction} />}
    </>
  );
}
