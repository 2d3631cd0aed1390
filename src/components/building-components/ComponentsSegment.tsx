import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useComponentKinds, useComponents } from '@/src/hooks/useComponents';
import { useCreateAction } from '@/src/hooks/useCreateAction';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRowLimit } from '@/src/hooks/useRowLimit';

import { ComponentListItem } from './ComponentListItem';
import { FloatingAction } from '../layout/FloatingAction';
import { SectionedList } from '../layout/SectionedList';
import { ChipRow } from '../ui/ChipRow';
import { EmptyStateView } from '../ui/EmptyStateView';
import { FilterMenuChip } from '../ui/FilterMenuChip';
import { NoMatchView } from '../ui/NoMatchView';
import { QueryContent } from '../ui/QueryContent';

export function ComponentsSegment(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const [kind, setKind] = useState<string | null>(null);
  const { limit, loadMore } = useRowLimit();
  const query = useComponents(property.id, kind, limit);
  const kindOptions = useComponentKinds(property.id).map((value) => ({ value, label: value }));
  const createAction = useCreateAction('component', t('doors.components.create'));

  const kindFilter = (
    <ChipRow>
      <FilterMenuChip label={t('terms.field.kind')} options={kindOptions} value={kind} onChange={setKind} />
    </ChipRow>
  );
  const emptyState =
    kind !== null || query.isPlaceholderData ? (
      <NoMatchView onClearFilters={() => setKind(null)} />
    ) : (
      <EmptyStateView
        icon="box"
        title={t('doors.components.emptyTitle')}
        message={t(createAction ? 'doors.components.emptyMessage' : 'doors.components.emptyReadOnlyMessage')}
        action={createAction}
      />
    );

  return (
    <QueryContent query={query}>
      {({ components, totalCount }) => (
        <>
          <SectionedList
            key={kind}
            sections={[{ title: kind ?? t('doors.components.all'), items: components, totalCount }]}
            renderItem={(component) => <ComponentListItem component={component} />}
            onEndReached={() => loadMore(components.length)}
            header={kindOptions.length > 0 ? kindFilter : undefined}
            emptyState={emptyState}
          />
          {totalCount > 0 && createAction && <FloatingAction {...createAction} />}
        </>
      )}
    </QueryContent>
  );
}
