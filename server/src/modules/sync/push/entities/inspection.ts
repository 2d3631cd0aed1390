import { randomUUID } from 'node:crypto';

import { calendarDateSchema } from '../../../../field-schemas.ts';
import { buildFailureTicketFields, hasFailedItem } from '../../../../rules/inspections.ts';
import { calculateNextDueAfterInspection } from '../../../../rules/recurrence.ts';
import type { Row } from '../../rows.ts';
import type { EntityRules, PushContext } from '../entity-rules.ts';
import { saveRevision } from '../revisions.ts';
import { resolveTarget } from '../shared-fields.ts';

function advanceReminder(inspection: Row<'inspection'>, context: PushContext): void {
  const reminder = context.state.findRow('reminder', inspection.reminderId);
  if (!reminder || reminder.deletedAt !== null) {
    return;
  }
  const nextDue = calculateNextDueAfterInspection(reminder, inspection.dueOn);
  // Clients cannot parse a date after the year 9999.
  if (nextDue !== reminder.nextDue && calendarDateSchema.safeParse(nextDue).success) {
    const row = context.state.saveRow('reminder', { ...reminder, nextDue });
    saveRevision({ entity: 'reminder', previousRow: reminder, row }, context);
  }
}

export const inspectionRules: EntityRules<'inspection'> = {
  immutableFields: ['reminderId', 'targetType', 'targetId', 'dueOn', 'ticketId'],

  getDefaults: ({ state }) => ({
    reminderId: null,
    targetType: 'none',
    targetId: null,
    dueOn: null,
    doneAt: state.now,
    note: '',
    checklist: [],
    ticketId: randomUUID(),
  }),

  buildRow: (fields, { user }) => ({ ...fields, doneBy: user.id }),

  deriveRow: ({ row }) => ({
    ...row,
    result: hasFailedItem(row.checklist) ? 'fail' : row.result,
    ...resolveTarget(row),
  }),

  validateChange: ({ row, previousRow }, { state }) =>
    !previousRow && state.isIdTaken('ticket', row.ticketId) ? 'invalid_reference' : null,

  applySideEffects({ row, previousRow }, context) {
    const { state } = context;
    if (!previousRow) {
      advanceReminder(row, context);
    }
    const isNewFailure = row.result === 'fail' && previousRow?.result !== 'fail';
    if (isNewFailure && !state.isIdTaken('ticket', row.ticketId)) {
      state.saveRow('ticket', { ...state.buildBaseColumns(row.ticketId), ...buildFailureTicketFields(row) });
    }
  },
};
