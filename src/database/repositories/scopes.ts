import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '../local-database';
import { scopes } from '../schema/sync-state';

export async function findScope(
  executor: QueryExecutor,
  scopeId: string,
): Promise<typeof scopes.$inferSelect | undefined> {
  const [scope] = await executor.select().from(scopes).where(eq(scopes.id, scopeId));
  return scope;
}

/** Inserts the scope, or updates the given fields. */
export async function saveScope(executor: QueryExecutor, scope: typeof scopes.$inferInsert): Promise<void> {
  await executor.insert(scopes).values(scope).onConflictDoUpdate({ target: scopes.id, set: scope });
}
