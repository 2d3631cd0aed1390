import { and, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Entity } from '@/server/src/rules/enums';
import { getLabelSortKey } from '@/server/src/rules/sorting';
import { foldText } from '@/server/src/rules/text';
import type { FieldValues } from '@/src/domain/field-values';
import { splitSearchTerms } from '@/src/domain/search-terms';

const SEARCH_FIELDS_BY_ENTITY: Partial<Record<Entity, string[]>> = {
  measure: ['title', 'measureNumber', 'floor', 'room'],
  document: ['title', 'certificateNo'],
  component: ['name', 'kind', 'manufacturer', 'location'],
  door: ['label', 'floor', 'room', 'cylinderNo', 'fireRating'],
  ticket: ['title', 'description'],
};

const SORT_FIELD_BY_ENTITY: Partial<Record<Entity, string>> = {
  document: 'title',
  component: 'name',
  zone: 'name',
  door: 'label',
  keyGroup: 'name',
};

/** SQLite can neither ignore accents nor sort numbers inside text, so both keys are stored with the row. */
export function getDerivedColumns(
  entity: Entity,
  record: FieldValues,
): { searchText?: string; sortKey?: string } {
  const searchFields = SEARCH_FIELDS_BY_ENTITY[entity];
  const sortField = SORT_FIELD_BY_ENTITY[entity];
  return {
    // Every word is between two spaces, so that search can recognize a whole word.
    searchText: searchFields && foldText(` ${searchFields.map((field) => record[field]).join(' ')} `),
    sortKey: sortField && getLabelSortKey(String(record[sortField])),
  };
}

/** Matches the rows whose `searchText` contains every term of `input`. Unlike LIKE, instr has no wildcards. */
export function buildSearchCondition(searchText: SQLiteColumn, input = ''): SQL | undefined {
  return and(...splitSearchTerms(input).map((term) => sql`instr(${searchText}, ${term}) > 0`));
}
