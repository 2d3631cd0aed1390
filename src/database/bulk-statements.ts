import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { FieldValues } from '@/src/domain/field-values';

import type { QueryExecutor } from './local-database';

// These statements take their values as one JSON parameter. Drizzle's builders bind one parameter per value,
// which is slow for thousands of rows and fails at SQLite's parameter limit.

export function isInList(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts `rows` in order, replacing rows with the same key. A missing field takes its column's default.
 * `getComputedFields` adds fields to a row without the cost of copying it.
 */
export async function replaceRows(
  executor: QueryExecutor,
  table: SQLiteTable,
  rows: readonly FieldValues[],
  getComputedFields: (row: FieldValues) => FieldValues = () => ({}),
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const fields = Object.keys(getTableColumns(table));
  const valueArrays = rows.map((row) => {
    const computedFields = getComputedFields(row);
    return fields.map((field) => computedFields[field] ?? row[field]);
  });
  const columnList = sql.raw(fields.map((field) => `"${toSnakeCase(field)}"`).join());
  const valueList = sql.raw(fields.map((_field, index) => `value ->> '$[${index}]'`).join());
  // Materializing each row as JSONB halves the time, because SQLite then reads its JSON text only once.
  await executor.run(sql`
    insert or replace into ${table} (${columnList})
    with parsed as materialized (select jsonb(value) as value from json_each(${JSON.stringify(valueArrays)}))
    select ${valueList} from parsed`);
}
