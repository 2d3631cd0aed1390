import type { WritableEntity } from '@/server/src/rules/enums';
import { groupByKey } from '@/server/src/rules/group-by';
import type { SyncRecord } from '@/src/domain/field-values';
import { isHistoryEntity } from '@/src/domain/history';
import { getPropertyPath, getRecordPath } from '@/src/domain/routes';
import { getTicketPath } from '@/src/domain/tickets';

import { listConflictNotices } from './conflict-notices';
import { findRecordRows } from './record-rows';
import { findRecordsByReference } from './references';
import type { QueryExecutor } from '../local-database';
import type { RowByEntity } from '../schema/records';

export type ConflictedRecord = {
  entity: WritableEntity;
  record: SyncRecord;
  revisions: RowByEntity['revision'][];
  /** Null when no screen shows the record's history. */
  path: string | null;
};

function getHistoryPath({ entity, scopeId, recordId }: RowByEntity['revision']): string | null {
  if (!isHistoryEntity(entity)) {
    return null;
  }
  return entity === 'property'
    ? getPropertyPath(scopeId, 'details')
    : getRecordPath(scopeId, entity, recordId);
}

/** Returns the records with an undismissed conflict, newest first, in one scope or in all. */
export async function listConflictedRecords(
  executor: QueryExecutor,
  scopeId?: string,
): Promise<ConflictedRecord[]> {
  const notices = await listConflictNotices(executor, { scopeId });
  const recordsById = await findRecordsByReference(executor, notices);
  const scopeIds = notices.map((notice) => notice.scopeId);
  const propertiesById = await findRecordRows(executor, 'property', scopeIds);

  return [...groupByKey(notices, (notice) => notice.recordId)].flatMap(([recordId, revisions]) => {
    const [revision] = revisions;
    const record = recordsById.get(recordId);
    const supportPath =
      record?.kind === 'support' && record.propertyId === null && !record.deletedAt
        ? getTicketPath({ id: recordId, propertyId: null })
        : null;
    const isVisible = record?.deletedAt === null && propertiesById.get(revision.scopeId)?.deletedAt === null;
    return record
      ? {
          entity: revision.entity,
          record,
          revisions,
          path: isVisible ? getHistoryPath(revision) : supportPath,
        }
      : [];
  });
}
