import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConflictedRecords } from '@/src/hooks/useConflictNotices';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';
import { getSyncState, type SyncStatus } from '@/src/stores/sync-status-store';
import { spacingScale } from '@/src/theme/tokens';

import { ConflictBanner } from './ConflictBanner';
import { DownloadProgress } from './DownloadProgress';
import { SyncFailureBanner } from './SyncFailureBanner';
import { NoticeBanner } from '../ui/NoticeBanner';

type Props = {
  /** Omitted on the property list, which reports on every property. */
  propertyId?: string;
};

/** After the first sync, a download shows only from its second page, so that a small one does not flicker. */
function getDownloadProgress(status: SyncStatus, propertyId: string | undefined): number | null {
  const { pullProgressByScopeId, lastSyncedAt } = status;
  const [progress = 0] = propertyId
    ? [pullProgressByScopeId[propertyId]]
    : Object.values(pullProgressByScopeId);
  const isFirstSync = !propertyId && lastSyncedAt === null && getSyncState(status) === 'syncing';
  return isFirstSync || progress > 0 ? progress : null;
}

/** Shows only the most urgent notice, to leave room for the screen below it. */
export function SyncNotice({ propertyId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const state = useSyncStatus(getSyncState);
  const rejectedCount = useSyncStatus((status) => status.rejectedChangeCount);
  const downloadProgress = useSyncStatus((status) => getDownloadProgress(status, propertyId));
  const conflicts = useConflictedRecords(propertyId);

  function renderNotice(): ReactElement | null {
    if (downloadProgress !== null) {
      return <DownloadProgress progress={downloadProgress} />;
    }
    if (state === 'failed') {
      return <SyncFailureBanner />;
    }
    if (conflicts[0]) {
      return <ConflictBanner conflict={conflicts[0]} totalCount={conflicts.length} />;
    }
    if (rejectedCount > 0 && !propertyId) {
      return (
        <NoticeBanner
          tone="critical"
          icon="alert-circle"
          message={t('sync.notSaved.banner', { count: rejectedCount })}
          action={{ label: t('sync.notSaved.review'), onPress: () => router.navigate('/not-saved') }}
        />
      );
    }
    return null;
  }

  const notice = renderNotice();
  return notice && <View style={styles.container}>{notice}</View>;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacingScale.page, paddingBottom: spacingScale.sm },
});
