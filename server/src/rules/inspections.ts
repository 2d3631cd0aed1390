import type { TARGET_TYPES } from './enums.ts';

type FailedInspection = {
  id: string;
  title: string;
  note: string;
  targetType: (typeof TARGET_TYPES)[number];
  targetId: string | null;
  doneBy: string;
};

type FailureTicketFields = {
  kind: 'work';
  title: string;
  description: string;
  priority: 'high';
  state: 'open';
  assigneeId: null;
  linkedType: 'door' | 'component' | null;
  linkedId: string | null;
  inspectionId: string;
  createdBy: string;
};

/** One failed item fails the inspection. */
export function hasFailedItem(checklist: readonly { passed: boolean }[]): boolean {
  return checklist.some((item) => !item.passed);
}

/** The server stores this ticket; the app derives it for display while the inspection is pending. */
export function buildFailureTicketFields({
  id,
  title,
  note,
  targetType,
  targetId,
  doneBy,
}: FailedInspection): FailureTicketFields {
  const hasTarget = targetType !== 'none' && targetId !== null;
  return {
    kind: 'work',
    title,
    description: note,
    priority: 'high',
    state: 'open',
    assigneeId: null,
    linkedType: hasTarget ? targetType : null,
    linkedId: hasTarget ? targetId : null,
    inspectionId: id,
    createdBy: doneBy,
  };
}
