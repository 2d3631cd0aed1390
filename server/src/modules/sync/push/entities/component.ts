import type { EntityRules } from '../entity-rules.ts';

export const componentRules: EntityRules<'component'> = {
  getDefaults: () => ({ kind: '', manufacturer: '', installedOn: null, location: '', certificateId: null }),
  buildRow: (fields) => fields,
};
