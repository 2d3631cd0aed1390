import type { WritableEntity } from '@/server/src/rules/enums';

import { type FieldValues, isSameValue } from './field-values';
import { type DisplayField, listDisplayFields } from './record-fields';

/** The entities that have both a screen and revisions. */
export const HISTORY_ENTITIES = [
  'property',
  'measure',
  'document',
  'component',
  'zone',
  'door',
  'keyGroup',
  'reminder',
  'inspection',
  'ticket',
] as const;
export type HistoryEntity = (typeof HISTORY_ENTITIES)[number];

/** Fields that are valid only in combination, and are therefore restored together. */
const FIELD_GROUPS = [
  ['doorId', 'componentId'],
  ['issuedOn', 'expiresOn'],
  ['compartmentAId', 'compartmentBId'],
  ['targetType', 'targetId'],
  ['intervalUnit', 'intervalCount'],
  ['result', 'checklist'],
  ['linkedType', 'linkedId'],
];

/** A revision, or a pending edit that will become one. */
export type RecordChange = {
  id: string;
  entity: WritableEntity;
  authorId: string;
  createdAt: string;
  isPending: boolean;
  previousValues: FieldValues;
  newValues: FieldValues;
  conflictFields: string[];
};

type BaseEntry = { id: string; authorId: string | null; createdAt: string; isPending: boolean };

export type FieldEntry = BaseEntry & {
  type: 'field';
  changeId: string;
  field: DisplayField;
  isConflict: boolean;
  newValue: unknown;
  /** `field` and the other fields of its group as they were before the change. */
  previousValues: FieldValues;
};

type EventEntry = BaseEntry & { type: 'created' | 'deleted' | 'restored' | 'photoDeleted' | 'photoRestored' };

export type HistoryEntry = FieldEntry | EventEntry;

export function isHistoryEntity(entity: WritableEntity): entity is HistoryEntity {
  return HISTORY_ENTITIES.some((candidate) => candidate === entity);
}

function pickFieldGroup(values: FieldValues, field: string): FieldValues {
  const fields = FIELD_GROUPS.find((group) => group.includes(field)) ?? [field];
  return Object.fromEntries(Object.entries(values).filter(([name]) => fields.includes(name)));
}

function getDeletionEventType({ entity, newValues }: RecordChange): EventEntry['type'] {
  if (entity === 'photo') {
    return newValues.deletedAt === null ? 'photoRestored' : 'photoDeleted';
  }
  return newValues.deletedAt === null ? 'restored' : 'deleted';
}

/** Returns one entry per changed field. `changes` must start with the newest and have no gaps. */
export function buildHistoryEntries(record: FieldValues, changes: RecordChange[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let previousRecord = record;
  for (const change of changes) {
    const { id, authorId, createdAt, isPending } = change;
    previousRecord = { ...previousRecord, ...change.previousValues };
    if ('deletedAt' in change.newValues) {
      entries.push({ type: getDeletionEventType(change), id, authorId, createdAt, isPending });
    }
    for (const field of listDisplayFields(change.entity, change.newValues)) {
      entries.push({
        type: 'field',
        id: `${id}:${field}`,
        changeId: id,
        authorId,
        createdAt,
        isPending,
        field,
        isConflict: change.conflictFields.includes(field),
        newValue: change.newValues[field],
        previousValues: pickFieldGroup(previousRecord, field),
      });
    }
  }
  return entries;
}

/** `authorId` is null for the entities that store no author. */
export function buildCreationEntry(record: FieldValues): HistoryEntry {
  const authorId = record.authorId ?? record.uploadedBy ?? record.doneBy ?? record.createdBy;
  return {
    type: 'created',
    id: 'created',
    authorId: typeof authorId === 'string' ? authorId : null,
    createdAt: String(record.createdAt),
    isPending: record.version === 0,
  };
}

/** Returns the `values` that differ from `record`. */
export function pickChangedValues(record: FieldValues, values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !isSameValue(record[field], value)),
  );
}
