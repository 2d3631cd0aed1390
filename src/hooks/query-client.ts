import { QueryClient } from '@tanstack/react-query';

import type { LocalDatabase } from '@/src/database/local-database';
import { createCoalescedTask } from '@/src/sync/coalesced-task';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // SQLite is the cache and is available offline. Without `gcTime: 0` a form could open on an outdated row.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Refetches each query when one of its tables changes. Changes during a refetch share the next one, so a burst of
 * writes neither floods the database nor cancels every read. Returns the function that unsubscribes.
 */
export function subscribeQueriesToDatabase(queryClient: QueryClient, database: LocalDatabase): () => void {
  let changedTableNames = new Set<string>();
  const refetchTask = createCoalescedTask(() => {
    const tableNames = changedTableNames;
    changedTableNames = new Set();
    return queryClient.invalidateQueries({
      predicate: ({ meta }) => meta?.tableNames.some((tableName) => tableNames.has(tableName)) ?? false,
    });
  });

  return database.subscribeToChanges((tableNames) => {
    tableNames.forEach((tableName) => changedTableNames.add(tableName));
    void refetchTask.requestRun();
  });
}
