import { z } from 'zod';

import * as payloads from './payloads.ts';
import { idSchema, timestampSchema } from '../../../field-schemas.ts';
import { WRITABLE_ENTITIES } from '../../../rules/enums.ts';

// A record is its payload plus the fields that the server sets.

const recordFields = {
  id: idSchema,
  scopeId: idSchema,
  version: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};
const propertyRecordFields = { ...recordFields, propertyId: idSchema };

export const fieldValuesSchema = z.record(z.string(), z.unknown());

const property = payloads.propertyPayloadSchema
  .extend({ ...recordFields, createdBy: idSchema })
  .meta({ id: 'Property' });

const membership = payloads.membershipPayloadSchema
  .extend({
    ...propertyRecordFields,
    email: z.string().nullable().describe('Null after the account is deleted'),
    userId: idSchema.nullable(),
    displayName: z.string().nullable(),
    invitedAt: timestampSchema,
    acceptedAt: timestampSchema.nullable(),
    endedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Membership' });

const measure = payloads.measurePayloadSchema
  .extend({ ...propertyRecordFields, measureNumber: z.int(), authorId: idSchema })
  .meta({ id: 'Measure' });

const photo = payloads.photoPayloadSchema
  .extend({ ...recordFields, storageKey: z.string().nullable(), authorId: idSchema })
  .meta({ id: 'Photo' });

const document = payloads.documentPayloadSchema
  .extend({ ...propertyRecordFields, storageKey: z.string().nullable(), uploadedBy: idSchema })
  .meta({ id: 'Document' });

const component = payloads.componentPayloadSchema.extend(propertyRecordFields).meta({ id: 'Component' });
const zone = payloads.zonePayloadSchema.extend(propertyRecordFields).meta({ id: 'Zone' });
const door = payloads.doorPayloadSchema.extend(propertyRecordFields).meta({ id: 'Door' });
const keyGroup = payloads.keyGroupPayloadSchema.extend(propertyRecordFields).meta({ id: 'KeyGroup' });
const keyGroupAccess = payloads.keyGroupAccessPayloadSchema
  .extend(propertyRecordFields)
  .meta({ id: 'KeyGroupAccess' });

const reminder = payloads.reminderPayloadSchema
  .extend({ ...propertyRecordFields, anchorDay: z.int() })
  .meta({ id: 'Reminder' });

const inspection = payloads.inspectionPayloadSchema
  .extend({ ...propertyRecordFields, doneBy: idSchema })
  .meta({ id: 'Inspection' });

const ticket = payloads.ticketPayloadSchema
  .extend({
    ...recordFields,
    propertyId: idSchema.nullable(),
    inspectionId: idSchema.nullable(),
    createdBy: idSchema,
  })
  .meta({ id: 'Ticket' });

const message = payloads.messagePayloadSchema
  .extend({
    ...recordFields,
    clientId: idSchema,
    authorId: idSchema,
    authorName: z.string().nullable().describe('Set in support scopes, which have no memberships'),
    messageSeq: z.int().describe('Sort key: the changeSeq at which the message was created'),
    sentAt: timestampSchema,
  })
  .meta({ id: 'Message' });

const revision = z
  .object({
    ...recordFields,
    entity: z.enum(WRITABLE_ENTITIES),
    recordId: idSchema,
    recordVersion: z.int().describe('Sort key: the version of the record after this change'),
    authorId: idSchema,
    previousValues: fieldValuesSchema,
    newValues: fieldValuesSchema,
    conflictFields: z.array(z.string()),
    overwrittenAuthorIds: z.array(idSchema),
  })
  .meta({ id: 'Revision' });

export const recordSchemas = {
  property,
  membership,
  measure,
  photo,
  document,
  component,
  zone,
  door,
  keyGroup,
  keyGroupAccess,
  reminder,
  inspection,
  ticket,
  message,
  revision,
};

export type RecordByEntity = { [E in keyof typeof recordSchemas]: z.infer<(typeof recordSchemas)[E]> };
