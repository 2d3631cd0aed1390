import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/server/src/rules/limits';
import { foldText, normalizeText } from '@/server/src/rules/text';
import type { ReminderPayload } from '@/src/api/generated/types.gen';
import { zReminderPayload } from '@/src/api/generated/zod.gen';

/** Suggested intervals in months. The manufacturer's interval takes precedence. */
export const REMINDER_PRESETS = [
  { name: 'fireDoor', monthCount: 12 },
  { name: 'emergencyLighting', monthCount: 6 },
  { name: 'fireDamper', monthCount: 12 },
  { name: 'smokeVent', monthCount: 12 },
  { name: 'fireAlarm', monthCount: 12 },
  { name: 'extinguisher', monthCount: 36 },
] as const;

export const reminderFormSchema = zReminderPayload.extend({
  intervalCount: z.string().min(1).transform(Number).pipe(zReminderPayload.shape.intervalCount),
  checklist: z
    .array(z.object({ label: z.string().overwrite(normalizeText).max(MAX_NAME_LENGTH) }))
    .transform((items) => items.map((item) => item.label).filter((label) => label !== '')),
  /** When set, each door of this group gets a reminder, and the single target is ignored. */
  doorGroupId: z.string().nullable(),
});

export type ReminderFormValues = z.input<typeof reminderFormSchema>;
export type ReminderFormOutput = z.output<typeof reminderFormSchema>;

export function buildReminderFormValues({
  title = '',
  targetType = 'none',
  targetId = null,
  intervalUnit = 'month',
  intervalCount = 12,
  nextDue,
  assigneeId = null,
  active = true,
  checklist = [],
}: Partial<ReminderPayload> & Pick<ReminderPayload, 'nextDue'>): ReminderFormValues {
  return {
    title,
    targetType,
    targetId,
    intervalUnit,
    intervalCount: String(intervalCount),
    nextDue,
    assigneeId,
    active,
    checklist: checklist.map((label) => ({ label })),
    doorGroupId: null,
  };
}

/** Returns the `doorIds` that have no reminder with this `title` yet, ignoring case and accents. */
export function listDoorsWithoutReminder(
  doorIds: string[],
  title: string,
  reminders: { title: string; targetIds: string[] }[],
): string[] {
  const foldedTitle = foldText(normalizeText(title));
  const sameTitleReminders = reminders.filter((reminder) => foldText(reminder.title) === foldedTitle);
  const excludedIds = new Set(sameTitleReminders.flatMap((reminder) => reminder.targetIds));
  return doorIds.filter((doorId) => !excludedIds.has(doorId));
}
