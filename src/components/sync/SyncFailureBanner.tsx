import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncRetry } from '@/src/hooks/useSyncQueue';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';

import { NoticeBanner } from '../ui/NoticeBanner';

export function SyncFailureBanner(): ReactElement {
  const { t } = useTranslation();
  const errorCode = useSyncStatus((status) => status.errorCode);
  const failedUploadCount = useSyncStatus((status) => status.failedUploadCount);
  const retry = useSyncRetry();

  return (
    <NoticeBanner
      tone={retry.isPending ? 'progress' : 'critical'}
      icon={retry.isPending ? 'refresh-cw' : 'alert-triangle'}
      message={
        errorCode ? t(`errors.${errorCode}`) : t('sync.upload.failedMessage', { count: failedUploadCount })
      }
      action={{ label: t('common.retry'), onPress: retry.run }}
    />
  );
}
