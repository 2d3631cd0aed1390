import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoRow } from '@/src/database/repositories/photos';
import { useAction } from '@/src/hooks/useAction';
import { useRuntime } from '@/src/hooks/useRuntime';

import { NoticeBanner } from '../ui/NoticeBanner';

type Props = { photos: readonly PhotoRow[] };

/** Offers a retry once the automatic upload attempts are used up. */
export function UploadFailureNotice({ photos }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { syncEngine } = useRuntime();
  const failedPhotos = photos.filter((photo) => photo.uploadState === 'failed');
  const retry = useAction(() => Promise.all(failedPhotos.map((photo) => syncEngine.retryUploads(photo.id))));

  if (failedPhotos.length === 0) {
    return null;
  }
  return (
    <NoticeBanner
      tone="critical"
      icon="alert-triangle"
      message={t('photos.uploadFailedMessage', { count: failedPhotos.length })}
      action={{ label: t('common.retry'), onPress: retry.run }}
    />
  );
}
