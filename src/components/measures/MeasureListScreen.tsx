import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeasureFilter } from '@/src/database/repositories/measures';
import { useCreateAction } from '@/src/hooks/useCreateAction';
import { useMeasures } from '@/src/hooks/useMeasures';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRowLimit } from '@/src/hooks/useRowLimit';

import { MeasureCard } from './MeasureCard';
import { MeasureDraftNotice } from './MeasureDraftNotice';
import { MeasureFilters } from './MeasureFilters';
import { ExportButton } from '../exports/ExportButton';
import { FloatingAction } from '../layout/FloatingAction';
import { PageTitle } from '../layout/PageTitle';
import { RecordList } from '../layout/RecordList';
import { EmptyStateView } from '../ui/EmptyStateView';
import { NoMatchView } from '../ui/NoMatchView';
import { QueryContent } from '../ui/QueryContent';
import { SectionHeader } from '../ui/SectionHeader';

export function MeasureListScreen(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const [filter, setFilter] = useState<MeasureFilter>({});
  const { limit, loadMore } = useRowLimit();
  const query = useMeasures(property.id, filter, limit);

  const isFiltered = Object.values(filter).some(Boolean);
  const hasMeasures = isFiltered || query.isPlaceholderData || Boolean(query.data?.totalCount);
  const createAction = useCreateAction('measure', t('measures.create'), { icon: 'camera' });

  const emptyState = hasMeasures ? (
    <NoMatchView onClearFilters={() => setFilter({})} />
  ) : (
    <EmptyStateView
      icon="shield"
      title={t('measures.emptyTitle')}
      message={t(createAction ? 'measures.emptyMessage' : 'measures.emptyReadOnlyMessage')}
      action={createAction}
    />
  );

  return (
    <>
      <PageTitle
        title={t('measures.title')}
        action={hasMeasures && <ExportButton subject={{ kind: 'measures', filter }} />}
      >
        {hasMeasures && <MeasureFilters filter={filter} onChange={setFilter} />}
        {createAction && <MeasureDraftNotice measureId={null} onContinue={createAction.onPress} />}
      </PageTitle>
      <QueryContent query={query}>
        {({ measures, totalCount }) => (
          <RecordList
            key={JSON.stringify(filter)}
            data={measures}
            keyExtractor={(measure) => measure.id}
            renderItem={({ item }) => <MeasureCard measure={item} />}
            onEndReached={() => loadMore(measures.length)}
            header={
              totalCount > 0 ? (
                <SectionHeader
                  title={filter.floor ?? t('measures.allFloors')}
                  detail={t('measures.count', { count: totalCount })}
                />
              ) : undefined
            }
            emptyState={emptyState}
          />
        )}
      </QueryContent>
      {hasMeasures && createAction && <FloatingAction {...createAction} />}
    </>
  );
}
