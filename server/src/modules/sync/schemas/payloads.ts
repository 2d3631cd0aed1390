import { z } from 'zod';

import {
  calendarDateSchema,
  colorHexSchema,
  emailSchema,
  idSchema,
  lineSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  timestampSchema,
  titleSchema,
} from '../../../field-schemas.ts';
import * as enums from '../../../rules/enums.ts';
import { MAX_CHECKLIST_ITEM_COUNT, MAX_INTERVAL_COUNT, MAX_UPLOAD_BYTES } from '../../../rules/limits.ts';

// Each schema lists the fields that a client may write. An entry's payload is a subset of them.

const referenceSchema = idSchema.nullable();

/** Normalized to milliseconds, so that a push result equals the record that a pull returns. */
const deviceTimestampSchema = timestampSchema.overwrite((value) => new Date(value).toJSON());

export const propertyPayloadSchema = z
  .object({ name: nameSchema, addressLine: lineSchema, notes: longTextSchema })
  .meta({ id: 'PropertyPayload' });

export const membershipPayloadSchema = z
  .object({ email: emailSchema, role: z.enum(enums.ROLES), trade: z.enum(enums.TRADES).nullable() })
  .meta({ id: 'MembershipPayload' });

export const measurePayloadSchema = z
  .object({
    title: titleSchema,
    trade: z.enum(enums.TRADES),
    floor: shortTextSchema,
    room: shortTextSchema,
    description: longTextSchema,
    status: z.enum(enums.MEASURE_STATUSES),
    doorId: referenceSchema,
    componentId: referenceSchema,
    certificateId: referenceSchema,
    recordedAt: deviceTimestampSchema,
  })
  .meta({ id: 'MeasurePayload' });

export const photoPayloadSchema = z
  .object({
    parentType: z.enum(enums.PHOTO_PARENT_TYPES),
    parentId: idSchema,
    width: z.int32().min(1),
    height: z.int32().min(1),
    capturedAt: deviceTimestampSchema,
  })
  .meta({ id: 'PhotoPayload' });

export const documentPayloadSchema = z
  .object({
    type: z.enum(enums.DOCUMENT_TYPES),
    title: titleSchema,
    mimeType: z.enum(enums.DOCUMENT_MIME_TYPES),
    sizeBytes: z.int().min(1).max(MAX_UPLOAD_BYTES),
    certificateNo: shortTextSchema.nullable(),
    issuedOn: calendarDateSchema.nullable(),
    expiresOn: calendarDateSchema.nullable(),
    componentId: referenceSchema,
  })
  .meta({ id: 'DocumentPayload' });

export const componentPayloadSchema = z
  .object({
    name: nameSchema,
    kind: shortTextSchema,
    manufacturer: shortTextSchema,
    installedOn: calendarDateSchema.nullable(),
    location: shortTextSchema,
    certificateId: referenceSchema,
  })
  .meta({ id: 'ComponentPayload' });

export const zonePayloadSchema = z
  .object({ name: nameSchema, colorHex: colorHexSchema, kind: z.enum(enums.ZONE_KINDS) })
  .meta({ id: 'ZonePayload' });

export const doorPayloadSchema = z
  .object({
    label: nameSchema,
    zoneId: idSchema,
    floor: shortTextSchema,
    room: shortTextSchema,
    compartmentAId: referenceSchema,
    compartmentBId: referenceSchema,
    fireRating: shortTextSchema,
    cylinderNo: shortTextSchema.nullable(),
    keyGroupId: referenceSchema,
    certificateId: referenceSchema,
  })
  .meta({ id: 'DoorPayload' });

export const keyGroupPayloadSchema = z
  .object({ name: nameSchema, colorHex: colorHexSchema })
  .meta({ id: 'KeyGroupPayload' });

export const keyGroupAccessPayloadSchema = z
  .object({ keyGroupId: idSchema, doorId: idSchema, granted: z.boolean() })
  .meta({ id: 'KeyGroupAccessPayload' });

export const reminderPayloadSchema = z
  .object({
    title: titleSchema,
    targetType: z.enum(enums.TARGET_TYPES),
    targetId: referenceSchema,
    intervalUnit: z.enum(enums.INTERVAL_UNITS),
    intervalCount: z.int().min(1).max(MAX_INTERVAL_COUNT),
    nextDue: calendarDateSchema,
    assigneeId: referenceSchema,
    active: z.boolean(),
    checklist: z.array(nameSchema).max(MAX_CHECKLIST_ITEM_COUNT),
  })
  .meta({ id: 'ReminderPayload' });

export const inspectionPayloadSchema = z
  .object({
    reminderId: referenceSchema,
    title: titleSchema,
    targetType: z.enum(enums.TARGET_TYPES),
    targetId: referenceSchema,
    dueOn: calendarDateSchema.nullable(),
    doneAt: deviceTimestampSchema,
    result: z.enum(enums.INSPECTION_RESULTS),
    note: longTextSchema,
    checklist: z.array(z.object({ label: nameSchema, passed: z.boolean() })).max(MAX_CHECKLIST_ITEM_COUNT),
    ticketId: idSchema.describe('Id of the ticket that the server creates when result is fail'),
  })
  .meta({ id: 'InspectionPayload' });

export const ticketPayloadSchema = z
  .object({
    kind: z.enum(enums.TICKET_KINDS),
    title: titleSchema,
    description: longTextSchema,
    priority: z.enum(enums.TICKET_PRIORITIES),
    state: z.enum(enums.TICKET_STATES),
    assigneeId: referenceSchema,
    linkedType: z.enum(enums.TICKET_LINK_TYPES).nullable(),
    linkedId: referenceSchema,
  })
  .meta({ id: 'TicketPayload' });

export const messagePayloadSchema = z
  .object({ ticketId: idSchema, body: longTextSchema, photoId: referenceSchema })
  .meta({ id: 'MessagePayload' });

const schemasByEntity = {
  property: propertyPayloadSchema,
  membership: membershipPayloadSchema,
  measure: measurePayloadSchema,
  photo: photoPayloadSchema,
  document: documentPayloadSchema,
  component: componentPayloadSchema,
  zone: zonePayloadSchema,
  door: doorPayloadSchema,
  keyGroup: keyGroupPayloadSchema,
  keyGroupAccess: keyGroupAccessPayloadSchema,
  reminder: reminderPayloadSchema,
  inspection: inspectionPayloadSchema,
  ticket: ticketPayloadSchema,
  message: messagePayloadSchema,
};

export type PayloadByEntity = { [E in enums.WritableEntity]: z.infer<(typeof schemasByEntity)[E]> };

export const payloadSchemas: { [E in enums.WritableEntity]: z.ZodType<PayloadByEntity[E]> } = schemasByEntity;
