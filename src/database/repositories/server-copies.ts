import { and, eq, type SQL } from 'drizzle-orm';

import type { WritableEntity } from '@/server/src/rules/enums';
import type { SyncRecord } from '@/src/domain/field-values';

import { isInList, replaceRows } from '../bulk-statements';
import type { QueryExecutor } from '../local-database';
import { serverCopies } from '../schema/outbox';

function isCopyOf(entity: WritableEntity, recordIds: string[]): SQL | undefined {
  return and(eq(serverCopies.entity, entity), isInList(serverCopies.recordId, recordIds));
}

export async function findServerCopies(
  executor: QueryExecutor,
  entity: WritableEntity,
  recordIds: string[],
): Promise<Map<string, SyncRecord>> {
  const rows = await executor.select().from(serverCopies).where(isCopyOf(entity, recordIds));
  return new Map(rows.map((row) => [row.recordId, row.record]));
}

export function saveServerCopies(
  executor: QueryExecutor,
  entity: WritableEntity,
  records: SyncRecord[],
): Promise<void> {
  const rows = records.map((record) => ({ entity, recordId: record.id, record }));
  return replaceRows(executor, serverCopies, rows);
}

export async function deleteServerCopies(
  executor: QueryExecutor,
  entity: WritableEntity,
  recordIds: string[],
): Promise<void> {
  await executor.delete(serverCopies).where(isCopyOf(entity, recordIds));
}
