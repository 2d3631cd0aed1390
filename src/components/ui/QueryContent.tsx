import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorStateView } from './ErrorStateView';
import { SkeletonList } from './SkeletonList';

type Props<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryContent<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? <ErrorStateView onRetry={query.refetch} /> : <SkeletonList />;
}
