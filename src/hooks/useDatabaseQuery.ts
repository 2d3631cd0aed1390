import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { QueryExecutor } from '@/src/database/local-database';

import { useRuntime } from './useRuntime';

type DatabaseQueryOptions<Data> = {
  key: QueryKey;
  /** Every table that `read` uses. A write to one of them runs `read` again. */
  tables: readonly Table[];
  /** Runs while no write can. It returns null, never undefined, for a missing record. */
  read: (executor: QueryExecutor) => Promise<Data>;
  /** Shows the previous result while a changed filter or limit loads. */
  keepsPreviousData?: boolean;
};

export function useDatabaseQuery<Data>({
  key,
  tables,
  read,
  keepsPreviousData,
}: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: key,
    queryFn: () => database.runQueries(read),
    meta: { tableNames: tables.map(getTableName) },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
