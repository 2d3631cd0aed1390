import { dismissConflictNotice, listConflictNotices } from '@/src/database/repositories/conflict-notices';
import { type ConflictedRecord, listConflictedRecords } from '@/src/database/repositories/conflicted-records';
import { revisions, type RowByEntity, tablesByEntity } from '@/src/database/schema/records';
import { conflictNotices } from '@/src/database/schema/sync-state';

import { type Action, useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useRuntime } from './useRuntime';

/** Returns the record's revisions whose conflict the user has not dismissed. */
export function useConflictRevisions(recordId: string): RowByEntity['revision'][] {
  const query = useDatabaseQuery({
    key: ['conflictRevisions', recordId],
    tables: [conflictNotices, revisions],
    read: (executor) => listConflictNotices(executor, { recordId }),
  });
  return query.data ?? [];
}

export function useConflictedRecords(propertyId?: string): ConflictedRecord[] {
  const query = useDatabaseQuery({
    key: ['conflictedRecords', propertyId],
    tables: [conflictNotices, ...Object.values(tablesByEntity)],
    read: (executor) => listConflictedRecords(executor, propertyId),
  });
  return query.data ?? [];
}

export function useDismissConflicts(): Action<{ id: string }[]> {
  const { database } = useRuntime();
  return useAction((conflictRevisions) =>
    database.runTransaction(async (transaction) => {
      for (const { id } of conflictRevisions) {
        await dismissConflictNotice(transaction, id);
      }
    }),
  );
}
