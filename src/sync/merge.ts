import { getAnchorDay } from '@/server/src/rules/recurrence';
import type { PushEntry } from '@/src/api/generated/types.gen';
import type { OutboxEntry } from '@/src/database/schema/outbox';
import { type FieldValues, isSameValue, type SyncRecord } from '@/src/domain/field-values';

/** Returns the fields that the server will set. Nullable ones are omitted and stored as null. */
function getProvisionalFields(
  { entity, recordId, payload, createdAt }: OutboxEntry,
  userId: string,
): FieldValues {
  switch (entity) {
    case 'property':
      return { createdBy: userId };
    case 'membership':
      return { invitedAt: createdAt };
    case 'measure':
    case 'photo':
      return { authorId: userId };
    case 'document':
      return { uploadedBy: userId };
    case 'inspection':
      return { doneBy: userId };
    case 'ticket':
      return payload.kind === 'support' ? { createdBy: userId, propertyId: null } : { createdBy: userId };
    case 'message':
      return { clientId: recordId, authorId: userId, sentAt: createdAt };
    default:
      return {};
  }
}

function buildProvisionalRecord(entry: OutboxEntry, userId: string): SyncRecord {
  return {
    id: entry.recordId,
    scopeId: entry.scopeId,
    propertyId: entry.scopeId,
    version: 0,
    createdAt: entry.createdAt,
    ...getProvisionalFields(entry, userId),
  };
}

function getDeletionFields({ entity, createdAt }: OutboxEntry): FieldValues {
  switch (entity) {
    case 'membership':
      return { endedAt: createdAt };
    case 'message':
      return { deletedAt: createdAt, body: '', photoId: null };
    default:
      return { deletedAt: createdAt };
  }
}

function getUpsertFields({ payload }: OutboxEntry): FieldValues {
  return typeof payload.nextDue === 'string'
    ? { ...payload, anchorDay: getAnchorDay(payload.nextDue) }
    : payload;
}

/** Returns the record as it will be once the server applies `entry`, or undefined when it will not exist. */
export function applyEntry(
  record: SyncRecord | undefined,
  entry: OutboxEntry,
  userId: string,
): SyncRecord | undefined {
  if (!record && !entry.isCreate) {
    return undefined;
  }
  return {
    ...(record ?? buildProvisionalRecord(entry, userId)),
    ...(entry.op === 'delete' ? getDeletionFields(entry) : getUpsertFields(entry)),
    updatedAt: entry.createdAt,
  };
}

/** A field conflicts when the server's value differs from both the base value and the local value. */
function listConflictFields({ payload, baseValues }: OutboxEntry, serverCopy: SyncRecord): string[] {
  return Object.keys(baseValues).filter(
    (field) =>
      !isSameValue(serverCopy[field], baseValues[field]) && !isSameValue(serverCopy[field], payload[field]),
  );
}

export function buildPushEntry(entry: OutboxEntry, serverCopy: SyncRecord | undefined): PushEntry {
  const { id, entity, op, recordId, isCreate, payload } = entry;
  const conflictFields = serverCopy ? listConflictFields(entry, serverCopy) : [];
  return {
    id,
    entity,
    op,
    recordId,
    isCreate,
    payload,
    baseVersion: serverCopy?.version ?? 0,
    conflictFields,
  };
}

/** Returns the base values of `laterEntry` as they would be had `rejectedEntry` never been made. */
export function rebaseValues(laterEntry: OutboxEntry, rejectedEntry: OutboxEntry): FieldValues {
  const inheritedValues = Object.entries(rejectedEntry.baseValues).filter(([field]) =>
    isSameValue(laterEntry.baseValues[field], rejectedEntry.payload[field]),
  );
  return { ...laterEntry.baseValues, ...Object.fromEntries(inheritedValues) };
}
