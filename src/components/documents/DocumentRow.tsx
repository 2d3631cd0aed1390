import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowByEntity } from '@/src/database/schema/records';
import type { DocumentFileState } from '@/src/domain/document-file-state';
import { getRecordPath } from '@/src/domain/routes';
import { useToday } from '@/src/hooks/useToday';
import { joinDetails } from '@/src/i18n/format';

import { formatDocumentSummary } from './document-labels';
import { DocumentIcon } from './DocumentIcon';
import { DocumentRowStatus } from './DocumentRowStatus';
import { ItemRow } from '../ui/ItemRow';

/** With `fileState`, the row also shows whether the file is on this device. */
type Props = { document: RowByEntity['document'] & { fileState?: DocumentFileState } };

/** A row for a `RowGroup` or a `SectionedList`. It opens the document. */
export function DocumentRow({ document }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { id, propertyId, title, fileState } = document;
  const hasFileStateLabel =
    fileState === 'keptOffline' || fileState === 'downloading' || fileState === 'notUploaded';

  return (
    <ItemRow
      title={title}
      subtitle={joinDetails(
        formatDocumentSummary(document),
        hasFileStateLabel && t(`documents.fileState.${fileState}`),
      )}
      leading={<DocumentIcon document={document} today={today} />}
      trailing={<DocumentRowStatus document={document} fileState={fileState} today={today} />}
      onPress={() => router.navigate(getRecordPath(propertyId, 'document', id))}
    />
  );
}
