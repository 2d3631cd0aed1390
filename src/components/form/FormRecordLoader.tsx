import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { MissingRecordScreen } from '../layout/MissingRecordScreen';

type Props<Data> = { query: UseQueryResult<Data | null>; children: (data: Data) => ReactElement };

/**
 * Passes a form the record as it was when the form opened. Those values are the base of the edit, and the form
 * keeps the user's input when another device changes or deletes the record.
 */
export function FormRecordLoader<Data>({ query, children }: Props<Data>): ReactElement {
  const [snapshot, setSnapshot] = useState<Data>();
  if (snapshot === undefined && query.data && !query.isFetching) {
    setSnapshot(query.data);
  }
  return snapshot === undefined ? <MissingRecordScreen query={query} /> : children(snapshot);
}
