import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/useRuntime';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';
import { joinDetails } from '@/src/i18n/format';
import { getSyncState, type SyncState } from '@/src/stores/sync-status-store';
import type { Tone } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

const APPEARANCE_BY_STATE: Record<SyncState, { icon: IconName; tone: Tone }> = {
  synced: { icon: 'check-circle', tone: 'positive' },
  syncing: { icon: 'refresh-cw', tone: 'progress' },
  offline: { icon: 'cloud-off', tone: 'caution' },
  failed: { icon: 'alert-triangle', tone: 'critical' },
};

type Props = { propertyId: string };

export function SyncStatusLine({ propertyId }: Props): ReactElement {
  const { t } = useTranslation();
  const state = useSyncStatus(getSyncState);
  const waitingCount = useSyncStatus(
    (status) => status.pendingChangeCount + status.pendingUploadCount + status.failedUploadCount,
  );
  const onlineCount = useStore(
    useRuntime().presenceStore,
    ({ presenceByPropertyId }) => presenceByPropertyId[propertyId]?.onlineCount ?? 0,
  );
  const { icon, tone } = APPEARANCE_BY_STATE[state];
  const detail =
    waitingCount > 0
      ? t('sync.waiting', { count: waitingCount })
      : onlineCount > 0 && t('sync.online', { count: onlineCount });

  return (
    <View style={styles.line}>
      <Icon name={icon} size="small" color={tone} />
      <AppText variant="caption" color="tertiary" numberOfLines={1} style={styles.text}>
        {joinDetails(t(`sync.state.${state}`), detail)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
