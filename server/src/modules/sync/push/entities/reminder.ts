import { getAnchorDay } from '../../../../rules/recurrence.ts';
import type { EntityRules } from '../entity-rules.ts';
import { resolveAssigneeId, resolveTarget } from '../shared-fields.ts';

export const reminderRules: EntityRules<'reminder'> = {
  getDefaults: () => ({ targetType: 'none', targetId: null, assigneeId: null, active: true, checklist: [] }),
  buildRow: (fields) => ({ ...fields, anchorDay: getAnchorDay(fields.nextDue) }),

  deriveRow: ({ row, previousRow }, { state }) => ({
    ...row,
    anchorDay: row.nextDue === previousRow?.nextDue ? row.anchorDay : getAnchorDay(row.nextDue),
    assigneeId: resolveAssigneeId(state, row.assigneeId),
    ...resolveTarget(row),
  }),
};
