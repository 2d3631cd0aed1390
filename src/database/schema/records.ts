import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import * as enums from '@/server/src/rules/enums';

import { components, doors, keyGroupAccesses, keyGroups, zones } from './building-records';
import { propertyRecordColumns, recordColumns, searchColumns, sortColumns } from './columns';
import { inspections, messages, reminders, tickets } from './maintenance-records';

export { components, doors, keyGroupAccesses, keyGroups, zones };
export { inspections, messages, reminders, tickets };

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
    // Search scans this index instead of the table.
    index('measures_by_search_text').on(
      table.propertyId,
      table.deletedAt,
      sql`created_at desc`,
      table.searchText,
    ),
    ...[table.doorId, table.componentId, table.certificateId].map((column) =>
      index(`measures_by_${toSnakeCase(column.name)}`)
        .on(column, table.propertyId, table.deletedAt, table.recordedAt)
        .where(sql.raw(`${toSnakeCase(column.name)} is not null`)),
    ),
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
