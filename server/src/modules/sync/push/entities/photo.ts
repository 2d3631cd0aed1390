import { MAX_MEASURE_PHOTO_COUNT } from '../../../../rules/limits.ts';
import type { EntityRules } from '../entity-rules.ts';

export const photoRules: EntityRules<'photo'> = {
  immutableFields: ['parentType', 'parentId', 'width', 'height', 'capturedAt'],
  getDefaults: ({ state }) => ({ capturedAt: state.now }),
  buildRow: (fields, { user }) => ({ ...fields, storageKey: null, authorId: user.id }),

  // Every parent type has the measure's limit, so two devices that each attach an inspection's photo keep both.
  validateChange({ row }, { state }) {
    const photoCount = state
      .listRows('photo')
      .filter((photo) => photo.parentId === row.parentId && photo.parentType === row.parentType).length;
    return row.deletedAt === null && photoCount >= MAX_MEASURE_PHOTO_COUNT ? 'too_many_photos' : null;
  },
};
