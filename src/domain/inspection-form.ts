import { z } from 'zod';

import { hasFailedItem } from '@/server/src/rules/inspections';
import { calculateNextDue, type Schedule } from '@/server/src/rules/recurrence';
import type { InspectionPayload, ReminderPayload } from '@/src/api/generated/types.gen';
import { zInspectionPayload } from '@/src/api/generated/zod.gen';

import { photoChangesSchema } from './new-photo';

type Result = InspectionPayload['result'];

/** Null stands for an item or a result that the user has not chosen. */
export type InspectionAnswers = {
  checklist: { label: string; passed: boolean | null }[];
  result: Result | null;
};

/** What a new inspection is about. A spot check has no `occurrence`, so it changes no schedule. */
export type InspectionSubject = Pick<ReminderPayload, 'title' | 'targetType' | 'targetId' | 'checklist'> & {
  occurrence: { reminderId: string; dueOn: string; followingDueOn: string } | null;
};

export function buildReminderSubject(
  reminder: ReminderPayload & Schedule & { id: string },
): InspectionSubject {
  const { id, title, targetType, targetId, checklist, nextDue } = reminder;
  const occurrence = { reminderId: id, dueOn: nextDue, followingDueOn: calculateNextDue(reminder) };
  return { title, targetType, targetId, checklist, occurrence };
}

export function hasFailedAnswer({ checklist }: InspectionAnswers): boolean {
  return hasFailedItem(checklist.map(({ passed }) => ({ passed: passed ?? true })));
}

/** A failed item overrides the chosen result. Without a choice, a fully passed checklist passes. */
export function resolveResult(answers: InspectionAnswers): Result | null {
  if (hasFailedAnswer(answers)) {
    return 'fail';
  }
  const isFullyPassed = answers.checklist.length > 0 && answers.checklist.every((item) => item.passed);
  return answers.result ?? (isFullyPassed ? 'pass' : null);
}

export function passUnansweredItems({ checklist, result }: InspectionAnswers): InspectionAnswers {
  return { checklist: checklist.map(({ label, passed }) => ({ label, passed: passed ?? true })), result };
}

export const inspectionFormSchema = z.object({
  answers: z
    .custom<InspectionAnswers>()
    .transform((answers): unknown => ({ ...answers, result: resolveResult(answers) }))
    .pipe(zInspectionPayload.pick({ checklist: true, result: true })),
  note: zInspectionPayload.shape.note,
  photoChanges: photoChangesSchema,
});

export type InspectionFormValues = z.input<typeof inspectionFormSchema>;
export type InspectionFormOutput = z.output<typeof inspectionFormSchema>;
