import { eq, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { canReadScope } from './access.ts';
import { requireCurrentEpoch } from './epoch.ts';
import { getColumn } from './repository.ts';
import type { Scope } from './rows.ts';
import type { PullQuery } from './schemas/protocol.ts';
import { recordSchemas } from './schemas/records.ts';
import type { AppContext } from '../../context.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { tablesByEntity } from '../../database/schema/records.ts';
import { scopes } from '../../database/schema/scopes.ts';
import { ApiError } from '../../errors.ts';
import { ENTITIES, type Entity } from '../../rules/enums.ts';
import type { User } from '../auth/authenticate.ts';

/** The width of a page's `changeSeq` range, and so its maximum record count. */
export const PULL_PAGE_SIZE = 2000;

const CURSOR_PATTERN = /^(\d{1,15})\.(\d{1,15})$/;

/** `initialChangeSeq` is the scope's counter when the client began its pull from the beginning. */
type Cursor = { changeSeq: number; initialChangeSeq: number };

type PageRange = { scopeId: string; afterChangeSeq: number; throughChangeSeq: number };

function resolveCursor(scope: Scope, since: string | undefined): Cursor {
  if (since === undefined) {
    return { changeSeq: 0, initialChangeSeq: scope.lastChangeSeq };
  }
  const match = CURSOR_PATTERN.exec(since);
  if (!match) {
    throw new ApiError('invalid_request', `since ${since} is not a cursor`);
  }
  const cursor = { changeSeq: Number(match[1]), initialChangeSeq: Number(match[2]) };
  // A client never received a record that was already deleted at initialChangeSeq, so it needs no tombstone.
  const knownChangeSeq = Math.max(cursor.changeSeq, cursor.initialChangeSeq);
  if (knownChangeSeq < scope.lastPurgedChangeSeq || knownChangeSeq > scope.lastChangeSeq) {
    throw new ApiError(
      'cursor_purged',
      `since ${since} is outside the retained history of scope ${scope.id}`,
    );
  }
  return cursor;
}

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

async function selectChangesJson(
  transaction: QueryExecutor,
  { scopeId, afterChangeSeq, throughChangeSeq }: PageRange,
): Promise<string> {
  const queries = ENTITY_SELECTIONS.map(
    ({ entity, selection }) => sql`
      select ${entity} as entity, coalesce(json_agg(record), '[]')::text as records
      from (
        select ${selection}
        from ${tablesByEntity[entity]}
        where scope_id = ${scopeId} and change_seq > ${afterChangeSeq} and change_seq <= ${throughChangeSeq}
        order by change_seq
      ) as record`,
  );
  const { rows } = await transaction.execute<{ entity: Entity; records: string }>(
    sql.join(queries, sql` union all `),
  );
  return `{${rows.map(({ entity, records }) => `"${entity}":${records}`).join()}}`;
}

/** Returns a `PullResponse` as JSON text. PostgreSQL serializes the records, which keeps the event loop free. */
export async function pullChanges(
  { config, database }: AppContext,
  user: User,
  { scopeId, since, epoch }: PullQuery,
): Promise<string> {
  await requireCurrentEpoch(database, epoch);

  // The access check, the counters and the records must come from one snapshot.
  return database.transaction(
    async (transaction) => {
      const [scope] = await transaction.select().from(scopes).where(eq(scopes.id, scopeId));
      if (!scope || !(await canReadScope({ config, database: transaction }, user, scopeId))) {
        throw new ApiError('not_a_member', `User ${user.id} is not a member of scope ${scopeId}`);
      }
      const { lastChangeSeq } = scope;
      const { changeSeq: afterChangeSeq, initialChangeSeq } = resolveCursor(scope, since);
      const throughChangeSeq = Math.min(afterChangeSeq + PULL_PAGE_SIZE, lastChangeSeq);
      const changes = await selectChangesJson(transaction, { scopeId, afterChangeSeq, throughChangeSeq });
      const cursor = `${throughChangeSeq}.${initialChangeSeq}`;
      const hasMore = throughChangeSeq < lastChangeSeq;
      return `{"changes":${changes},"cursor":"${cursor}","lastChangeSeq":${lastChangeSeq},"hasMore":${hasMore}}`;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
