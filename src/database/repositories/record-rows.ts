import type { SQL } from 'drizzle-orm';

import type { Entity } from '@/server/src/rules/enums';
import type { SyncRecord } from '@/src/domain/field-values';

import { isInList, replaceRows } from '../bulk-statements';
import { getDerivedColumns } from '../derived-columns';
import type { QueryExecutor } from '../local-database';
import { tablesByEntity } from '../schema/records';

export type RecordTable = (typeof tablesByEntity)[Entity];

export type RecordFilter = (table: RecordTable) => SQL | undefined;

export async function findRecordRows(
  executor: QueryExecutor,
  entity: Entity,
  ids: string[],
): Promise<Map<string, SyncRecord>> {
  const table = tablesByEntity[entity];
  const rows = await executor.select().from(table).where(isInList(table.id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

export async function findRecordRow(
  executor: QueryExecutor,
  entity: Entity,
  id: string,
): Promise<SyncRecord | undefined> {
  const rowsById = await findRecordRows(executor, entity, [id]);
  return rowsById.get(id);
}

export async function listRecordIds(
  executor: QueryExecutor,
  entity: Entity,
  filter: RecordFilter,
): Promise<string[]> {
  const table = tablesByEntity[entity];
  const rows = await executor.select({ id: table.id }).from(table).where(filter(table));
  return rows.map((row) => row.id);
}

/** `isPending` and `isStale` are false unless a record sets them. */
export function saveRecordRows(
  executor: QueryExecutor,
  entity: Entity,
  records: SyncRecord[],
): Promise<void> {
  return replaceRows(executor, tablesByEntity[entity], records, (record) =>
    getDerivedColumns(entity, record),
  );
}

export async function deleteRecordRows(
  executor: QueryExecutor,
  entity: Entity,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) {
    const table = tablesByEntity[entity];
    await executor.delete(table).where(isInList(table.id, ids));
  }
}
