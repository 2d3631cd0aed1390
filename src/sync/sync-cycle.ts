import type { Invitation, ScopesResponse } from '@/src/api/generated/types.gen';
import { fetchScopes } from '@/src/api/sync-routes';
import type { QueryExecutor } from '@/src/database/local-database';
import { listInvitations, replaceInvitations } from '@/src/database/repositories/invitations';
import { listPendingScopeIds } from '@/src/database/repositories/outbox';
import { findScope } from '@/src/database/repositories/scopes';
import { isSameValue } from '@/src/domain/field-values';

import { adoptEpoch, loadEpoch } from './epoch';
import { resumeRestoredUploads } from './files/upload-attempt';
import { pullScope } from './pull';
import { purgeOncePerDay } from './purge';
import { pushScope } from './push';
import { removeUnlistedScopes } from './record-removal';
import { deleteCompletedRetries } from './rejections';
import type { SyncContext } from './sync-context';

async function storeInvitations(transaction: QueryExecutor, invitations: Invitation[]): Promise<void> {
  if (!isSameValue(await listInvitations(transaction), invitations)) {
    await replaceInvitations(transaction, invitations);
  }
}

/**
 * Pushes every scope, lists the scopes, and pulls those that changed.
 * A failing scope does not block the others; the first failure is thrown at the end.
 */
export async function runSyncCycle(
  context: SyncContext,
  onScopesListed: (scopes: ScopesResponse['scopes']) => void,
): Promise<void> {
  const { database, apiClient } = context;
  const errors: unknown[] = [];
  const epoch = await loadEpoch(context);

  for (const scopeId of await listPendingScopeIds(database)) {
    await pushScope(context, scopeId, epoch).catch((error: unknown) => errors.push(error));
  }

  const { scopes, invitations, serverTime, epoch: serverEpoch } = await fetchScopes(apiClient);
  if (serverEpoch !== epoch) {
    await database.runTransaction((transaction) => adoptEpoch(transaction, serverEpoch));
    return runSyncCycle(context, onScopesListed);
  }
  const scopeIds = scopes.map((scope) => scope.id);
  await database.runTransaction(async (transaction) => {
    await storeInvitations(transaction, invitations);
    await removeUnlistedScopes(transaction, scopeIds);
  });
  onScopesListed(scopes);

  for (const { id, lastChangeSeq } of scopes) {
    const storedScope = await findScope(database, id);
    if (storedScope?.lastChangeSeq !== lastChangeSeq) {
      await pullScope(context, id, epoch).catch((error: unknown) => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }

  await resumeRestoredUploads(database);
  await deleteCompletedRetries(database);
  await purgeOncePerDay(database, serverTime);
}
