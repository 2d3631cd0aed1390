import { randomUUID } from 'node:crypto';

import type { Entity, WritableEntity } from '@/server/src/rules/enums';
import { MAX_PUSH_ENTRY_COUNT } from '@/server/src/rules/limits';
import type { Changes, PullResponse, PushEntry, PushResponse } from '@/src/api/generated/types.gen';

import type { ApiUser } from './users';

export type ServerRecord<E extends Entity = Entity> = Changes[E][number];

type RecordVersion = Pick<ServerRecord, 'id' | 'scopeId' | 'version'>;

/** Returns the server copy of each entry's record. Throws when the server rejects an entry. */
async function pushEntries(user: ApiUser, scopeId: string, entries: PushEntry[]): Promise<ServerRecord[]> {
  const records: ServerRecord[] = [];
  for (let offset = 0; offset < entries.length; offset += MAX_PUSH_ENTRY_COUNT) {
    const batch = entries.slice(offset, offset + MAX_PUSH_ENTRY_COUNT);
    const { data } = await user.client.post<PushResponse>('/sync/push', { scopeId, entries: batch });
    records.push(...data.results.flatMap((result) => result.record ?? []));
  }
  return records;
}

async function pushEntry(user: ApiUser, scopeId: string, entry: PushEntry): Promise<ServerRecord> {
  const [record] = await pushEntries(user, scopeId, [entry]);
  if (!record) {
    throw new Error(`The push result for ${entry.entity} ${entry.recordId} has no record`);
  }
  return record;
}

function buildCreateEntry(
  entity: WritableEntity,
  { id = randomUUID(), ...payload }: { id?: string },
): PushEntry {
  return { id: randomUUID(), entity, op: 'upsert', recordId: id, isCreate: true, baseVersion: 0, payload };
}

function buildUpdateEntry(
  entity: WritableEntity,
  { id, version }: RecordVersion,
  payload: PushEntry['payload'],
): PushEntry {
  return {
    id: randomUUID(),
    entity,
    op: 'upsert',
    recordId: id,
    isCreate: false,
    baseVersion: version,
    payload,
  };
}

export function createRecord<E extends WritableEntity>(
  user: ApiUser,
  scopeId: string,
  entity: E,
  fields: Partial<ServerRecord<E>>,
): Promise<ServerRecord> {
  return pushEntry(user, scopeId, buildCreateEntry(entity, fields));
}

export function createRecords<E extends WritableEntity>(
  user: ApiUser,
  scopeId: string,
  entity: E,
  fieldsList: Partial<ServerRecord<E>>[],
): Promise<ServerRecord[]> {
  const entries = fieldsList.map((fields) => buildCreateEntry(entity, fields));
  return pushEntries(user, scopeId, entries);
}

export function updateRecord<E extends WritableEntity>(
  user: ApiUser,
  entity: E,
  record: RecordVersion,
  changedFields: Partial<ServerRecord<E>>,
  conflictFields?: string[],
): Promise<ServerRecord> {
  return pushEntry(user, record.scopeId, {
    ...buildUpdateEntry(entity, record, changedFields),
    conflictFields,
  });
}

export function deleteRecord(user: ApiUser, entity: WritableEntity, record: RecordVersion): Promise<unknown> {
  return pushEntries(user, record.scopeId, [{ ...buildUpdateEntry(entity, record, {}), op: 'delete' }]);
}

/** Returns every record of `entity` in the scope, including deleted ones. */
export async function pullRecords<E extends Entity>(
  user: ApiUser,
  scopeId: string,
  entity: E,
): Promise<ServerRecord<E>[]> {
  const records: ServerRecord<E>[] = [];
  let page: PullResponse | undefined;
  do {
    page = (await user.client.get<PullResponse>('/sync/pull', { params: { scopeId, since: page?.cursor } }))
      .data;
    records.push(...page.changes[entity]);
  } while (page.hasMore);
  return records;
}
