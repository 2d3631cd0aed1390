import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import * as enums from '@/server/src/rules/enums';

import { propertyRecordColumns, searchColumns, sortColumns } from './columns';

export const components = sqliteTable(
  'components',
  {
    ...propertyRecordColumns,
    ...searchColumns,
    ...sortColumns,
    name: text().notNull(),
    kind: text().notNull(),
    manufacturer: text().notNull(),
    installedOn: text(),
    location: text().notNull(),
    certificateId: text(),
  },
  (table) => [index('components_by_property').on(table.propertyId, table.sortKey)],
);

export const zones = sqliteTable(
  'zones',
  {
    ...propertyRecordColumns,
    ...sortColumns,
    name: text().notNull(),
    colorHex: text().notNull(),
    kind: text({ enum: enums.ZONE_KINDS }).notNull(),
  },
  (table) => [index('zones_by_property').on(table.propertyId, table.sortKey)],
);

export const doors = sqliteTable(
  'doors',
  {
    ...propertyRecordColumns,
    ...searchColumns,
    ...sortColumns,
    label: text().notNull(),
    zoneId: text().notNull(),
    floor: text().notNull(),
    room: text().notNull(),
    compartmentAId: text(),
    compartmentBId: text(),
    fireRating: text().notNull(),
    cylinderNo: text(),
    keyGroupId: text(),
    certificateId: text(),
  },
  (table) => [
    index('doors_by_property').on(table.propertyId, table.sortKey),
    index('doors_by_zone').on(table.zoneId, table.sortKey),
  ],
);

export const keyGroups = sqliteTable(
  'key_groups',
  {
    ...propertyRecordColumns,
    ...sortColumns,
    name: text().notNull(),
    colorHex: text().notNull(),
  },
  (table) => [index('key_groups_by_property').on(table.propertyId, table.sortKey)],
);

export const keyGroupAccesses = sqliteTable(
  'key_group_accesses',
  {
    ...propertyRecordColumns,
    keyGroupId: text().notNull(),
    doorId: text().notNull(),
    granted: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('key_group_accesses_by_door').on(table.doorId),
    index('key_group_accesses_by_key_group').on(table.keyGroupId),
  ],
);
