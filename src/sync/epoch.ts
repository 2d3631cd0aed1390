import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';

import { WRITABLE_ENTITIES } from '@/server/src/rules/enums';
import { fetchScopes } from '@/src/api/sync-routes';
import type { QueryExecutor } from '@/src/database/local-database';
import { findDeviceValue, setDeviceValue } from '@/src/database/repositories/device-values';
import { setUploadState } from '@/src/database/repositories/local-files';
import { localFiles } from '@/src/database/schema/local-files';
import { outboxEntries, serverCopies } from '@/src/database/schema/outbox';
import { tablesByEntity } from '@/src/database/schema/records';
import { scopes } from '@/src/database/schema/sync-state';

import type { SyncContext } from './sync-context';

const EPOCH = { key: 'sync.epoch', schema: z.string() };

/** Returns the epoch that the device's data belongs to. A new device asks the server before its first push. */
export async function loadEpoch({ database, apiClient }: SyncContext): Promise<string> {
  const storedEpoch = await findDeviceValue(database, EPOCH);
  if (storedEpoch !== null) {
    return storedEpoch;
  }
  const { epoch } = await fetchScopes(apiClient);
  await setDeviceValue(database, EPOCH, epoch);
  return epoch;
}

/** The server was restored from a backup: send every retained entry and its file again, then pull everything. */
export async function adoptEpoch(transaction: QueryExecutor, epoch: string): Promise<void> {
  await transaction.update(outboxEntries).set({ acknowledgedAt: null });
  await transaction.delete(serverCopies);
  await transaction.update(scopes).set({ cursor: null, lastChangeSeq: null });

  const recordIdColumn = { id: outboxEntries.recordId };
  for (const entity of WRITABLE_ENTITIES) {
    const table = tablesByEntity[entity];
    const recordIds = transaction
      .select(recordIdColumn)
      .from(outboxEntries)
      .where(eq(outboxEntries.entity, entity));
    await transaction.update(table).set({ isPending: true }).where(inArray(table.id, recordIds));
  }

  const createdIds = transaction
    .select(recordIdColumn)
    .from(outboxEntries)
    .where(eq(outboxEntries.isCreate, true));
  await setUploadState(transaction, 'pending', [
    eq(localFiles.uploadState, 'uploaded'),
    inArray(localFiles.recordId, createdIds),
  ]);
  await setDeviceValue(transaction, EPOCH, epoch);
}
