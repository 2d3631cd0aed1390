import { eq, sql } from 'drizzle-orm';

import { canReadScope } from './access.ts';
import { requireCurrentEpoch } from './epoch.ts';
import { selectRecordsJson } from './records-json.ts';
import type { Scope } from './rows.ts';
import type { PullQuery } from './schemas/protocol.ts';
import type { AppContext } from '../../context.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { scopes } from '../../database/schema/scopes.ts';
import { ApiError } from '../../errors.ts';
import type { User } from '../auth/authenticate.ts';

/** The width of a page's `changeSeq` range, and so its maximum record count. */
export const PULL_PAGE_SIZE = 5000;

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

async function selectChangesJson(
  transaction: QueryExecutor,
  { scopeId, afterChangeSeq, throughChangeSeq }: PageRange,
): Promise<string> {
  const jsonByEntity = await selectRecordsJson(
    transaction,
    sql`scope_id = ${scopeId} and change_seq > ${afterChangeSeq} and change_seq <= ${throughChangeSeq}`,
  );
  return `{${[...jsonByEntity].map(([entity, json]) => `"${entity}":${json}`).join()}}`;
}

/** Returns a `PullResponse` as JSON text. */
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
