import type { FieldValues, Row } from './rows.ts';
import { idSchema } from '../../field-schemas.ts';
import { PHOTO_PARENT_TYPES, TICKET_LINK_TYPES, type WritableEntity } from '../../rules/enums.ts';

type ReferenceField = {
  field: string;
  entity: WritableEntity;
  /** Set for a polymorphic reference, which applies only while this field equals `entity`. */
  typeField?: string;
  /** The values that clear an optional reference. A reference without them points to a required parent. */
  clearedValues?: FieldValues;
};

export type Reference = ReferenceField & { id: string };

function defineOptional(field: string, entity: WritableEntity): ReferenceField {
  return { field, entity, clearedValues: { [field]: null } };
}

const certificateField = defineOptional('certificateId', 'document');
const componentField = defineOptional('componentId', 'component');

const compartmentFields = ['compartmentAId', 'compartmentBId'].map<ReferenceField>((field) => ({
  field,
  entity: 'zone',
  clearedValues: { compartmentAId: null, compartmentBId: null },
}));

const targetFields = (['door', 'component'] as const).map((entity) => ({
  field: 'targetId',
  entity,
  typeField: 'targetType',
  clearedValues: { targetType: 'none', targetId: null },
}));

export const REFERENCE_FIELDS: Record<WritableEntity, ReferenceField[]> = {
  property: [],
  membership: [],
  measure: [defineOptional('doorId', 'door'), componentField, certificateField],
  photo: PHOTO_PARENT_TYPES.map((entity) => ({ field: 'parentId', entity, typeField: 'parentType' })),
  document: [componentField],
  component: [certificateField],
  zone: [],
  door: [
    { field: 'zoneId', entity: 'zone' },
    ...compartmentFields,
    defineOptional('keyGroupId', 'keyGroup'),
    certificateField,
  ],
  keyGroup: [],
  keyGroupAccess: [
    { field: 'keyGroupId', entity: 'keyGroup' },
    { field: 'doorId', entity: 'door' },
  ],
  reminder: targetFields,
  inspection: [defineOptional('reminderId', 'reminder'), ...targetFields],
  ticket: [
    defineOptional('inspectionId', 'inspection'),
    ...TICKET_LINK_TYPES.map((entity) => ({
      field: 'linkedId',
      entity,
      typeField: 'linkedType',
      clearedValues: { linkedType: null, linkedId: null },
    })),
  ],
  message: [{ field: 'ticketId', entity: 'ticket' }],
};

/** `values` may be an unvalidated payload; a malformed id is skipped. */
export function listReferences(entity: WritableEntity, values: FieldValues): Reference[] {
  return REFERENCE_FIELDS[entity]
    .filter((reference) => typeof values[reference.field] === 'string')
    .filter((reference) => !reference.typeField || values[reference.typeField] === reference.entity)
    .flatMap((reference) => {
      const { data: id } = idSchema.safeParse(values[reference.field]);
      return id ? [{ ...reference, id }] : [];
    });
}

export function listParents(entity: WritableEntity, values: FieldValues): Reference[] {
  return listReferences(entity, values).filter((reference) => !reference.clearedValues);
}

export function clearReferences<E extends WritableEntity>(
  entity: E,
  row: Row<E>,
  shouldClear: (reference: Reference) => boolean,
): Row<E> {
  return listReferences(entity, row)
    .filter(shouldClear)
    .reduce<Row<E>>((clearedRow, { clearedValues }) => ({ ...clearedRow, ...clearedValues }), row);
}
