import { and, asc, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { isInList } from '../bulk-statements';
import type { QueryExecutor } from '../local-database';
import {
  components,
  documents,
  doors,
  measures,
  type RowByEntity,
  tablesByEntity,
  tickets,
} from '../schema/records';

/** A row of a list that mixes entities. */
export type GroupedRecord =
  | ({ entity: 'door' } & RowByEntity['door'])
  | ({ entity: 'component' } & RowByEntity['component'])
  | ({ entity: 'document' } & RowByEntity['document'])
  | ({ entity: 'measure' } & RowByEntity['measure'])
  | ({ entity: 'ticket' } & Omit<RowByEntity['ticket'], 'searchText' | 'isStale'>);

export type GroupEntity = GroupedRecord['entity'];

export type RecordGroup = {
  entity: GroupEntity;
  records: (GroupedRecord & { rank: number })[];
  totalCount: number;
};

/** The selected group has up to `limit` records, and every other group a short preview. */
export type GroupPaging = { selectedEntity: GroupEntity | null; limit: number };

/** Records with a lower `rank` come first. */
type GroupQuery = { entity: GroupEntity; condition: SQL | undefined; rank?: SQL<number> };

const PREVIEW_RECORD_COUNT = 4;

const ORDER_BY_ENTITY: Record<GroupEntity, SQL> = {
  door: asc(doors.sortKey),
  component: asc(components.sortKey),
  document: asc(documents.sortKey),
  measure: desc(measures.createdAt),
  ticket: desc(tickets.createdAt),
};

async function listRecordsByIds(
  executor: QueryExecutor,
  entity: GroupEntity,
  ids: string[],
): Promise<GroupedRecord[]> {
  const condition = isInList(tablesByEntity[entity].id, ids);
  // One case per table, because the compiler cannot relate a union of tables to the union of their rows.
  switch (entity) {
    case 'door':
      return (await executor.select().from(doors).where(condition)).map((row) => ({ ...row, entity }));
    case 'component':
      return (await executor.select().from(components).where(condition)).map((row) => ({ ...row, entity }));
    case 'document':
      return (await executor.select().from(documents).where(condition)).map((row) => ({ ...row, entity }));
    case 'measure':
      return (await executor.select().from(measures).where(condition)).map((row) => ({ ...row, entity }));
    case 'ticket':
      return (await executor.select().from(tickets).where(condition)).map((row) => ({ ...row, entity }));
  }
}

export async function readRecordGroup(
  executor: QueryExecutor,
  propertyId: string,
  { entity, condition, rank = sql`0` }: GroupQuery,
  { selectedEntity, limit }: GroupPaging,
): Promise<RecordGroup> {
  const table = tablesByEntity[entity];
  const isMatch = and(eq(table.propertyId, propertyId), isNull(table.deletedAt), condition);
  const pageSize = entity === selectedEntity ? limit : PREVIEW_RECORD_COUNT;
  // Selecting only the rowid lets SQLite rank the matches within a covering index.
  const page = executor
    .select({ rowId: sql`rowid`.as('match_rowid'), rank: rank.as('match_rank') })
    .from(table)
    .where(isMatch)
    .orderBy((columns) => [columns.rank, ORDER_BY_ENTITY[entity]])
    .limit(pageSize)
    .as('page');
  const matches = await executor
    .select({ id: table.id, rank: page.rank })
    .from(page)
    .innerJoin(table, sql`${table}.rowid = ${page.rowId}`)
    .orderBy(asc(page.rank), ORDER_BY_ENTITY[entity]);
  if (matches.length === 0) {
    return { entity, records: [], totalCount: 0 };
  }
  const rows = await listRecordsByIds(
    executor,
    entity,
    matches.map(({ id }) => id),
  );
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const records = matches.flatMap((match) => {
    const row = rowsById.get(match.id);
    return row ? { ...row, rank: match.rank } : [];
  });
  return {
    entity,
    records,
    totalCount: matches.length < pageSize ? matches.length : await executor.$count(table, isMatch),
  };
}
