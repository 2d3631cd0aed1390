import { randomUUID } from 'node:crypto';

import type { EntityRules } from '../entity-rules.ts';

export const propertyRules: EntityRules<'property'> = {
  getDefaults: () => ({ addressLine: '', notes: '' }),
  buildRow: (fields, { user }) => ({ ...fields, createdBy: user.id }),
  validateChange: ({ row }) => (row.id === row.scopeId ? null : 'invalid_payload'),

  applySideEffects({ previousRow }, { state, user }) {
    if (previousRow) {
      return;
    }
    state.saveRow('membership', {
      ...state.buildBaseColumns(randomUUID()),
      userId: user.id,
      email: user.email,
      displayName: user.displayName,
      role: 'owner',
      trade: null,
      invitedBy: user.id,
      invitedAt: state.now,
      acceptedAt: state.now,
      endedAt: null,
    });
  },
};
