import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoRow } from '@/src/database/repositories/photos';

import { PendingBadge } from '../ui/PendingBadge';
import { StatusBadge } from '../ui/StatusBadge';

type Props = { isPending: boolean; files: readonly Pick<PhotoRow, 'uploadState'>[] };

/** Renders nothing once the server has the record and all its files. */
export function SyncStateBadge({ isPending, files }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (files.some((file) => file.uploadState === 'failed')) {
    return <StatusBadge tone="critical" icon="alert-circle" label={t('photos.uploadFailed')} />;
  }
  return isPending || files.some((file) => file.uploadState === 'pending') ? <PendingBadge /> : null;
}
