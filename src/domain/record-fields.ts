import type { WritableEntity } from '@/server/src/rules/enums';

import type { FieldValues } from './field-values';

/** The fields that the history and "Not saved" show, in display order. */
const DISPLAY_FIELDS_BY_ENTITY = {
  property: ['name', 'addressLine', 'notes'],
  membership: ['email', 'role', 'trade'],
  measure: [
    'title',
    'status',
    'trade',
    'floor',
    'room',
    'description',
    'doorId',
    'componentId',
    'certificateId',
  ],
  photo: [],
  document: ['title', 'type', 'certificateNo', 'issuedOn', 'expiresOn', 'componentId'],
  component: ['name', 'kind', 'manufacturer', 'installedOn', 'location', 'certificateId'],
  zone: ['name', 'kind', 'colorHex'],
  door: [
    'label',
    'zoneId',
    'floor',
    'room',
    'compartmentAId',
    'compartmentBId',
    'fireRating',
    'cylinderNo',
    'keyGroupId',
    'certificateId',
  ],
  keyGroup: ['name', 'colorHex'],
  keyGroupAccess: ['keyGroupId', 'doorId', 'granted'],
  reminder: [
    'title',
    'targetId',
    'intervalCount',
    'intervalUnit',
    'nextDue',
    'assigneeId',
    'active',
    'checklist',
  ],
  inspection: ['title', 'targetId', 'result', 'checklist', 'note'],
  ticket: ['title', 'state', 'priority', 'description', 'assigneeId', 'linkedId'],
  message: ['body'],
} as const satisfies Record<WritableEntity, readonly string[]>;

export type DisplayField = (typeof DISPLAY_FIELDS_BY_ENTITY)[WritableEntity][number];

/** The entities whose id each reference field can hold. */
export const REFERENCED_ENTITIES_BY_FIELD: Record<string, readonly WritableEntity[]> = {
  doorId: ['door'],
  componentId: ['component'],
  certificateId: ['document'],
  zoneId: ['zone'],
  compartmentAId: ['zone'],
  compartmentBId: ['zone'],
  keyGroupId: ['keyGroup'],
  targetId: ['door', 'component'],
  linkedId: ['door', 'component', 'measure', 'document'],
};

/** The names of referenced records and users. */
export type NamesById = Record<string, string>;

export function listDisplayFields(entity: WritableEntity, values: FieldValues): DisplayField[] {
  return DISPLAY_FIELDS_BY_ENTITY[entity].filter((field) => field in values);
}

export function isEmptyValue(value: unknown): boolean {
  return (
    value === null || value === undefined || value === '' || (Array.isArray(value) && value.length === 0)
  );
}

/** Returns an empty string for a record without a name, such as a photo. */
export function getRecordName({ title, name, label, displayName, email, body }: FieldValues): string {
  return String(title ?? name ?? label ?? displayName ?? email ?? body ?? '');
}
