import type { WriteIntent } from './authorize.ts';
import type { WritableEntity } from '../../../rules/enums.ts';
import { listParents } from '../references.ts';
import type { ScopeState } from '../scope-state.ts';

/** Messages and memberships write no revisions, and their deletion is final. */
export function hasHistory(entity: WritableEntity): boolean {
  return entity !== 'message' && entity !== 'membership';
}

function isMissingOrDeleted(state: ScopeState, entity: WritableEntity, id: string): boolean {
  const deletedAt =
    entity === 'membership' ? state.findRow(entity, id)?.endedAt : state.findRow(entity, id)?.deletedAt;
  return deletedAt !== null;
}

function isRecordAvailable({ entity, recordId, operation }: WriteIntent, state: ScopeState): boolean {
  if (operation === 'delete' || (operation === 'restore' && hasHistory(entity))) {
    return state.findRow(entity, recordId) !== undefined;
  }
  return operation === 'create' || !isMissingOrDeleted(state, entity, recordId);
}

export function validateNotDeleted(
  intent: WriteIntent,
  state: ScopeState,
): 'record_deleted' | 'parent_deleted' | null {
  const { entity, recordId, operation, payload } = intent;
  if (!isRecordAvailable(intent, state)) {
    return 'record_deleted';
  }
  if (entity !== 'property' && state.getPropertyDeletedAt() !== null) {
    return 'parent_deleted';
  }
  const parents =
    operation === 'delete' ? [] : listParents(entity, { ...state.findRow(entity, recordId), ...payload });
  return parents.some((parent) => isMissingOrDeleted(state, parent.entity, parent.id))
    ? 'parent_deleted'
    : null;
}
