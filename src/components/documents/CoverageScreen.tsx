import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GroupEntity } from '@/src/database/repositories/record-groups';
import type { RowByEntity } from '@/src/database/schema/records';
import { useCoveredRecords, useGroupPaging } from '@/src/hooks/useRecordGroups';

import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { RecordGroupList } from '../records/RecordGroupList';
import { AppText } from '../ui/AppText';
import { EmptyStateView } from '../ui/EmptyStateView';
import { QueryContent } from '../ui/QueryContent';

type Props = { certificate: RowByEntity['document']; initialEntity?: GroupEntity };

export function CoverageScreen({ certificate, initialEntity }: Props): ReactElement {
  const { t } = useTranslation();
  const paging = useGroupPaging(initialEntity);
  const query = useCoveredRecords(certificate.propertyId, certificate.id, paging);

  return (
    <ScreenContainer>
      <PageHeader title={t('documents.coverage.title')}>
        <AppText variant="caption" color="tertiary" numberOfLines={1}>
          {certificate.title}
        </AppText>
      </PageHeader>
      <QueryContent query={query}>
        {(groups) => (
          <RecordGroupList
            groups={groups}
            paging={paging}
            emptyState={
              <EmptyStateView
                icon="link"
                title={t('documents.coverage.emptyTitle')}
                message={t('documents.coverage.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
