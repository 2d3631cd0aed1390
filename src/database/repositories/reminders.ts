import { and, count, desc, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';

import { getReminderStatus, type ReminderCounts } from '@/src/domain/reminder-status';

import { deriveNextDueColumn } from './reminder-schedules';
import type { QueryExecutor } from '../local-database';
import { components, doors, inspections, reminders, type RowByEntity } from '../schema/records';

/** `nextDue` includes the effect of unsynced inspections. `targetLabel` is null without a target, or a deleted one. */
export type ReminderDetails = RowByEntity['reminder'] & { targetLabel: string | null };

/** A missing field does not filter. */
export type ReminderFilter = { propertyIds: string[]; id?: string; assigneeId?: string; targetId?: string };

/** The tables that the queries in this file read. */
export const REMINDER_TABLES = [reminders, inspections, doors, components];

const IS_TARGET_DOOR = and(eq(doors.id, reminders.targetId), isNull(doors.deletedAt));
const IS_TARGET_COMPONENT = and(eq(components.id, reminders.targetId), isNull(components.deletedAt));

function buildFilterCondition({ propertyIds, id, assigneeId, targetId }: ReminderFilter): SQL | undefined {
  return and(
    inArray(reminders.propertyId, propertyIds),
    isNull(reminders.deletedAt),
    id ? eq(reminders.id, id) : undefined,
    assigneeId ? eq(reminders.assigneeId, assigneeId) : undefined,
    targetId ? eq(reminders.targetId, targetId) : undefined,
  );
}

/** Returns the earliest due date first, and paused reminders last. */
export async function listReminders(
  executor: QueryExecutor,
  filter: ReminderFilter,
  limit?: number,
): Promise<ReminderDetails[]> {
  const nextDue = await deriveNextDueColumn(executor, filter.propertyIds);
  const query = executor
    .select({
      ...getTableColumns(reminders),
      nextDue,
      targetLabel: sql<string | null>`coalesce(${doors.label}, ${components.name})`,
    })
    .from(reminders)
    .leftJoin(doors, IS_TARGET_DOOR)
    .leftJoin(components, IS_TARGET_COMPONENT)
    .where(buildFilterCondition(filter))
    .orderBy(
      desc(reminders.active),
      nextDue,
      reminders.title,
      doors.sortKey,
      components.sortKey,
      reminders.id,
    );
  return limit === undefined ? query : query.limit(limit);
}

export async function findReminder(
  executor: QueryExecutor,
  propertyId: string,
  reminderId: string,
): Promise<ReminderDetails | null> {
  const [reminder] = await listReminders(executor, { propertyIds: [propertyId], id: reminderId });
  return reminder ?? null;
}

export async function countReminders(
  executor: QueryExecutor,
  filter: ReminderFilter,
  today: string,
): Promise<ReminderCounts> {
  const nextDue = await deriveNextDueColumn(executor, filter.propertyIds);
  const groups = await executor
    .select({ active: reminders.active, nextDue, reminderCount: count() })
    .from(reminders)
    .where(buildFilterCondition(filter))
    .groupBy(reminders.active, nextDue);

  const counts = { overdue: 0, due: 0, upcoming: 0, paused: 0 };
  for (const group of groups) {
    counts[getReminderStatus(group, today)] += group.reminderCount;
  }
  return counts;
}

/** The active reminders of one due date. `title` and `targetLabel` are those of any one of them. */
export type DueDateGroup = Pick<
  ReminderDetails,
  'propertyId' | 'active' | 'nextDue' | 'title' | 'targetLabel'
> & { reminderCount: number };

export async function listDueDateGroups(
  executor: QueryExecutor,
  propertyId: string,
  condition: SQL | undefined,
): Promise<DueDateGroup[]> {
  const nextDue = await deriveNextDueColumn(executor, [propertyId]);
  return executor
    .select({
      propertyId: reminders.propertyId,
      active: reminders.active,
      nextDue,
      title: reminders.title,
      targetLabel: sql<string | null>`coalesce(
        (select ${doors.label} from ${doors} where ${IS_TARGET_DOOR}),
        (select ${components.name} from ${components} where ${IS_TARGET_COMPONENT}))`,
      reminderCount: count(),
    })
    .from(reminders)
    .where(and(buildFilterCondition({ propertyIds: [propertyId] }), eq(reminders.active, true), condition))
    .groupBy(nextDue)
    .orderBy(nextDue);
}
