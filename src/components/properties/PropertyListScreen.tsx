import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HELP_PATH } from '@/src/domain/tickets';
import { usePropertyList } from '@/src/hooks/useProperties';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';
import { getSyncState } from '@/src/stores/sync-status-store';

import { BuildingIllustration } from './BuildingIllustration';
import { InvitationCard } from './InvitationCard';
import { PropertyCard } from './PropertyCard';
import { FloatingAction } from '../layout/FloatingAction';
import { PageHeader } from '../layout/PageHeader';
import { PageTitle } from '../layout/PageTitle';
import { RecordList } from '../layout/RecordList';
import { ScreenContainer } from '../layout/ScreenContainer';
import { DeletedPropertiesLink } from '../recently-deleted/DeletedPropertiesLink';
import { ChecksSummaryCard } from '../reminders/ChecksSummaryCard';
import { SyncNotice } from '../sync/SyncNotice';
import { SyncStatusButton } from '../sync/SyncStatusButton';
import { AppText } from '../ui/AppText';
import { BrandLogo } from '../ui/BrandLogo';
import { CircleButton } from '../ui/CircleButton';
import { EmptyStateView } from '../ui/EmptyStateView';
import { QueryContent } from '../ui/QueryContent';
import { SkeletonList } from '../ui/SkeletonList';

export function PropertyListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePropertyList();
  const isFirstSyncRunning = useSyncStatus(
    (status) => status.lastSyncedAt === null && getSyncState(status) === 'syncing',
  );
  const hasProperties = Boolean(query.data?.properties.length);
  const createAction = {
    label: t('properties.create'),
    icon: 'plus',
    onPress: () => router.navigate('/properties/new'),
  } as const;

  return (
    <ScreenContainer testID="property-list-screen">
      <PageHeader
        leading={<BrandLogo size={32} />}
        actions={
          <>
            <CircleButton
              icon="help-circle"
              label={t('tickets.help.title')}
              onPress={() => router.navigate(HELP_PATH)}
            />
            <CircleButton
              icon="settings"
              label={t('settings.title')}
              onPress={() => router.navigate('/settings')}
            />
          </>
        }
      >
        <SyncStatusButton>
          <AppText variant="overline">{t('common.appName')}</AppText>
        </SyncStatusButton>
      </PageHeader>
      <SyncNotice />
      <PageTitle title={t('properties.title')} />
      {isFirstSyncRunning && !hasProperties ? (
        <SkeletonList />
      ) : (
        <QueryContent query={query}>
          {({ properties, invitations }) => (
            <RecordList
              data={properties}
              keyExtractor={(property) => property.id}
              renderItem={({ item }) => <PropertyCard property={item} />}
              header={
                <>
                  {invitations.map((invitation) => (
                    <InvitationCard key={invitation.membershipId} invitation={invitation} />
                  ))}
                  <ChecksSummaryCard userProperties={properties} />
                </>
              }
              footer={<DeletedPropertiesLink />}
              emptyState={
                <EmptyStateView
                  illustration={<BuildingIllustration />}
                  title={t('properties.emptyTitle')}
                  message={t('properties.emptyMessage')}
                  action={createAction}
                />
              }
            />
          )}
        </QueryContent>
      )}
      {hasProperties && <FloatingAction {...createAction} />}
    </ScreenContainer>
  );
}
