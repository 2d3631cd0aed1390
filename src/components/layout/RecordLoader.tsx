import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from './MissingRecordScreen';

type Props<Data> = {
  /** Yields null when the record does not exist or is deleted. */
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactElement;
};

export function RecordLoader<Data>({ query, children }: Props<Data>): ReactElement {
  return query.data ? children(query.data) : <MissingRecordScreen query={query} />;
}
