import type { EntityRules } from '../entity-rules.ts';

export const keyGroupRules: EntityRules<'keyGroup'> = {
  buildRow: (fields) => fields,

  validateChange({ row }, { state }) {
    const isDeletedWhileInUse =
      row.deletedAt !== null && state.listRows('door').some((door) => door.keyGroupId === row.id);
    return isDeletedWhileInUse ? 'key_group_in_use' : null;
  },
};
