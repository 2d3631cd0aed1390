import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import * as enums from '@/server/src/rules/enums';

import { components, doors, keyGroupAccesses, keyGroups, zones } from './building-records';
import { propertyRecordColumns, recordColumns, searchColumns, sortColumns } from './columns';

export { components, doors, keyGroupAccesses, keyGroups, zones };

export const properties = sqliteTable('properties', {
  ...recordColumns,
  name: text().notNull(),
  addressLine: text().notNull(),
  notes: text().notNull(),
  createdBy: text().notNull(),
});

export const memberships = sqliteTable(
  'memberships',
  {
    ...propertyRecordColumns,
    userId: text(),
    email: text(),
    displayName: text(),
    role: text({ enum: enums.ROLES }).notNull(),
    trade: text({ enum: enums.TRADES }),
    invitedAt: text().notNull(),
    acceptedAt: text(),
    endedAt: text(),
  },
  (table) => [index('memberships_by_property').on(table.propertyId)],
);

export const measures = sqliteTable(
  'measures',
  {
    ...propertyRecordColumns,
    ...searchColumns,
    /** Null until the record has synced. */
    measureNumber: integer(),
    title: text().notNull(),
    trade: text({ enum: enums.TRADES }).notNull(),
    floor: text().notNull(),
    room: text().notNull(),
    description: text().notNull(),
    status: text({ enum: enums.MEASURE_STATUSES }).notNull(),
    doorId: text(),
    componentId: text(),
    certificateId: text(),
    authorId: text().notNull(),
    recordedAt: text().notNull(),
  },
  (table) => [
    index('measures_by_property').on(
      table.propertyId,
      table.deletedAt,
      table.recordedAt,
      table.floor,
      table.trade,
      table.status,
    ),
    index('measures_by_door')
      .on(table.doorId)
      .where(sql`door_id is not null`),
    index('measures_by_component')
      .on(table.componentId)
      .where(sql`component_id is not null`),
  ],
);

export const photos = sqliteTable(
  'photos',
  {
    ...recordColumns,
    parentType: text({ enum: enums.PHOTO_PARENT_TYPES }).notNull(),
    parentId: text().notNull(),
    storageKey: text(),
    width: integer().notNull(),
    height: integer().notNull(),
    authorId: text().notNull(),
    capturedAt: text().notNull(),
  },
  (table) => [index('photos_by_parent').on(table.parentId, table.capturedAt)],
);

export const documents = sqliteTable(
  'documents',
  {
    ...propertyRecordColumns,
    ...searchColumns,
    ...sortColumns,
    type: text({ enum: enums.DOCUMENT_TYPES }).notNull(),
    title: text().notNull(),
    storageKey: text(),
    mimeType: text({ enum: enums.DOCUMENT_MIME_TYPES }).notNull(),
    sizeBytes: integer().notNull(),
    certificateNo: text(),
    issuedOn: text(),
    expiresOn: text(),
    componentId: text(),
    uploadedBy: text().notNull(),
  },
  (table) => [index('documents_by_property').on(table.propertyId, table.type, table.sortKey)],
);

export const reminders = sqliteTable(
  'reminders',
  {
    ...propertyRecordColumns,
    title: text().notNull(),
    targetType: text({ enum: enums.TARGET_TYPES }).notNull(),
    targetId: text(),
    intervalUnit: text({ enum: enums.INTERVAL_UNITS }).notNull(),
    intervalCount: integer().notNull(),
    nextDue: text().notNull(),
    anchorDay: integer().notNull(),
    assigneeId: text(),
    active: integer({ mode: 'boolean' }).notNull(),
    checklist: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    index('reminders_by_property').on(table.propertyId, table.nextDue),
    index('reminders_by_target').on(table.targetId),
  ],
);

export const inspections = sqliteTable(
  'inspections',
  {
    ...propertyRecordColumns,
    reminderId: text(),
    title: text().notNull(),
    targetType: text({ enum: enums.TARGET_TYPES }).notNull(),
    targetId: text(),
    dueOn: text(),
    doneBy: text().notNull(),
    doneAt: text().notNull(),
    result: text({ enum: enums.INSPECTION_RESULTS }).notNull(),
    note: text().notNull(),
    checklist: text({ mode: 'json' }).$type<{ label: string; passed: boolean }[]>().notNull(),
    ticketId: text().notNull(),
  },
  (table) => [
    index('inspections_by_reminder').on(table.reminderId, table.dueOn),
    index('inspections_by_target').on(table.targetId, table.doneAt),
  ],
);

export const tickets = sqliteTable(
  'tickets',
  {
    ...recordColumns,
    ...searchColumns,
    propertyId: text(),
    kind: text({ enum: enums.TICKET_KINDS }).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    priority: text({ enum: enums.TICKET_PRIORITIES }).notNull(),
    state: text({ enum: enums.TICKET_STATES }).notNull(),
    assigneeId: text(),
    linkedType: text({ enum: enums.TICKET_LINK_TYPES }),
    linkedId: text(),
    inspectionId: text(),
    createdBy: text().notNull(),
  },
  (table) => [
    index('tickets_by_property').on(table.propertyId, table.state),
    index('tickets_by_linked').on(table.linkedId),
  ],
);

export const messages = sqliteTable(
  'messages',
  {
    ...recordColumns,
    ticketId: text().notNull(),
    clientId: text().notNull(),
    authorId: text().notNull(),
    authorName: text(),
    body: text().notNull(),
    photoId: text(),
    /** Null until the record has synced. */
    messageSeq: integer(),
    sentAt: text().notNull(),
  },
  (table) => [index('messages_by_ticket').on(table.ticketId, table.messageSeq)],
);

export const revisions = sqliteTable(
  'revisions',
  {
    ...recordColumns,
    entity: text({ enum: enums.WRITABLE_ENTITIES }).notNull(),
    recordId: text().notNull(),
    recordVersion: integer().notNull(),
    authorId: text().notNull(),
    previousValues: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
    newValues: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
    conflictFields: text({ mode: 'json' }).$type<string[]>().notNull(),
    overwrittenAuthorIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [index('revisions_by_record').on(table.recordId, table.recordVersion)],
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

/** The visible row of each entity: its last server copy plus its pending payloads. */
export type RowByEntity = { [E in enums.Entity]: (typeof tablesByEntity)[E]['$inferSelect'] };
