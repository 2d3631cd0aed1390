import type { EntityRules } from '../entity-rules.ts';
import { resolveAssigneeId } from '../shared-fields.ts';

const TICKET_KIND_BY_SCOPE_KIND = { property: 'work', support: 'support' } as const;

export const ticketRules: EntityRules<'ticket'> = {
  getDefaults: ({ state }) => ({
    kind: TICKET_KIND_BY_SCOPE_KIND[state.scope.kind],
    description: '',
    priority: 'normal',
    state: 'open',
    assigneeId: null,
    linkedType: null,
    linkedId: null,
  }),

  buildRow: (fields, { user }) => ({
    ...fields,
    propertyId: fields.kind === 'work' ? fields.propertyId : null,
    inspectionId: null,
    createdBy: user.id,
  }),

  deriveRow: ({ row }, { state }) => ({
    ...row,
    assigneeId: resolveAssigneeId(state, row.assigneeId),
    linkedType: row.linkedId === null ? null : row.linkedType,
    linkedId: row.linkedType === null ? null : row.linkedId,
  }),

  validateChange: ({ row }, { state }) =>
    row.kind === TICKET_KIND_BY_SCOPE_KIND[state.scope.kind] ? null : 'invalid_payload',
};
