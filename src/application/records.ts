import type { PayloadByEntity } from '@/src/domain/payloads';
import type { EditableEntity } from '@/src/sync/record-writer';

import type { AppRuntime } from './app-runtime';
import { writeChanges } from './write-changes';

// The use cases that write one record and nothing else.

export type RecordKey = { id: string; scopeId: string };

/** Returns the id of the new record. */
export function createRecord<E extends EditableEntity>(
  runtime: AppRuntime,
  entity: E,
  scopeId: string,
  payload: PayloadByEntity[E],
): Promise<string> {
  return writeChanges(runtime, scopeId, (writer) => writer.createRecord(entity, payload));
}

/** Writes the `values` that differ from `baseRecord`, the record as the user saw it before editing. */
export function updateRecord<E extends EditableEntity>(
  runtime: AppRuntime,
  entity: E,
  baseRecord: RecordKey & Partial<PayloadByEntity[E]>,
  values: Partial<PayloadByEntity[E]>,
): Promise<void> {
  return writeChanges(runtime, baseRecord.scopeId, (writer) =>
    writer.updateRecord(entity, baseRecord.id, values, baseRecord),
  );
}

export function deleteRecord(
  runtime: AppRuntime,
  entity: EditableEntity,
  { id, scopeId }: RecordKey,
): Promise<void> {
  return writeChanges(runtime, scopeId, (writer) => writer.deleteRecord(entity, id));
}
