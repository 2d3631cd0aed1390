import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentWithFileState } from '@/src/database/repositories/documents';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useKeepOfflineMark } from '@/src/hooks/useKeepOffline';

import { FilterChip } from '../ui/FilterChip';

type Props = { document: DocumentWithFileState };

export function KeepOfflineButton({ document: { id, propertyId, fileState } }: Props): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const documentMark = useKeepOfflineMark(id);
  const propertyMark = useKeepOfflineMark(propertyId);

  if (!documentMark.isMarked && !propertyMark.isMarked) {
    return (
      <FilterChip
        icon="download-cloud"
        label={t('documents.offline.keep')}
        onPress={() => documentMark.setIsMarked(true)}
      />
    );
  }

  function removeMark(): void {
    if (propertyMark.isMarked) {
      void showDialog({
        title: t('documents.offline.title'),
        message: t('documents.offline.keptWithProperty'),
      });
    } else {
      documentMark.setIsMarked(false);
    }
  }

  const isMissing = fileState === 'downloading' || fileState === 'notUploaded';
  return (
    <FilterChip
      icon={isMissing ? 'download-cloud' : 'check-circle'}
      label={t(isMissing ? 'documents.fileState.downloading' : 'documents.fileState.keptOffline')}
      isSelected
      onPress={removeMark}
    />
  );
}
