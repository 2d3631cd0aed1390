import { and, eq, gte, inArray, notExists, or, sql, type SQL } from 'drizzle-orm';

import { calculateNextDueAfterInspection } from '@/server/src/rules/recurrence';

import { isPendingEntry } from './outbox';
import type { QueryExecutor } from '../local-database';
import { outboxEntries } from '../schema/outbox';
import { inspections, reminders } from '../schema/records';

/**
 * The stored reminder lacks an inspection's effect while the inspection is pending, and also between its
 * acknowledgement and the next pull. Deleted inspections count, because deleting one does not undo its effect.
 */
const isUnappliedInspection = and(
  gte(inspections.dueOn, reminders.nextDue),
  or(eq(inspections.version, 0), gte(inspections.createdAt, reminders.updatedAt)),
);

const isLaterDueDateEdit = and(
  eq(outboxEntries.recordId, reminders.id),
  isPendingEntry,
  sql`${outboxEntries.createdAt} > ${inspections.createdAt}`,
  sql`json_extract(${outboxEntries.payload}, '$.nextDue') is not null`,
);

/** Returns an expression for `reminders.nextDue` as it will be once this device's inspections have synced. */
export async function deriveNextDueColumn(
  executor: QueryExecutor,
  propertyIds: string[],
): Promise<SQL<string>> {
  const { id, nextDue, intervalUnit, intervalCount, anchorDay } = reminders;
  const rows = await executor
    .select({ id, dueOn: inspections.dueOn, schedule: { nextDue, intervalUnit, intervalCount, anchorDay } })
    .from(reminders)
    .innerJoin(inspections, eq(inspections.reminderId, id))
    .where(
      and(
        inArray(reminders.propertyId, propertyIds),
        isUnappliedInspection,
        notExists(executor.select().from(outboxEntries).where(isLaterDueDateEdit)),
      ),
    )
    .orderBy(inspections.dueOn);

  if (rows.length === 0) {
    return sql<string>`${nextDue}`;
  }

  const nextDueById: Record<string, string> = {};
  for (const row of rows) {
    const schedule = { ...row.schedule, nextDue: nextDueById[row.id] ?? row.schedule.nextDue };
    nextDueById[row.id] = calculateNextDueAfterInspection(schedule, row.dueOn);
  }
  return sql<string>`coalesce(json_extract(${JSON.stringify(nextDueById)}, '$."' || ${id} || '"'), ${nextDue})`;
}
