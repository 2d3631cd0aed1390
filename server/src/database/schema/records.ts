import { bigint, boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from './columns.ts';
import { propertyRecordColumns, recordColumns } from './scopes.ts';
import * as enums from '../../rules/enums.ts';

export const properties = pgTable(
  'properties',
  {
    ...recordColumns,
    name: text().notNull(),
    addressLine: text().notNull(),
    notes: text().notNull(),
    createdBy: uuid().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq)],
);

export const memberships = pgTable(
  'memberships',
  {
    ...propertyRecordColumns,
    userId: uuid(),
    email: text(),
    displayName: text(),
    role: text({ enum: enums.ROLES }).notNull(),
    trade: text({ enum: enums.TRADES }),
    invitedAt: isoTimestamp().notNull(),
    acceptedAt: isoTimestamp(),
    endedAt: isoTimestamp(),
    invitedBy: uuid().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq), index().on(table.userId), index().on(table.email)],
);

export const measures = pgTable(
  'measures',
  {
    ...propertyRecordColumns,
    measureNumber: integer().notNull(),
    title: text().notNull(),
    trade: text({ enum: enums.TRADES }).notNull(),
    floor: text().notNull(),
    room: text().notNull(),
    description: text().notNull(),
    status: text({ enum: enums.MEASURE_STATUSES }).notNull(),
    doorId: uuid(),
    componentId: uuid(),
    certificateId: uuid(),
    authorId: uuid().notNull(),
    recordedAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq)],
);

export const photos = pgTable(
  'photos',
  {
    ...recordColumns,
    parentType: text({ enum: enums.PHOTO_PARENT_TYPES }).notNull(),
    parentId: uuid().notNull(),
    storageKey: text(),
    width: integer().notNull(),
    height: integer().notNull(),
    authorId: uuid().notNull(),
    capturedAt: isoTimestamp().notNull(),
  },
  (table) => [
    index().on(table.scopeId, table.changeSeq),
    index().on(table.parentId),
    index().on(table.storageKey),
  ],
);

export const documents = pgTable(
  'documents',
  {
    ...propertyRecordColumns,
    type: text({ enum: enums.DOCUMENT_TYPES }).notNull(),
    title: text().notNull(),
    storageKey: text(),
    mimeType: text({ enum: enums.DOCUMENT_MIME_TYPES }).notNull(),
    sizeBytes: integer().notNull(),
    certificateNo: text(),
    issuedOn: date(),
    expiresOn: date(),
    componentId: uuid(),
    uploadedBy: uuid().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq), index().on(table.storageKey)],
);

export const components = pgTable(
  'components',
  {
    ...propertyRecordColumns,
    name: text().notNull(),
    kind: text().notNull(),
    manufacturer: text().notNull(),
    installedOn: date(),
    location: text().notNull(),
    certificateId: uuid(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq)],
);

export const zones = pgTable(
  'zones',
  {
    ...propertyRecordColumns,
    name: text().notNull(),
    colorHex: text().notNull(),
    kind: text({ enum: enums.ZONE_KINDS }).notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq)],
);

export const doors = pgTable(
  'doors',
  {
    ...propertyRecordColumns,
    label: text().notNull(),
    zoneId: uuid().notNull(),
    floor: text().notNull(),
    room: text().notNull(),
    compartmentAId: uuid(),
    compartmentBId: uuid(),
    fireRating: text().notNull(),
    cylinderNo: text(),
    keyGroupId: uuid(),
    certificateId: uuid(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq)],
);

export const keyGroups = pgTable(
  'key_groups',
  {
    ...propertyRecordColumns,
    name: text().notNull(),
    colorHex: text().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq)],
);

export const keyGroupAccesses = pgTable(
  'key_group_accesses',
  {
    ...propertyRecordColumns,
    keyGroupId: uuid().notNull(),
    doorId: uuid().notNull(),
    granted: boolean().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq)],
);

export const reminders = pgTable(
  'reminders',
  {
    ...propertyRecordColumns,
    title: text().notNull(),
    targetType: text({ enum: enums.TARGET_TYPES }).notNull(),
    targetId: uuid(),
    intervalUnit: text({ enum: enums.INTERVAL_UNITS }).notNull(),
    intervalCount: integer().notNull(),
    nextDue: date().notNull(),
    anchorDay: integer().notNull(),
    assigneeId: uuid(),
    active: boolean().notNull(),
    checklist: jsonb().$type<string[]>().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq)],
);

export const inspections = pgTable(
  'inspections',
  {
    ...propertyRecordColumns,
    reminderId: uuid(),
    title: text().notNull(),
    targetType: text({ enum: enums.TARGET_TYPES }).notNull(),
    targetId: uuid(),
    dueOn: date(),
    doneBy: uuid().notNull(),
    doneAt: isoTimestamp().notNull(),
    result: text({ enum: enums.INSPECTION_RESULTS }).notNull(),
    note: text().notNull(),
    checklist: jsonb().$type<{ label: string; passed: boolean }[]>().notNull(),
    ticketId: uuid().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq)],
);

export const tickets = pgTable(
  'tickets',
  {
    ...recordColumns,
    propertyId: uuid(),
    kind: text({ enum: enums.TICKET_KINDS }).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    priority: text({ enum: enums.TICKET_PRIORITIES }).notNull(),
    state: text({ enum: enums.TICKET_STATES }).notNull(),
    assigneeId: uuid(),
    linkedType: text({ enum: enums.TICKET_LINK_TYPES }),
    linkedId: uuid(),
    inspectionId: uuid(),
    createdBy: uuid().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq)],
);

export const messages = pgTable(
  'messages',
  {
    ...recordColumns,
    ticketId: uuid().notNull(),
    clientId: uuid().notNull(),
    authorId: uuid().notNull(),
    authorName: text(),
    body: text().notNull(),
    photoId: uuid(),
    messageSeq: bigint({ mode: 'number' }).notNull(),
    sentAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq), index().on(table.ticketId)],
);

export const revisions = pgTable(
  'revisions',
  {
    ...recordColumns,
    entity: text({ enum: enums.WRITABLE_ENTITIES }).notNull(),
    recordId: uuid().notNull(),
    recordVersion: integer().notNull(),
    authorId: uuid().notNull(),
    previousValues: jsonb().$type<Record<string, unknown>>().notNull(),
    newValues: jsonb().$type<Record<string, unknown>>().notNull(),
    conflictFields: jsonb().$type<string[]>().notNull(),
    overwrittenAuthorIds: jsonb().$type<string[]>().notNull(),
  },
  (table) => [index().on(table.scopeId, table.changeSeq), index().on(table.recordId)],
);

export const tablesByEntity = {
  property: properties,
  membership: memberships,
  measure: measures,
  photo: photos,
  document: documents,
  component: components,
  zone: zones,
  door: doors,
  keyGroup: keyGroups,
  keyGroupAccess: keyGroupAccesses,
  reminder: reminders,
  inspection: inspections,
  ticket: tickets,
  message: messages,
  revision: revisions,
};
