import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getErrorCode } from '@/src/api/errors';
import type { DisplayableFile } from '@/src/application/files';
import type { DocumentWithFileState } from '@/src/database/repositories/documents';
import type { DocumentFileLoad } from '@/src/hooks/useDocumentFile';
import { useMemberNames } from '@/src/hooks/useMemberships';
import { getErrorMessage } from '@/src/i18n/error-message';
import { formatFileSize } from '@/src/i18n/format';
import { spacingScale } from '@/src/theme/tokens';

import { FileView } from './FileView';
import { TransferProgress } from './TransferProgress';
import { ViewerMessage } from './ViewerMessage';

type Props = DocumentFileLoad & { document: DocumentWithFileState; onShare: (file: DisplayableFile) => void };

/** The document's file, or the reason why it cannot be shown yet. */
export function DocumentContent({ document, query, downloadProgress, onShare }: Props): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames(document.propertyId);

  if (query.data) {
    return <FileView key={query.data.uri} file={query.data} title={document.title} onShare={onShare} />;
  }
  if (document.fileState === 'notUploaded') {
    return (
      <ViewerMessage
        icon="upload-cloud"
        title={t('documents.fileState.notUploaded')}
        message={t('documents.viewer.notUploadedMessage', { name: getMemberName(document.uploadedBy) })}
      />
    );
  }
  if (query.isError) {
    const isUnreachable = getErrorCode(query.error) === 'unreachable';
    return (
      <ViewerMessage
        icon={isUnreachable ? 'cloud-off' : 'alert-triangle'}
        title={t('documents.viewer.notOnDeviceTitle')}
        message={isUnreachable ? t('documents.viewer.offlineMessage') : getErrorMessage(query.error)}
        action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: query.refetch }}
      />
    );
  }
  const isDownloading = document.fileState === 'remote' || document.fileState === 'downloading';
  return (
    <View style={styles.loading}>
      {isDownloading ? (
        <TransferProgress
          label={t('documents.viewer.downloading', { size: formatFileSize(document.sizeBytes) })}
          progress={downloadProgress}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', padding: spacingScale.xxl },
});
