import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { NotFoundScreen } from './NotFoundScreen';
import { PageHeader } from './PageHeader';
import { ScreenContainer } from './ScreenContainer';
import { ErrorStateView } from '../ui/ErrorStateView';
import { SkeletonList } from '../ui/SkeletonList';

type Props = { query: UseQueryResult };

/** The loading, error or not-found screen of a query that has no record to show. */
export function MissingRecordScreen({ query }: Props): ReactElement {
  if (query.data === null) {
    return <NotFoundScreen />;
  }
  return (
    <ScreenContainer>
      <PageHeader />
      {query.isError ? <ErrorStateView onRetry={query.refetch} /> : <SkeletonList />}
    </ScreenContainer>
  );
}
