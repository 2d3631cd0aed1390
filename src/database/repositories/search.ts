import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { matchesSearch, splitSearchTerms } from '@/src/domain/search-terms';

import { listDerivedTickets } from './derived-tickets';
import { type GroupEntity, type GroupPaging, readRecordGroup, type RecordGroup } from './record-groups';
import { TICKET_COUNT_TABLES } from './tickets';
import { buildSearchCondition } from '../derived-columns';
import type { QueryExecutor } from '../local-database';
import { tablesByEntity } from '../schema/records';

/** In the order of equally good matches. */
const SEARCH_ENTITIES: GroupEntity[] = ['door', 'component', 'document', 'measure', 'ticket'];

export const SEARCH_TABLES = [
  ...SEARCH_ENTITIES.map((entity) => tablesByEntity[entity]),
  ...TICKET_COUNT_TABLES,
];

/** The screens put these before a measure or certificate number, but the stored text lacks them. */
const NUMBER_PREFIX_PATTERN = /(^|\s)(vkf|aeai|aicaa|no\.?|nr\.?|n[.°º]|#)\s*(?=\d)/gi;

/** Whole words rank before word prefixes. Within each, the start of the record's name ranks first. */
function buildRank(searchText: SQLiteColumn, phrase: string): SQL<number> {
  return sql`case instr(${searchText}, ${` ${phrase} `})
    when 0 then case instr(${searchText}, ${` ${phrase}`}) when 0 then 4 when 1 then 2 else 3 end
    when 1 then 0
    else 1 end`;
}

function getBestRank({ records }: RecordGroup): number {
  return records[0]?.rank ?? 0;
}

/** The ticket of a failed inspection has no row until the inspection has synced. */
async function addDerivedTickets(
  executor: QueryExecutor,
  propertyId: string,
  searchText: string,
  group: RecordGroup,
): Promise<RecordGroup> {
  const derivedRecords = (await listDerivedTickets(executor))
    .filter((ticket) => ticket.propertyId === propertyId && matchesSearch(ticket.searchText, searchText))
    .map((ticket) => ({ ...ticket, entity: 'ticket', rank: 0 }) as const);
  return {
    ...group,
    records: [...derivedRecords, ...group.records],
    totalCount: derivedRecords.length + group.totalCount,
  };
}

/** Returns the records that contain every term of `input`, the group with the best match first. */
export async function searchRecords(
  executor: QueryExecutor,
  propertyId: string,
  input: string,
  paging: GroupPaging,
): Promise<RecordGroup[]> {
  const terms = splitSearchTerms(input.replace(NUMBER_PREFIX_PATTERN, ' '));
  if (terms.length === 0) {
    return [];
  }
  const phrase = terms.join(' ');
  const groups: RecordGroup[] = [];
  for (const entity of SEARCH_ENTITIES) {
    const { searchText } = tablesByEntity[entity];
    const condition = buildSearchCondition(searchText, phrase);
    const group = await readRecordGroup(
      executor,
      propertyId,
      { entity, condition, rank: buildRank(searchText, phrase) },
      paging,
    );
    groups.push(entity === 'ticket' ? await addDerivedTickets(executor, propertyId, phrase, group) : group);
  }
  return groups
    .filter((group) => group.totalCount > 0)
    .sort((first, second) => getBestRank(first) - getBestRank(second));
}
