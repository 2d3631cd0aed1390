import dayjs from 'dayjs';
import { and, eq, lte, type SQL } from 'drizzle-orm';

import type { AppContext } from '../context.ts';
import { revisions, tablesByEntity } from '../database/schema/records.ts';
import { deleteRowsAndFiles, deleteScopeRows, listStorageKeys } from '../modules/sync/delete-scope.ts';
import { REFERENCE_FIELDS } from '../modules/sync/references.ts';
import { getColumn, matchIds, selectRows } from '../modules/sync/repository.ts';
import type { FieldValues, Row } from '../modules/sync/rows.ts';
import { loadScopeRows, type ScopeWrite } from '../modules/sync/write-scope.ts';
import { type Entity, WRITABLE_ENTITIES, type WritableEntity } from '../rules/enums.ts';
import { RETENTION_DAYS } from '../rules/limits.ts';

type PurgedRows = { entity: WritableEntity; rows: Row<WritableEntity>[] };

type IncomingReference = { entity: WritableEntity; condition: SQL | undefined; clearedValues?: FieldValues };

/** Returns, for each field that can reference one of the purged rows, the condition that matches it. */
function listIncomingReferences(purged: PurgedRows): IncomingReference[] {
  const ids = purged.rows.map((row) => row.id);
  return WRITABLE_ENTITIES.flatMap((entity) =>
    REFERENCE_FIELDS[entity]
      .filter((reference) => reference.entity === purged.entity)
      .map(({ field, typeField, clearedValues }) => {
        const hasTargetType = typeField ? eq(getColumn(entity, typeField), purged.entity) : undefined;
        return {
          entity,
          condition: and(matchIds(getColumn(entity, field), ids), hasTargetType),
          clearedValues,
        };
      }),
  );
}

/** Also invalidates the cursors that precede a deleted row. */
async function deleteRows<E extends Entity>(
  { transaction, state: { scope } }: ScopeWrite,
  entity: E,
  condition: SQL | undefined,
): Promise<Row<E>[]> {
  const scopedCondition = and(eq(tablesByEntity[entity].scopeId, scope.id), condition);
  const rows = await selectRows(transaction, entity, scopedCondition);
  await transaction.delete(tablesByEntity[entity]).where(scopedCondition);
  for (const { changeSeq } of rows) {
    scope.lastPurgedChangeSeq = Math.max(scope.lastPurgedChangeSeq, changeSeq);
  }
  return rows;
}

/** Deletes the matching rows, their revisions and, recursively, their children. */
async function purgeRows(
  write: ScopeWrite,
  entity: WritableEntity,
  condition: SQL | undefined,
): Promise<PurgedRows[]> {
  const rows = await deleteRows(write, entity, condition);
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map((row) => row.id);
  await deleteRows(write, 'revision', and(eq(revisions.entity, entity), matchIds(revisions.recordId, ids)));

  const purged = [{ entity, rows }];
  for (const reference of listIncomingReferences({ entity, rows })) {
    if (!reference.clearedValues) {
      purged.push(...(await purgeRows(write, reference.entity, reference.condition)));
    }
  }
  return purged;
}

async function clearIncomingReferences(write: ScopeWrite, purged: PurgedRows[]): Promise<void> {
  const references = purged.flatMap(listIncomingReferences).filter((reference) => reference.clearedValues);
  for (const { entity, condition, clearedValues } of references) {
    for (const row of await loadScopeRows(write, entity, condition)) {
      write.state.saveRow(entity, { ...row, ...clearedValues });
    }
  }
}

/** Returns the storage keys of the purged records. */
async function purgeScope(write: ScopeWrite, cutoff: string): Promise<string[]> {
  const propertyDeletedAt = write.state.getPropertyDeletedAt();
  if (propertyDeletedAt !== null && propertyDeletedAt <= cutoff) {
    return deleteScopeRows(write);
  }
  const purged: PurgedRows[] = [];
  for (const entity of WRITABLE_ENTITIES) {
    purged.push(...(await purgeRows(write, entity, lte(tablesByEntity[entity].deletedAt, cutoff))));
  }
  await clearIncomingReferences(write, purged);
  return listStorageKeys(purged.flatMap(({ rows }) => rows));
}

async function listExpiredScopeIds({ database }: AppContext, cutoff: string): Promise<Set<string>> {
  const scopeIds = new Set<string>();
  for (const entity of WRITABLE_ENTITIES) {
    const table = tablesByEntity[entity];
    const rows = await database
      .selectDistinct({ id: table.scopeId })
      .from(table)
      .where(lte(table.deletedAt, cutoff));
    rows.forEach((row) => scopeIds.add(row.id));
  }
  return scopeIds;
}

/** Permanently removes the records that were deleted at least RETENTION_DAYS ago, with their files. */
export async function purgeDeletedRecords(context: AppContext): Promise<void> {
  const cutoff = dayjs(context.clock.now())
    .subtract(RETENTION_DAYS * 24, 'hour')
    .toISOString();
  for (const scopeId of await listExpiredScopeIds(context, cutoff)) {
    await deleteRowsAndFiles(context, scopeId, (write) => purgeScope(write, cutoff));
  }
}
