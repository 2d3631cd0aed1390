const PATH_SEGMENT_BY_ENTITY = {
  membership: 'members',
  measure: 'measures',
  document: 'documents',
  component: 'components',
  zone: 'zones',
  door: 'doors',
  keyGroup: 'key-groups',
  reminder: 'reminders',
  inspection: 'inspections',
  ticket: 'tickets',
} as const;

/** The entities whose records have a screen of their own. */
export type RoutableEntity = keyof typeof PATH_SEGMENT_BY_ENTITY;

export function getPropertyPath(propertyId: string, subpath = 'measures'): string {
  return `/properties/${propertyId}/${subpath}`;
}

export function getRecordPath(propertyId: string, entity: RoutableEntity, recordId: string): string {
  return getPropertyPath(propertyId, `${PATH_SEGMENT_BY_ENTITY[entity]}/${recordId}`);
}

export function getCreatePath(propertyId: string, entity: RoutableEntity): string {
  return getRecordPath(propertyId, entity, 'new');
}

export function getEditPath(propertyId: string, entity: RoutableEntity, recordId: string): string {
  return `${getRecordPath(propertyId, entity, recordId)}/edit`;
}
