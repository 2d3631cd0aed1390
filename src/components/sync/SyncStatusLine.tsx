import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/useRuntime';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';
import { joinDetails } from '@/src/i18n/format';

import { APPEARANCE_BY_HEADER_STATE, countWaitingItems, getHeaderState } from './header-state';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type Props = { propertyId?: string };

export function SyncStatusLine({ propertyId }: Props): ReactElement {
  const { t } = useTranslation();
  const state = useSyncStatus(getHeaderState);
  const rejectedCount = useSyncStatus((status) => status.rejectedChangeCount);
  const waitingCount = useSyncStatus(countWaitingItems);
  const onlineCount = useStore(useRuntime().presenceStore, ({ presenceByPropertyId }) =>
    propertyId ? (presenceByPropertyId[propertyId]?.onlineCount ?? 0) : 0,
  );
  const { icon, tone } = APPEARANCE_BY_HEADER_STATE[state];

  return (
    <View style={styles.line}>
      <Icon name={icon} size="small" color={tone} />
      <AppText
        variant="caption"
        color={rejectedCount > 0 ? 'critical' : 'tertiary'}
        numberOfLines={1}
        style={styles.text}
      >
        {joinDetails(
          state !== 'rejected' && t(`sync.state.${state}`),
          rejectedCount > 0 && t('sync.notSaved.shortCount', { count: rejectedCount }),
          waitingCount > 0 && t('sync.waiting', { count: waitingCount }),
          state === 'synced' && onlineCount > 0 && t('sync.online', { count: onlineCount }),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
