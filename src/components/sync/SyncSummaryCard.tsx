import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSyncRetry } from '@/src/hooks/useSyncQueue';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';
import { formatTimestamp } from '@/src/i18n/format';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import { APPEARANCE_BY_HEADER_STATE, countWaitingItems, getHeaderState } from './header-state';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { PillButton } from '../ui/PillButton';
import { SurfaceCard } from '../ui/SurfaceCard';

export function SyncSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus((currentStatus) => currentStatus);
  const retry = useSyncRetry();
  const { errorCode, lastSyncedAt } = status;
  const state = getHeaderState(status);
  const { icon, tone } = APPEARANCE_BY_HEADER_STATE[state];
  const canRetry = state === 'failed' || countWaitingItems(status) > 0;

  return (
    <SurfaceCard accentColorHex={colorTokens[tone]} style={styles.card}>
      <ItemRow
        title={t(`sync.state.${state}`)}
        subtitle={
          lastSyncedAt ? t('sync.lastSync', { time: formatTimestamp(lastSyncedAt) }) : t('sync.neverSynced')
        }
        leading={<IconTile icon={icon} tone={tone} />}
      />
      <AppText color="secondary">
        {state === 'failed' && errorCode ? t(`errors.${errorCode}`) : t(`sync.description.${state}`)}
      </AppText>
      <PillButton
        label={t(canRetry ? 'sync.retryAll' : 'sync.syncNow')}
        icon="refresh-cw"
        variant={canRetry ? 'primary' : 'secondary'}
        isCompact
        isLoading={retry.isPending}
        onPress={retry.run}
        style={styles.button}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacingScale.sm },
  button: { marginTop: spacingScale.lg },
});
