import { authorizeWrite, type WriteIntent } from './authorize.ts';
import { hasHistory, validateNotDeleted } from './deletion.ts';
import type { Operation, PushContext, RejectionCode, RowChange } from './entity-rules.ts';
import { listChangedFields, saveRevision } from './revisions.ts';
import { rulesByEntity } from './rules-by-entity.ts';
import type { WritableEntity } from '../../../rules/enums.ts';
import { clearReferences } from '../references.ts';
import type { Row } from '../rows.ts';
import { payloadSchemas } from '../schemas/payloads.ts';
import type { PushEntry } from '../schemas/protocol.ts';

function getOperation(
  { entity, op, isCreate, payload }: PushEntry,
  previousRow: Row<WritableEntity> | undefined,
): Operation {
  if (op === 'delete') {
    return 'delete';
  }
  // Devices derive the id of a keyGroupAccess, so any entry for it may be the first.
  if (!previousRow && (isCreate || entity === 'keyGroupAccess')) {
    return 'create';
  }
  return previousRow?.deletedAt && payload.deletedAt === null ? 'restore' : 'update';
}

/** Returns undefined when the payload is invalid or changes an immutable field. */
function applyPayload<E extends WritableEntity>(
  { entity, recordId, operation, payload }: WriteIntent & { entity: E },
  previousRow: Row<E> | undefined,
  context: PushContext,
): Row<E> | undefined {
  const rules: (typeof rulesByEntity)[E] = rulesByEntity[entity];
  const schema: (typeof payloadSchemas)[E] = payloadSchemas[entity];
  if (previousRow && operation === 'delete') {
    return { ...previousRow, deletedAt: previousRow.deletedAt ?? context.state.now };
  }
  const parsed = schema.safeParse({ ...(previousRow ?? rules.getDefaults?.(context)), ...payload });
  if (!parsed.success) {
    return undefined;
  }
  if (!previousRow) {
    return rules.buildRow({ ...context.state.buildBaseColumns(recordId), ...parsed.data }, context);
  }
  const changedFields = listChangedFields(previousRow, parsed.data);
  if (rules.immutableFields?.some((field) => changedFields.includes(field))) {
    return undefined;
  }
  return { ...previousRow, ...parsed.data, deletedAt: null };
}

function saveChange<E extends WritableEntity>(
  entity: E,
  { row, previousRow }: RowChange<E>,
  conflictFields: string[] | undefined,
  context: PushContext,
): void {
  const savedRow = context.state.saveRow(entity, row);
  if (previousRow && hasHistory(entity)) {
    saveRevision({ entity, previousRow, row: savedRow, conflictFields }, context);
  }
  rulesByEntity[entity].applySideEffects?.({ row: savedRow, previousRow }, context);
}

/** Stages the entry's rows in `context.state`, or stages nothing and returns the reason. Performs no I/O. */
export function evaluateEntry<E extends WritableEntity>(
  entry: PushEntry & { entity: E },
  context: PushContext,
): RejectionCode | null {
  const { state } = context;
  const entity: E = entry.entity;
  const rules = rulesByEntity[entity];
  const previousRow = state.findRow(entity, entry.recordId);
  const intent = { operation: getOperation(entry, previousRow), ...entry };

  const accessRejection = authorizeWrite(intent, context) ?? validateNotDeleted(intent, state);
  if (accessRejection) {
    return accessRejection;
  }
  if (previousRow && entry.baseVersion !== previousRow.version) {
    return 'version_conflict';
  }
  const requestedRow = applyPayload<E>(intent, previousRow, context);
  if (!requestedRow) {
    return 'invalid_payload';
  }

  const linkedRow = clearReferences(
    entity,
    requestedRow,
    (target) => !state.findRow(target.entity, target.id),
  );
  const row = rules.deriveRow?.({ row: linkedRow, previousRow }, context) ?? linkedRow;
  if (previousRow && listChangedFields(previousRow, row).length === 0) {
    return null;
  }
  const ruleRejection = rules.validateChange?.({ row, previousRow }, context);
  if (ruleRejection) {
    return ruleRejection;
  }
  saveChange(entity, { row, previousRow }, entry.conflictFields, context);
  return null;
}
