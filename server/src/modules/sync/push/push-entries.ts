import { and, eq, sql } from 'drizzle-orm';

import { findCallerRole } from './authorize.ts';
import type { PushContext, RejectionCode } from './entity-rules.ts';
import { evaluateEntry } from './evaluate.ts';
import { loadEntryRows } from './load.ts';
import { enqueueNotifications } from './notifications.ts';
import type { AppContext } from '../../../context.ts';
import type { QueryExecutor } from '../../../database/connection.ts';
import { appliedEntries } from '../../../database/schema/scopes.ts';
import { STATUS_BY_ERROR_CODE } from '../../../errors.ts';
import type { User } from '../../auth/authenticate.ts';
import { hasReadAccess } from '../access.ts';
import { requireCurrentEpoch } from '../epoch.ts';
import { matchIds } from '../repository.ts';
import { convertToRecord } from '../rows.ts';
import type { PushEntry, PushRequest, PushResult } from '../schemas/protocol.ts';
import { writeScope } from '../write-scope.ts';

async function selectAppliedEntryIds(
  transaction: QueryExecutor,
  userId: string,
  entries: PushEntry[],
): Promise<Set<string>> {
  const entryIds = entries.map((entry) => entry.id);
  const rows = await transaction
    .select({ entryId: appliedEntries.entryId })
    .from(appliedEntries)
    .where(and(eq(appliedEntries.userId, userId), matchIds(appliedEntries.entryId, entryIds)));
  return new Set(rows.map((row) => row.entryId));
}

async function insertAppliedEntryIds(
  transaction: QueryExecutor,
  userId: string,
  entryIds: Set<string>,
): Promise<void> {
  await transaction
    .insert(appliedEntries)
    .select(sql`select ${userId}::uuid, unnest(${sql.param([...entryIds])}::uuid[])`)
    .onConflictDoNothing();
}

function buildResult(entry: PushEntry, code: RejectionCode | null, context: PushContext): PushResult {
  const row = context.state.findRow(entry.entity, entry.recordId);
  const isReadable = hasReadAccess(findCallerRole(context), context.state.getPropertyDeletedAt());
  const record = row && isReadable ? convertToRecord(entry.entity, row) : null;
  return code
    ? { entryId: entry.id, status: STATUS_BY_ERROR_CODE[code], code, record }
    : { entryId: entry.id, status: 200, record };
}

/** Applies the entries in order in one transaction. Entries after a version conflict get no result. */
export async function pushEntries(
  context: AppContext,
  user: User,
  { scopeId, epoch, entries }: PushRequest,
): Promise<PushResult[]> {
  await requireCurrentEpoch(context.database, epoch);

  return writeScope(context, scopeId, async (write) => {
    const appliedEntryIds = await selectAppliedEntryIds(write.transaction, user.id, entries);
    await loadEntryRows(write, entries);

    const pushContext = { config: context.config, user, state: write.state };
    const results: PushResult[] = [];
    for (const entry of entries) {
      const code = appliedEntryIds.has(entry.id) ? null : evaluateEntry(entry, pushContext);
      results.push(buildResult(entry, code, pushContext));
      if (code === 'version_conflict') {
        break;
      }
      if (code === null) {
        appliedEntryIds.add(entry.id);
      }
    }

    await insertAppliedEntryIds(write.transaction, user.id, appliedEntryIds);
    await enqueueNotifications(write.transaction, pushContext);
    return results;
  });
}
