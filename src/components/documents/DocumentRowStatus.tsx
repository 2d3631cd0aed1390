import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCertificateStatus } from '@/server/src/rules/certificates';
import type { RowByEntity } from '@/src/database/schema/records';
import type { DocumentFileState } from '@/src/domain/document-file-state';
import { type ColorToken, spacingScale } from '@/src/theme/tokens';

import { CertificateBadge } from './CertificateBadge';
import { UploadBadge } from './UploadBadge';
import { Icon, type IconName } from '../ui/Icon';
import { StatusBadge } from '../ui/StatusBadge';

const ICON_BY_FILE_STATE: Partial<Record<DocumentFileState, { name: IconName; color: ColorToken }>> = {
  notUploaded: { name: 'cloud-off', color: 'tertiary' },
  downloading: { name: 'download-cloud', color: 'progress' },
  keptOffline: { name: 'check-circle', color: 'positive' },
  remote: { name: 'download-cloud', color: 'tertiary' },
};

type Props = { document: RowByEntity['document']; fileState?: DocumentFileState; today: string };

/** The end of a `DocumentRow`: the badges that need attention, otherwise an icon for `fileState`. */
export function DocumentRowStatus({ document, fileState, today }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, type, expiresOn, isPending } = document;
  const hasExpiryWarning = type === 'certificate' && getCertificateStatus(expiresOn, today) !== 'valid';
  const hasUploadFailed = fileState === 'uploadFailed' || fileState === 'uploadRejected';
  const isUnsynced = !hasUploadFailed && (isPending || fileState === 'uploading');

  if (hasExpiryWarning || hasUploadFailed || isUnsynced) {
    return (
      <View style={styles.badges}>
        {hasExpiryWarning && <CertificateBadge expiresOn={expiresOn} today={today} />}
        {hasUploadFailed && (
          <StatusBadge tone="critical" icon="upload-cloud" label={t('documents.uploadFailed')} />
        )}
        {isUnsynced && <UploadBadge documentId={id} />}
      </View>
    );
  }
  const icon = fileState && ICON_BY_FILE_STATE[fileState];
  return icon ? <Icon {...icon} /> : <Icon name="chevron-right" size="medium" color="tertiary" />;
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: spacingScale.xs, maxWidth: '40%' },
});
