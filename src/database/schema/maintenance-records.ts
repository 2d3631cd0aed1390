import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import * as enums from '@/server/src/rules/enums';

import { propertyRecordColumns, recordColumns, searchColumns } from './columns';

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
    index('reminders_by_property').on(
      table.propertyId,
      table.deletedAt,
      table.active,
      table.nextDue,
      table.id,
    ),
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
    index('inspections_by_target').on(table.targetId, table.deletedAt, table.doneAt, table.result),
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
