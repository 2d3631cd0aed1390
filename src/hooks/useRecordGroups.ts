import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { COVERAGE_TABLES, listCoveredRecords } from '@/src/database/repositories/certificate-coverage';
import type { GroupEntity, GroupPaging, RecordGroup } from '@/src/database/repositories/record-groups';
import { SEARCH_TABLES, searchRecords } from '@/src/database/repositories/search';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useRowLimit } from './useRowLimit';

export type GroupPagingState = GroupPaging & {
  selectEntity: (entity: GroupEntity | null) => void;
  loadMore: (loadedRowCount: number) => void;
};

export function useGroupPaging(initialEntity: GroupEntity | null = null): GroupPagingState {
  const [selectedEntity, selectEntity] = useState(initialEntity);
  return { ...useRowLimit(), selectedEntity, selectEntity };
}

/** `searchedText` is the input that `groups` belong to, which lags behind `input` while a query runs. */
type SearchResults = { groups: RecordGroup[]; searchedText: string };

export function useSearchResults(
  propertyId: string,
  input: string,
  { selectedEntity, limit }: GroupPaging,
): UseQueryResult<SearchResults> {
  const searchedText = input.trim();
  return useDatabaseQuery({
    key: ['search', propertyId, searchedText, selectedEntity, limit],
    tables: SEARCH_TABLES,
    keepsPreviousData: true,
    read: async (executor) => ({
      groups: await searchRecords(executor, propertyId, searchedText, { selectedEntity, limit }),
      searchedText,
    }),
  });
}

export function useCoveredRecords(
  propertyId: string,
  certificateId: string,
  { selectedEntity, limit }: GroupPaging,
): UseQueryResult<RecordGroup[]> {
  return useDatabaseQuery({
    key: ['coveredRecords', propertyId, certificateId, selectedEntity, limit],
    tables: COVERAGE_TABLES,
    keepsPreviousData: true,
    read: (executor) => listCoveredRecords(executor, propertyId, certificateId, { selectedEntity, limit }),
  });
}
