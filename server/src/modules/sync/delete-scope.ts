import { eq } from 'drizzle-orm';

import { loadScopeRows, type ScopeWrite, writeScope } from './write-scope.ts';
import type { AppContext } from '../../context.ts';
import { scopes } from '../../database/schema/scopes.ts';

/** Deletes the scope with all its records, and returns their storage keys. */
export async function deleteScopeRows(write: ScopeWrite): Promise<string[]> {
  const fileRows = [...(await loadScopeRows(write, 'photo')), ...(await loadScopeRows(write, 'document'))];
  await write.transaction.delete(scopes).where(eq(scopes.id, write.state.scope.id));
  return fileRows.flatMap((row) => row.storageKey ?? []);
}

/** Runs `deleteRows` under the scope lock and, after commit, deletes the files whose keys it returns. */
export async function deleteRowsAndFiles(
  context: AppContext,
  scopeId: string,
  deleteRows: (write: ScopeWrite) => Promise<string[]>,
): Promise<void> {
  for (const storageKey of await writeScope(context, scopeId, deleteRows)) {
    await context.fileStore.deleteFile(storageKey);
  }
}

export function deleteScope(context: AppContext, scopeId: string): Promise<void> {
  return deleteRowsAndFiles(context, scopeId, deleteScopeRows);
}
