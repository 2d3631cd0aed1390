import type { UseQueryResult } from '@tanstack/react-query';

import {
  countReminders,
  findReminder,
  listReminders,
  REMINDER_TABLES,
  type ReminderDetails,
  type ReminderFilter,
} from '@/src/database/repositories/reminders';
import type { ReminderCounts } from '@/src/domain/reminder-status';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

/** `counts` covers every match of the filter, whatever the limit. */
export type ReminderPage = { reminders: ReminderDetails[]; counts: ReminderCounts; today: string };

export function useReminders(filter: ReminderFilter, limit?: number): UseQueryResult<ReminderPage> {
  const today = useToday();
  return useDatabaseQuery({
    key: ['reminders', filter, limit, today],
    tables: REMINDER_TABLES,
    keepsPreviousData: true,
    read: async (executor) => ({
      reminders: await listReminders(executor, filter, limit),
      counts: await countReminders(executor, filter, today),
      today,
    }),
  });
}

export function useReminderCounts(propertyId: string): ReminderCounts | undefined {
  const today = useToday();
  const query = useDatabaseQuery({
    key: ['reminderCounts', propertyId, today],
    tables: REMINDER_TABLES,
    read: (executor) => countReminders(executor, { propertyIds: [propertyId] }, today),
  });
  return query.data;
}

export function useReminder(propertyId: string, reminderId: string): UseQueryResult<ReminderDetails | null> {
  return useDatabaseQuery({
    key: ['reminder', propertyId, reminderId],
    tables: REMINDER_TABLES,
    read: (executor) => findReminder(executor, propertyId, reminderId),
  });
}
