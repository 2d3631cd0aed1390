import type { EntityRules } from '../entity-rules.ts';

export const messageRules: EntityRules<'message'> = {
  immutableFields: ['ticketId', 'photoId'],
  getDefaults: () => ({ body: '', photoId: null }),

  buildRow: (fields, { state, user }) => ({
    ...fields,
    clientId: fields.id,
    authorId: user.id,
    authorName: state.scope.kind === 'support' ? user.displayName : null,
    messageSeq: fields.changeSeq,
    sentAt: state.now,
  }),

  deriveRow: ({ row }) => (row.deletedAt === null ? row : { ...row, body: '', photoId: null }),

  validateChange({ row }) {
    const isEmpty = row.body === '' && row.photoId === null;
    return isEmpty && row.deletedAt === null ? 'invalid_payload' : null;
  },

  applySideEffects({ row }, { state }) {
    if (row.deletedAt === null) {
      return;
    }
    for (const photo of state.listRows('photo')) {
      if (photo.parentType === 'message' && photo.parentId === row.id) {
        state.saveRow('photo', { ...photo, deletedAt: row.deletedAt });
      }
    }
  },
};
