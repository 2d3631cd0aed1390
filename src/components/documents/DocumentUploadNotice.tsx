import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentWithFileState } from '@/src/database/repositories/documents';
import { useAction } from '@/src/hooks/useAction';
import { useRuntime } from '@/src/hooks/useRuntime';

import { NoticeBanner } from '../ui/NoticeBanner';

type Props = { document: DocumentWithFileState };

/** Explains an upload that does not continue by itself. */
export function DocumentUploadNotice({ document }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { syncEngine } = useRuntime();
  const retry = useAction(() => syncEngine.retryUploads(document.id));

  switch (document.fileState) {
    case 'uploadFailed':
      return (
        <NoticeBanner
          tone="critical"
          icon="alert-triangle"
          message={t('documents.uploadFailedMessage')}
          action={{ label: t('common.retry'), onPress: retry.run }}
        />
      );
    case 'uploadRejected':
      return (
        <NoticeBanner tone="critical" icon="alert-triangle" message={t('documents.uploadRejectedMessage')} />
      );
    default:
      return null;
  }
}
