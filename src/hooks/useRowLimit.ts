import { useState } from 'react';

const PAGE_SIZE = 50;

/** Lets a picker search and page in SQL, when there are too many options to load. */
export type ExternalSearch = { onChangeText: (searchText: string) => void; onEndReached: () => void };

type RowLimit = { limit: number; loadMore: (loadedRowCount: number) => void };

/** The SQL limit of a list. It grows by one page whenever a full list is scrolled to its end. */
export function useRowLimit(): RowLimit {
  const [limit, setLimit] = useState(PAGE_SIZE);

  function loadMore(loadedRowCount: number): void {
    if (loadedRowCount >= limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return { limit, loadMore };
}
