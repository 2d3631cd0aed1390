import { v5 as generateUuidV5 } from 'uuid';

import { getKeyGroupAccessName, KEY_GROUP_ACCESS_NAMESPACE } from '../../../../rules/doors.ts';
import type { EntityRules } from '../entity-rules.ts';

export const keyGroupAccessRules: EntityRules<'keyGroupAccess'> = {
  buildRow: (fields) => fields,

  validateChange({ row }) {
    const expectedId = generateUuidV5(
      getKeyGroupAccessName(row.keyGroupId, row.doorId),
      KEY_GROUP_ACCESS_NAMESPACE,
    );
    return row.id === expectedId ? null : 'invalid_payload';
  },
};
