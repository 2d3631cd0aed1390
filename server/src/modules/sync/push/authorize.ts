import type { Operation, PushContext } from './entity-rules.ts';
import { ROLES, type Role, type WritableEntity } from '../../../rules/enums.ts';
import { canAssignRole, canEndMembership } from '../../../rules/memberships.ts';
import {
  type Actor,
  canCreateRecord,
  canDeleteRecord,
  canEditRecord,
  isManagerRole,
} from '../../../rules/permissions.ts';
import { findScopeRole } from '../access.ts';
import { listParents } from '../references.ts';
import type { FieldValues } from '../rows.ts';
import type { ScopeState } from '../scope-state.ts';

export type WriteIntent = {
  entity: WritableEntity;
  recordId: string;
  operation: Operation;
  payload: FieldValues;
};

export function findCallerRole({ config, user, state }: PushContext): Role | undefined {
  return findScopeRole(config, user, state.scope, state.listRows('membership'));
}

function canWriteMembership(
  actor: Actor,
  { recordId, operation, payload }: WriteIntent,
  state: ScopeState,
): boolean {
  const membership = state.findRow('membership', recordId);
  if (membership && operation === 'delete') {
    return canEndMembership(actor, membership);
  }
  const affectedRoles = ROLES.filter((role) => role === membership?.role || role === payload.role);
  return isManagerRole(actor.role) && affectedRoles.every((role) => canAssignRole(actor, role));
}

/** A missing record or parent passes this check and is rejected as deleted afterwards. */
function canWriteRecord(actor: Actor, intent: WriteIntent, state: ScopeState): boolean {
  const { entity, recordId, operation, payload } = intent;
  if (entity === 'membership') {
    return canWriteMembership(actor, intent, state);
  }
  if (entity === 'photo') {
    const parentOperation = operation === 'delete' ? 'delete' : 'update';
    return listParents(entity, state.findRow(entity, recordId) ?? payload).every((parent) =>
      canWriteRecord(
        actor,
        { entity: parent.entity, recordId: parent.id, operation: parentOperation, payload: {} },
        state,
      ),
    );
  }
  if (operation === 'create') {
    return canCreateRecord(actor, entity);
  }
  const row = state.findRow(entity, recordId);
  if (!row) {
    return true;
  }
  return operation === 'update' ? canEditRecord(actor, entity, row) : canDeleteRecord(actor, entity, row);
}

function canWriteSupportRecord(userId: string, intent: WriteIntent, state: ScopeState): boolean {
  switch (intent.entity) {
    case 'ticket':
      return intent.operation === 'update' || state.scope.id === userId;
    case 'message':
    case 'photo':
      // Neither side moderates the other's messages.
      return canWriteRecord({ userId, role: 'viewer' }, intent, state);
    default:
      return false;
  }
}

export function authorizeWrite(
  intent: WriteIntent,
  context: PushContext,
): 'not_a_member' | 'forbidden' | null {
  const { entity, recordId, operation } = intent;
  const { state, user } = context;
  const isNewScope = state.scope.kind === 'property' && state.scope.lastChangeSeq === 0;
  if (isNewScope && entity === 'property' && operation === 'create') {
    return null;
  }
  const role = findCallerRole(context);
  if (!role) {
    return 'not_a_member';
  }
  const isIdOfOtherScope = operation === 'create' && state.isIdTaken(entity, recordId);
  const isAllowed =
    state.scope.kind === 'support'
      ? canWriteSupportRecord(user.id, intent, state)
      : canWriteRecord({ userId: user.id, role }, intent, state);
  return isAllowed && !isIdOfOtherScope ? null : 'forbidden';
}
