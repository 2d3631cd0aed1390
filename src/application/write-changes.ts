import { saveScope } from '@/src/database/repositories/scopes';
import { getSessionUser } from '@/src/stores/session-store';
import { RecordWriter } from '@/src/sync/record-writer';

import type { AppRuntime } from './app-runtime';

/**
 * Runs `callback` in one transaction, then requests a sync. `scopeId` is the property's id, or for a support
 * ticket the id of the user who opened it. `callback` must read through `writer.transaction`.
 */
export async function writeChanges<Result>(
  { services, database, sessionStore, syncEngine }: AppRuntime,
  scopeId: string,
  callback: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  const options = { scopeId, userId: getSessionUser(sessionStore).id, generateId: services.generateId };
  const result = await database.runTransaction(async (transaction) => {
    const callbackResult = await callback(new RecordWriter(transaction, options));
    await saveScope(transaction, { id: scopeId });
    return callbackResult;
  });
  syncEngine.requestSync();
  return result;
}
