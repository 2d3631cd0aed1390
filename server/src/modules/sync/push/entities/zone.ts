import { validateZoneColor } from '../../../../rules/colors.ts';
import type { ScopeState } from '../../scope-state.ts';
import type { EntityRules } from '../entity-rules.ts';

function isZoneInUse(state: ScopeState, zoneId: string): boolean {
  return state
    .listRows('door')
    .some((door) => [door.zoneId, door.compartmentAId, door.compartmentBId].includes(zoneId));
}

export const zoneRules: EntityRules<'zone'> = {
  getDefaults: () => ({ kind: 'access' }),
  buildRow: (fields) => fields,

  validateChange({ row, previousRow }, { state }) {
    const isDeleted = row.deletedAt !== null;
    const hasKindChanged = previousRow !== undefined && previousRow.kind !== row.kind;
    if ((isDeleted || hasKindChanged) && isZoneInUse(state, row.id)) {
      return 'zone_in_use';
    }
    // The scope lock serializes zone writes, so this check needs no database constraint.
    return isDeleted ? null : validateZoneColor(row, state.listRows('zone'));
  },
};
