import dayjs from 'dayjs';
import { and, eq, lte, type SQL } from 'drizzle-orm';

import type { AppContext } from '../context.ts';
import { revisions, tablesByEntity } from '../database/schema/records.ts';
import { deleteRowsAndFiles, deleteScopeRows } from '../modules/sync/delete-scope.ts';
import { REFERENCE_FIELDS } from '../modules/sync/references.ts';
import { getColumn, matchIds } from '../modules/sync/repository.ts';
import { loadScopeRows, type ScopeWrite } from '../modules/sync/write-scope.ts';
import { type Entity, WRITABLE_ENTITIES, type WritableEntity } from '../rules/enums.ts';
import { RETENTION_DAYS } from '../rules/limits.ts';

/** Purges the children of the purged `ids` and clears optional references to them. Returns storage keys. */
async function purgeReferences(
  write: ScopeWrite,
  targetEntity: WritableEntity,
  ids: string[],
): Promise<string[]> {
  const storageKeys: string[][] = [];
  for (const entity of WRITABLE_ENTITIES) {
    const references = REFERENCE_FIELDS[entity].filter((reference) => reference.entity === targetEntity);
    for (const { field, typeField, clearedValues } of references) {
      const hasTargetType = typeField ? eq(getColumn(entity, typeField), targetEntity) : undefined;
      const condition = and(matchIds(getColumn(entity, field), ids), hasTargetType);
      if (!clearedValues) {
        storageKeys.push(await purgeRows(write, entity, condition));
        continue;
      }
      for (const row of await loadScopeRows(write, entity, condition)) {
        write.state.saveRow(entity, { ...row, ...clearedValues });
      }
    }
  }
  return storageKeys.flat();
}

/** Deletes the matching rows with their revisions and children, and returns the storage keys of all of them. */
async function purgeRows(write: ScopeWrite, entity: Entity, condition: SQL | undefined): Promise<string[]> {
  const rows = await loadScopeRows(write, entity, condition);
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map((row) => row.id);
  await write.transaction.delete(tablesByEntity[entity]).where(matchIds(tablesByEntity[entity].id, ids));
  write.state.removePurgedRows(entity, rows);
  if (entity === 'revision') {
    return [];
  }
  await purgeRows(write, 'revision', and(eq(revisions.entity, entity), matchIds(revisions.recordId, ids)));
  const storageKeys = rows.flatMap((row) => ('storageKey' in row && row.storageKey ? [row.storageKey] : []));
  return [...storageKeys, ...(await purgeReferences(write, entity, ids))];
}

async function purgeScope(write: ScopeWrite, cutoff: string): Promise<string[]> {
  const propertyDeletedAt = write.state.getPropertyDeletedAt();
  if (propertyDeletedAt !== null && propertyDeletedAt <= cutoff) {
    return deleteScopeRows(write);
  }
  const storageKeys: string[][] = [];
  for (const entity of WRITABLE_ENTITIES) {
    storageKeys.push(await purgeRows(write, entity, lte(tablesByEntity[entity].deletedAt, cutoff)));
  }
  return storageKeys.flat();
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
