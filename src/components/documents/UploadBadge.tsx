import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/src/hooks/useSyncStatus';

import { PendingBadge } from '../ui/PendingBadge';
import { StatusBadge } from '../ui/StatusBadge';

type Props = { documentId: string };

/** Shows the progress of a running upload, and "Pending" before it starts. */
export function UploadBadge({ documentId }: Props): ReactElement {
  const { t } = useTranslation();
  const progress = useSyncStatus((status) => status.uploadProgressByRecordId[documentId]);
  if (progress === undefined) {
    return <PendingBadge />;
  }
  return (
    <StatusBadge
      tone="progress"
      icon="upload-cloud"
      label={t('documents.percent', { percent: Math.round(progress * 100) })}
    />
  );
}
