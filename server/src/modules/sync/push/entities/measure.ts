import type { EntityRules } from '../entity-rules.ts';

export const measureRules: EntityRules<'measure'> = {
  immutableFields: ['recordedAt'],

  getDefaults({ state, user }) {
    const membership = state
      .listRows('membership')
      .find(({ userId, endedAt }) => userId === user.id && endedAt === null);
    return {
      trade: membership?.trade ?? 'other',
      floor: '',
      room: '',
      description: '',
      status: 'planned',
      doorId: null,
      componentId: null,
      certificateId: null,
      recordedAt: state.now,
    };
  },

  buildRow: (fields, { state, user }) => ({
    ...fields,
    measureNumber: state.scope.lastMeasureNumber + 1,
    authorId: user.id,
  }),

  applySideEffects({ row, previousRow }, { state }) {
    if (!previousRow) {
      state.scope.lastMeasureNumber = row.measureNumber;
    }
  },
};
