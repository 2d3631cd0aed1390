import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_TYPES } from '@/server/src/rules/enums';
import type { DocumentType } from '@/src/database/repositories/documents';
import { useCreateAction } from '@/src/hooks/useCreateAction';
import { useDocumentGroups } from '@/src/hooks/useDocuments';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRowLimit } from '@/src/hooks/useRowLimit';

import { DocumentRow } from './DocumentRow';
import { KeepPropertyOfflineButton } from './KeepPropertyOfflineButton';
import { FloatingAction } from '../layout/FloatingAction';
import { PageTitle } from '../layout/PageTitle';
import { SectionedList } from '../layout/SectionedList';
import { ChipRow } from '../ui/ChipRow';
import { EmptyStateView } from '../ui/EmptyStateView';
import { FilterChip } from '../ui/FilterChip';
import { NoMatchView } from '../ui/NoMatchView';
import { QueryContent } from '../ui/QueryContent';

export function DocumentListScreen(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const [selectedType, setSelectedType] = useState<DocumentType | null>(null);
  const { limit, loadMore } = useRowLimit();
  const query = useDocumentGroups(property.id, selectedType, limit);

  const loadedCount = query.data?.flatMap((group) => group.documents).length ?? 0;
  const hasDocuments = selectedType !== null || query.isPlaceholderData || loadedCount > 0;
  const uploadAction = useCreateAction('document', t('documents.upload'), {
    icon: 'upload',
    params: selectedType ? { type: selectedType } : undefined,
  });

  const emptyState = hasDocuments ? (
    <NoMatchView onClearFilters={() => setSelectedType(null)} />
  ) : (
    <EmptyStateView
      icon="file-text"
      title={t('documents.emptyTitle')}
      message={t(uploadAction ? 'documents.emptyMessage' : 'documents.emptyReadOnlyMessage')}
      action={uploadAction}
    />
  );

  return (
    <>
      <PageTitle title={t('terms.tab.documents')} action={<KeepPropertyOfflineButton />}>
        {hasDocuments && (
          <ChipRow>
            {[null, ...DOCUMENT_TYPES].map((type) => (
              <FilterChip
                key={type}
                label={t(type ? `documents.group.${type}` : 'common.all')}
                isSelected={type === selectedType}
                onPress={() => setSelectedType(type)}
              />
            ))}
          </ChipRow>
        )}
      </PageTitle>
      <QueryContent query={query}>
        {(groups) => (
          <SectionedList
            key={selectedType}
            sections={groups.map(({ type, documents, totalCount }) => ({
              title: t(`documents.group.${type}`),
              items: documents,
              totalCount,
            }))}
            renderItem={(document) => <DocumentRow document={document} />}
            onEndReached={() => loadMore(loadedCount)}
            emptyState={emptyState}
          />
        )}
      </QueryContent>
      {hasDocuments && uploadAction && <FloatingAction {...uploadAction} />}
    </>
  );
}
