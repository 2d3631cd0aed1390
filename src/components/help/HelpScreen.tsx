import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HELP_PATH } from '@/src/domain/tickets';
import { useRowLimit } from '@/src/hooks/useRowLimit';
import { useTickets } from '@/src/hooks/useTickets';

import { FloatingAction } from '../layout/FloatingAction';
import { PageHeader } from '../layout/PageHeader';
import { PageTitle } from '../layout/PageTitle';
import { ScreenContainer } from '../layout/ScreenContainer';
import { TicketList } from '../tickets/TicketList';
import { AppText } from '../ui/AppText';
import { EmptyStateView } from '../ui/EmptyStateView';

/** Lists the support tickets on the device: the user's own, and for a support expert everyone's. */
export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const { limit, loadMore } = useRowLimit();
  const query = useTickets(null, {}, limit);
  const hasTickets = Boolean(query.data?.length);
  const createAction = {
    label: t('tickets.help.ask'),
    icon: 'message-circle',
    onPress: () => router.navigate(`${HELP_PATH}/new`),
  } as const;

  return (
    <ScreenContainer>
      <PageHeader />
      <PageTitle title={t('tickets.help.title')}>
        {hasTickets && <AppText color="secondary">{t('tickets.help.introduction')}</AppText>}
      </PageTitle>
      <TicketList
        query={query}
        emptyState={
          <EmptyStateView
            icon="life-buoy"
            title={t('tickets.help.emptyTitle')}
            message={t('tickets.help.introduction')}
            action={createAction}
          />
        }
        onLoadMore={loadMore}
      />
      {hasTickets && <FloatingAction {...createAction} />}
    </ScreenContainer>
  );
}
