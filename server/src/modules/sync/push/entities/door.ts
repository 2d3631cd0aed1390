import { validateCompartmentPair } from '../../../../rules/doors.ts';
import type { EntityRules } from '../entity-rules.ts';

export const doorRules: EntityRules<'door'> = {
  getDefaults: () => ({
    floor: '',
    room: '',
    compartmentAId: null,
    compartmentBId: null,
    fireRating: '',
    cylinderNo: null,
    keyGroupId: null,
    certificateId: null,
  }),
  buildRow: (fields) => fields,

  validateChange({ row }, { state }) {
    if (row.deletedAt !== null) {
      return null;
    }
    if (state.findRow('zone', row.zoneId)?.kind !== 'access') {
      return 'invalid_reference';
    }
    const hasAccessZoneAsCompartment = [row.compartmentAId, row.compartmentBId].some(
      (zoneId) => state.findRow('zone', zoneId)?.kind === 'access',
    );
    return hasAccessZoneAsCompartment ? 'invalid_compartment_pair' : validateCompartmentPair(row);
  },
};
