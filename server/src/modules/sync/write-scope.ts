import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { lockScope, matchIds, saveScope, selectRows, upsertRows } from './repository.ts';
import { convertToRecord, type Row } from './rows.ts';
import { ScopeState } from './scope-state.ts';
import type { AppContext } from '../../context.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { users } from '../../database/schema/accounts.ts';
import { tablesByEntity } from '../../database/schema/records.ts';
import type { DomainEvents } from '../../events.ts';
import { ENTITIES, type Entity } from '../../rules/enums.ts';

export type ScopeWrite = { transaction: QueryExecutor; state: ScopeState };

/** Loads the scope's rows that match `condition` into `state`, and returns them. */
export async function loadScopeRows<E extends Entity>(
  { transaction, state }: ScopeWrite,
  entity: E,
  condition?: SQL,
): Promise<Row<E>[]> {
  const isInScope = eq(tablesByEntity[entity].scopeId, state.scope.id);
  return state.addLoadedRows(entity, await selectRows(transaction, entity, and(isInScope, condition)));
}

/** Runs one query per entity. Rows of other scopes are loaded too, so that their ids count as taken. */
export async function loadRowsById(
  { transaction, state }: ScopeWrite,
  keys: { entity: Entity; id: string }[],
): Promise<void> {
  const missingKeys = keys.filter(({ entity, id }) => !state.isIdTaken(entity, id));
  for (const entity of new Set(missingKeys.map((key) => key.entity))) {
    const ids = new Set(missingKeys.filter((key) => key.entity === entity).map((key) => key.id));
    state.addLoadedRows(
      entity,
      await selectRows(transaction, entity, matchIds(tablesByEntity[entity].id, ids)),
    );
  }
}

/** Returns the users whose scopes or invitations the staged changes affect. */
async function listAffectedUserIds({ transaction, state }: ScopeWrite): Promise<string[]> {
  const hasPropertyChanged = state.listChangedRows('property').length > 0;
  const memberships = hasPropertyChanged ? state.listRows('membership') : state.listChangedRows('membership');
  const emails = memberships.flatMap((membership) => membership.email ?? []);
  if (emails.length === 0) {
    return [];
  }
  const affectedUsers = await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.email, emails));
  return affectedUsers.map((user) => user.id);
}

function emitEvents(events: DomainEvents, state: ScopeState, affectedUserIds: string[]): void {
  for (const { propertyId, userId, endedAt } of state.listChangedRows('membership')) {
    if (userId !== null && endedAt === state.now) {
      events.emit('membershipEnded', { propertyId, userId });
    }
  }
  for (const message of state.listChangedRows('message')) {
    if (message.version === 1) {
      events.emit('messageCreated', convertToRecord('message', message));
    }
  }
  for (const userId of affectedUserIds) {
    events.emit('scopeListChanged', { userId });
  }
  if (ENTITIES.some((entity) => state.listChangedRows(entity).length > 0)) {
    const { id: scopeId, kind, lastChangeSeq } = state.scope;
    events.emit('scopeChanged', { scopeId, kind, lastChangeSeq });
  }
}

/**
 * The write path of all synchronized records. Locks the scope, loads its property and memberships, stores the
 * rows that `stageChanges` passes to `state.saveRow`, and emits the events after commit.
 */
export async function writeScope<Result>(
  { database, clock, events }: AppContext,
  scopeId: string,
  stageChanges: (write: ScopeWrite) => Result | Promise<Result>,
): Promise<Result> {
  const committed = await database.transaction(async (transaction) => {
    const state = new ScopeState(await lockScope(transaction, scopeId), clock.now().toISOString());
    const write = { transaction, state };
    await loadScopeRows(write, 'property');
    await loadScopeRows(write, 'membership');

    const result = await stageChanges(write);

    for (const entity of ENTITIES) {
      await upsertRows(transaction, entity, state.listChangedRows(entity));
    }
    await saveScope(transaction, state.scope);
    return { result, state, affectedUserIds: await listAffectedUserIds(write) };
  });
  emitEvents(events, committed.state, committed.affectedUserIds);
  return committed.result;
}
