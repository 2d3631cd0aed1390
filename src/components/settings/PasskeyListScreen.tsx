import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Passkey } from '@/src/api/generated/types.gen';
import { usePasskeys } from '@/src/hooks/usePasskeys';
import { getErrorMessage } from '@/src/i18n/error-message';
import { formatCalendarDate, joinDetails } from '@/src/i18n/format';
import { isPasskeySupported } from '@/src/services/passkey-prompt';

import { ActionBar } from '../layout/ActionBar';
import { PageHeader } from '../layout/PageHeader';
import { PageTitle } from '../layout/PageTitle';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { CircleButton } from '../ui/CircleButton';
import { EmptyStateView } from '../ui/EmptyStateView';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { PillButton } from '../ui/PillButton';
import { RowGroup } from '../ui/RowGroup';
import { SkeletonList } from '../ui/SkeletonList';

export function PasskeyListScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, addPasskey, removePasskey } = usePasskeys();
  const isSupported = isPasskeySupported();

  function renderPasskey(passkey: Passkey): ReactElement {
    const { id, name, createdAt, lastUsedAt } = passkey;
    return (
      <ItemRow
        key={id}
        title={name}
        subtitle={joinDetails(
          t('settings.passkeys.added', { date: formatCalendarDate(createdAt) }),
          lastUsedAt && t('settings.passkeys.lastUsed', { date: formatCalendarDate(lastUsedAt) }),
        )}
        leading={<IconTile icon="key" tone="positive" />}
        trailing={
          <CircleButton
            icon="trash-2"
            label={t('settings.passkeys.remove')}
            onPress={() => removePasskey.run(passkey)}
          />
        }
      />
    );
  }

  function renderContent(): ReactElement {
    if (query.isPending) {
      return <SkeletonList />;
    }
    if (query.isError) {
      return (
        <EmptyStateView
          icon="cloud-off"
          title={t('settings.passkeys.loadFailed')}
          message={getErrorMessage(query.error)}
          action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: query.refetch }}
        />
      );
    }
    return (
      <ScrollContent>
        <RowGroup>{query.data.map(renderPasskey)}</RowGroup>
        {query.data.length === 0 && (
          <EmptyStateView
            icon="key"
            title={t('settings.passkeys.emptyTitle')}
            message={t(isSupported ? 'settings.passkeys.emptyMessage' : 'settings.passkeys.unsupported')}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <ScreenContainer>
      <PageHeader />
      <PageTitle title={t('settings.passkeys.title')} />
      {renderContent()}
      {query.isSuccess && isSupported && (
        <ActionBar>
          <PillButton
            label={t('settings.passkeys.add')}
            icon="plus"
            isLoading={addPasskey.isPending}
            onPress={addPasskey.run}
          />
        </ActionBar>
      )}
    </ScreenContainer>
  );
}
