import dayjs from 'dayjs';
import { and, lt, not } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import type { Entity } from '@/server/src/rules/enums';
import { RETENTION_DAYS } from '@/server/src/rules/limits';
import { isInList } from '@/src/database/bulk-statements';
import type { LocalDatabase, QueryExecutor } from '@/src/database/local-database';
import { findDeviceValue, setDeviceValue } from '@/src/database/repositories/device-values';
import { listRecordIds } from '@/src/database/repositories/record-rows';
import { outboxEntries } from '@/src/database/schema/outbox';
import { keyGroupAccesses, photos, revisions } from '@/src/database/schema/records';

import { findRecordIds, removeRecords } from './record-removal';

const LAST_PURGED_AT = { key: 'sync.lastPurgedAt', schema: z.string() };

/** The server purges first, so that no record is restored after the device has deleted its photos. */
const PURGE_MARGIN_DAYS = 1;

/** Mirrors the server's purge. `serverTime` decides, because a fast device clock would purge too early. */
async function purgeDeletedRecords(transaction: QueryExecutor, serverTime: string): Promise<void> {
  const cutoff = dayjs(serverTime)
    .subtract(RETENTION_DAYS + PURGE_MARGIN_DAYS, 'day')
    .toISOString();
  const idsByEntity = await findRecordIds(transaction, (table) =>
    and(lt(table.deletedAt, cutoff), not(table.isPending)),
  );

  async function addDependents(entity: Entity, parentColumn: SQLiteColumn): Promise<void> {
    const parentIds = [...idsByEntity.values()].flat();
    const ids = await listRecordIds(transaction, entity, (table) =>
      and(isInList(parentColumn, parentIds), not(table.isPending)),
    );
    idsByEntity.set(entity, [...(idsByEntity.get(entity) ?? []), ...ids]);
  }

  await addDependents('photo', photos.parentId);
  await addDependents('keyGroupAccess', keyGroupAccesses.doorId);
  await addDependents('keyGroupAccess', keyGroupAccesses.keyGroupId);
  await addDependents('revision', revisions.recordId);
  await removeRecords(transaction, idsByEntity, 'record_deleted');
}

async function purgeAcknowledgedEntries(executor: QueryExecutor): Promise<void> {
  const cutoff = dayjs().subtract(RETENTION_DAYS, 'day').toISOString();
  await executor.delete(outboxEntries).where(lt(outboxEntries.acknowledgedAt, cutoff));
}

/** Call this only after a complete pull, which has delivered every restore. */
export async function purgeOncePerDay(database: LocalDatabase, serverTime: string): Promise<void> {
  const lastPurgedAt = await findDeviceValue(database, LAST_PURGED_AT);
  if (lastPurgedAt !== null && dayjs(lastPurgedAt).isSame(serverTime, 'day')) {
    return;
  }
  await database.runTransaction(async (transaction) => {
    await purgeDeletedRecords(transaction, serverTime);
    await purgeAcknowledgedEntries(transaction);
    await setDeviceValue(transaction, LAST_PURGED_AT, serverTime);
  });
}
