import { and, isNotNull } from 'drizzle-orm';

import type { WritableEntity } from '@/server/src/rules/enums';
import { groupByKey } from '@/server/src/rules/group-by';
import type { FieldValues, SyncRecord } from '@/src/domain/field-values';
import { getRecordName, type NamesById, REFERENCED_ENTITIES_BY_FIELD } from '@/src/domain/record-fields';

import { findRecordRows } from './record-rows';
import { isInList } from '../bulk-statements';
import type { QueryExecutor } from '../local-database';
import { memberships } from '../schema/records';

/** Reads records of mixed entities, with one query per entity. Includes deleted records. */
export async function findRecordsByReference(
  executor: QueryExecutor,
  references: { entity: WritableEntity; recordId: string }[],
): Promise<Map<string, SyncRecord>> {
  const recordsById = new Map<string, SyncRecord>();
  for (const [entity, entityReferences] of groupByKey(references, (reference) => reference.entity)) {
    const ids = entityReferences.map((reference) => reference.recordId);
    const rowsById = await findRecordRows(executor, entity, ids);
    rowsById.forEach((row, id) => recordsById.set(id, row));
  }
  return recordsById;
}

function listIds(valueSets: FieldValues[], field: string): string[] {
  return valueSets.map((values) => values[field]).filter((value) => typeof value === 'string');
}

async function listReferencedRecords(
  executor: QueryExecutor,
  valueSets: FieldValues[],
): Promise<SyncRecord[]> {
  const references = Object.entries(REFERENCED_ENTITIES_BY_FIELD).flatMap(([field, entities]) =>
    listIds(valueSets, field).flatMap((recordId) => entities.map((entity) => ({ entity, recordId }))),
  );
  const recordsById = await findRecordsByReference(executor, references);
  return [...recordsById.values()];
}

/** Returns the names of the records and assignees that `valueSets` refer to, including deleted ones. */
export async function findReferenceNames(
  executor: QueryExecutor,
  valueSets: FieldValues[],
): Promise<NamesById> {
  const records = await listReferencedRecords(executor, valueSets);
  const assignees = await executor
    .select()
    .from(memberships)
    .where(
      and(isInList(memberships.userId, listIds(valueSets, 'assigneeId')), isNotNull(memberships.displayName)),
    );
  return Object.fromEntries([
    ...records.map((record) => [record.id, getRecordName(record)]),
    ...assignees.map((assignee) => [assignee.userId, assignee.displayName]),
  ]);
}

/** Whether `values` refer to a record that is deleted or purged. */
export async function hasDeletedReference(executor: QueryExecutor, values: FieldValues): Promise<boolean> {
  const records = await listReferencedRecords(executor, [values]);
  return Object.keys(REFERENCED_ENTITIES_BY_FIELD)
    .flatMap((field) => listIds([values], field))
    .some((id) => !records.some((record) => record.id === id && record.deletedAt === null));
}
