import { eq } from 'drizzle-orm';

import type { Row } from './rows.ts';
import { loadScopeRows, type ScopeWrite, writeScope } from './write-scope.ts';
import type { AppContext } from '../../context.ts';
import { scopes } from '../../database/schema/scopes.ts';
import type { Entity } from '../../rules/enums.ts';

export function listStorageKeys(rows: Row<Entity>[]): string[] {
  return rows.flatMap((row) => ('storageKey' in row && row.storageKey ? [row.storageKey] : []));
}

/** Deletes the scope with all its records, and returns their storage keys. */
export async function deleteScopeRows(write: ScopeWrite): Promise<string[]> {
  const fileRows = [...(await loadScopeRows(write, 'photo')), ...(await loadScopeRows(write, 'document'))];
  await write.transaction.delete(scopes).where(eq(scopes.id, write.state.scope.id));
  return listStorageKeys(fileRows);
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
