import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { getColumn } from './repository.ts';
import { recordSchemas } from './schemas/records.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { tablesByEntity } from '../../database/schema/records.ts';
import { ENTITIES, type Entity } from '../../rules/enums.ts';

function buildFieldSelection(entity: Entity, field: string): string {
  const columnName = `"${toSnakeCase(field)}"`;
  const value = getColumn(entity, field).getSQLType().startsWith('timestamp')
    ? `to_char(${columnName} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : columnName;
  return `${value} as "${field}"`;
}

const ENTITY_SELECTIONS = ENTITIES.map((entity) => {
  const fields = Object.keys(recordSchemas[entity].shape);
  return { entity, selection: sql.raw(fields.map((field) => buildFieldSelection(entity, field)).join()) };
});

/** Returns each entity's matching records as a JSON array. PostgreSQL serializes them, off the event loop. */
export async function selectRecordsJson(
  executor: QueryExecutor,
  condition: SQL,
): Promise<Map<Entity, string>> {
  const queries = ENTITY_SELECTIONS.map(
    ({ entity, selection }) => sql`
      select ${entity} as entity, coalesce(json_agg(record), '[]')::text as records
      from (select ${selection} from ${tablesByEntity[entity]} where ${condition} order by change_seq) as record`,
  );
  const { rows } = await executor.execute<{ entity: Entity; records: string }>(
    sql.join(queries, sql` union all `),
  );
  return new Map(rows.map(({ entity, records }) => [entity, records]));
}
