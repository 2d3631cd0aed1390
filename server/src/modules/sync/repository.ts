import { type Column, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Row, Scope } from './rows.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { tablesByEntity } from '../../database/schema/records.ts';
import { scopes } from '../../database/schema/scopes.ts';
import type { Entity } from '../../rules/enums.ts';

/** Like `inArray`, with one parameter for any number of ids. */
export function matchIds(column: Column, ids: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...ids])}::uuid[])`;
}

export function getColumn(entity: Entity, field: string): Column {
  const column = getTableColumns<PgTable>(tablesByEntity[entity])[field];
  if (!column) {
    throw new Error(`Entity ${entity} has no column for field ${field}`);
  }
  return column;
}

/** Locks the scope row until the transaction ends. An unknown `scopeId` gets an empty property scope. */
export async function lockScope(transaction: QueryExecutor, scopeId: string): Promise<Scope> {
  const [scope] = await transaction
    .insert(scopes)
    .values({ id: scopeId, kind: 'property' })
    .onConflictDoUpdate({ target: scopes.id, set: { kind: sql`${scopes.kind}` } })
    .returning();
  if (!scope) {
    throw new Error(`The upsert of scope ${scopeId} returned no row`);
  }
  return scope;
}

/** Stores the counters, or removes a scope that `lockScope` inserted and that received no property. */
export async function saveScope(transaction: QueryExecutor, { id, kind, ...counters }: Scope): Promise<void> {
  if (kind === 'property' && counters.lastChangeSeq === 0) {
    await transaction.delete(scopes).where(eq(scopes.id, id));
  } else {
    await transaction.update(scopes).set(counters).where(eq(scopes.id, id));
  }
}

export async function selectRows<E extends Entity>(
  executor: QueryExecutor,
  entity: E,
  condition: SQL | undefined,
): Promise<Row<E>[]> {
  const table: PgTable = tablesByEntity[entity];
  // eslint-disable-next-line @typescript-eslint/consistent-type-assertions -- Drizzle cannot infer the row type of a generic table.
  return (await executor.select().from(table).where(condition)) as Row<E>[];
}

/** Passes all rows as one JSON parameter, because a `VALUES` list is slow to build and has a parameter limit. */
export async function upsertRows<E extends Entity>(
  transaction: QueryExecutor,
  entity: E,
  rows: Row<E>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const table: PgTable = tablesByEntity[entity];
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([field]) => `"${toSnakeCase(field)}"`);
  const fieldDefinitions = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const assignments = columnNames.map((name) => `${name} = excluded.${name}`);

  const { rowCount } = await transaction.execute(sql`
    insert into ${table} (${sql.raw(columnNames.join())})
    select * from json_to_recordset(${JSON.stringify(rows)}) as source(${sql.raw(fieldDefinitions.join())})
    on conflict (id) do update set ${sql.raw(assignments.join())}
    where ${table}.scope_id = excluded.scope_id`);
  if (rowCount !== rows.length) {
    throw new Error(`A concurrent transaction inserted the same ${entity} id into another scope`);
  }
}
