import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canCreateRecord } from '@/server/src/rules/permissions';
import type { TicketFilter } from '@/src/database/repositories/tickets';
import { getCreatePath } from '@/src/domain/routes';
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
  const { property, actor } = useCurrentProperty();
  const [filter, setFilter] = useState<TicketFilter>({});
  const { limit, loadMore } = useRowLimit();
  const query = useTickets(property.id, filter, limit);

  const isFiltered = Object.values(filter).some(Boolean);
  const hasTickets = isFiltered || query.isPlaceholderData || Boolean(query.data?.length);
  const canCreate = canCreateRecord(actor, 'ticket');
  const createAction = {
    label: t('tickets.create'),
    icon: 'plus',
    onPress: () => router.navigate(getCreatePath(property.id, 'ticket')),
  } as const;
  const emptyState = hasTickets ? (
    <NoMatchView onClearFilters={() => setFilter({})} />
  ) : (
    <EmptyStateView
      icon="message-square"
      title={t('tickets.emptyTitle')}
      message={t(canCreate ? 'tickets.emptyMessage' : 'tickets.emptyReadOnlyMessage')}
      action={canCreate ? createAction : undefined}
    />
  );

  return (
    <>
      <PageTitle title={t('terms.tab.tickets')}>
        {hasTickets && <TicketFilters filter={filter} onChange={setFilter} />}
      </PageTitle>
      <TicketList key={JSON.stringify(filter)} query={query} emptyState={emptyState} onLoadMore={loadMore} />
      {hasTickets && canCreate && <FloatingAction {...createAction} />}
    </>
  );
}
