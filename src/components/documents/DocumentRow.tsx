import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCertificateStatus } from '@/server/src/rules/certificates';
import type { RowByEntity } from '@/src/database/schema/records';
import type { DocumentFileState } from '@/src/domain/document-file-state';
import { getRecordPath } from '@/src/domain/routes';
import { useToday } from '@/src/hooks/useToday';
import { joinDetails } from '@/src/i18n/format';
import type { ColorToken } from '@/src/theme/tokens';

import { CertificateBadge } from './CertificateBadge';
import { formatDocumentSummary } from './document-labels';
import { DocumentIcon } from './DocumentIcon';
import { UploadBadge } from './UploadBadge';
import { Icon, type IconName } from '../ui/Icon';
import { ItemRow } from '../ui/ItemRow';
import { StatusBadge } from '../ui/StatusBadge';

const ICON_BY_FILE_STATE: Partial<Record<DocumentFileState, { name: IconName; color: ColorToken }>> = {
  notUploaded: { name: 'cloud-off', color: 'tertiary' },
  downloading: { name: 'download-cloud', color: 'progress' },
  keptOffline: { name: 'check-circle', color: 'positive' },
  remote: { name: 'download-cloud', color: 'tertiary' },
};

/** With `fileState`, the row also shows whether the file is on this device. */
type Props = { document: RowByEntity['document'] & { fileState?: DocumentFileState } };

/** A row for a `RowGroup` or a `SectionedList`. It opens the document. */
export function DocumentRow({ document }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { id, propertyId, type, title, expiresOn, isPending, fileState } = document;
  const hasFileStateLabel =
    fileState === 'keptOffline' || fileState === 'downloading' || fileState === 'notUploaded';
  const hasExpiryWarning = type === 'certificate' && getCertificateStatus(expiresOn, today) !== 'valid';
  const hasUploadFailed = fileState === 'uploadFailed' || fileState === 'uploadRejected';
  const isUnsynced = !hasUploadFailed && (isPending || fileState === 'uploading');
  const icon = fileState && ICON_BY_FILE_STATE[fileState];

  const badges = (hasExpiryWarning || hasUploadFailed || isUnsynced) && (
    <>
      {hasExpiryWarning && <CertificateBadge expiresOn={expiresOn} today={today} />}
      {hasUploadFailed && (
        <StatusBadge tone="critical" icon="upload-cloud" label={t('documents.uploadFailed')} />
      )}
      {isUnsynced && <UploadBadge documentId={id} />}
    </>
  );

  return (
    <ItemRow
      title={title}
      subtitle={joinDetails(
        formatDocumentSummary(document),
        hasFileStateLabel && t(`documents.fileState.${fileState}`),
      )}
      leading={<DocumentIcon document={document} today={today} />}
      badges={badges}
      trailing={icon && <Icon {...icon} />}
      onPress={() => router.navigate(getRecordPath(propertyId, 'document', id))}
    />
  );
}
