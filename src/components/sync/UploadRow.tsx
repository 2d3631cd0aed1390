import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueuedUpload } from '@/src/database/repositories/sync-queue';
import { useSyncRetry } from '@/src/hooks/useSyncQueue';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';
import { i18n } from '@/src/i18n';
import { formatFileSize, formatTimeOfDay, joinDetails } from '@/src/i18n/format';
import { formatRecordName } from '@/src/i18n/format-record';
import { spacingScale } from '@/src/theme/tokens';

import { ENTITY_ICONS } from '../records/entity-icons';
import { CircleButton } from '../ui/CircleButton';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { ProgressTrack } from '../ui/ProgressTrack';

type Props = { upload: QueuedUpload };

function formatUploadState(
  { uploadState, nextAttemptAt }: QueuedUpload,
  progress: number | undefined,
): string {
  if (progress !== undefined) {
    return i18n.t('sync.percent', { percent: Math.round(progress * 100) });
  }
  if (uploadState === 'failed') {
    return i18n.t('photos.uploadFailed');
  }
  return nextAttemptAt
    ? i18n.t('sync.upload.nextAttempt', { time: formatTimeOfDay(nextAttemptAt) })
    : i18n.t('sync.upload.waiting');
}

export function UploadRow({ upload }: Props): ReactElement {
  const { t } = useTranslation();
  const progress = useSyncStatus((status) => status.uploadProgressByRecordId[upload.recordId]);
  const retry = useSyncRetry(upload.recordId);
  const name = formatRecordName(upload.rootEntity, upload.rootRecord);
  const hasFailed = progress === undefined && (upload.uploadState === 'failed' || upload.attemptCount > 0);

  return (
    <>
      <ItemRow
        title={name}
        subtitle={joinDetails(
          t(`terms.entity.${upload.entity}`),
          formatFileSize(upload.sizeBytes),
          formatUploadState(upload, progress),
        )}
        leading={<IconTile icon={ENTITY_ICONS[upload.entity]} tone={hasFailed ? 'critical' : 'neutral'} />}
        trailing={
          hasFailed && (
            <CircleButton
              icon="refresh-cw"
              color="action"
              label={t('sync.upload.retry', { name })}
              onPress={retry.run}
            />
          )
        }
      />
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressTrack progress={progress} label={name} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: spacingScale.md },
});
