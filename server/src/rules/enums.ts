export const WRITABLE_ENTITIES = [
  'property',
  'membership',
  'measure',
  'photo',
  'document',
  'component',
  'zone',
  'door',
  'keyGroup',
  'keyGroupAccess',
  'reminder',
  'inspection',
  'ticket',
  'message',
] as const;
export type WritableEntity = (typeof WRITABLE_ENTITIES)[number];

export const ENTITIES = [...WRITABLE_ENTITIES, 'revision'] as const;
export type Entity = (typeof ENTITIES)[number];

/** Entities whose records own an uploaded file. */
export const FILE_ENTITIES = ['photo', 'document'] as const;
export type FileEntity = (typeof FILE_ENTITIES)[number];

export const SCOPE_KINDS = ['property', 'support'] as const;
export type ScopeKind = (typeof SCOPE_KINDS)[number];

export const LOCALES = ['en', 'de', 'fr', 'it'] as const;
export type Locale = (typeof LOCALES)[number];

export const ROLES = ['owner', 'manager', 'trade', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const TRADES = ['fire', 'electrical', 'hvac', 'doors', 'construction', 'other'] as const;
export const MEASURE_STATUSES = ['planned', 'in_progress', 'done', 'defective'] as const;
export const PHOTO_PARENT_TYPES = ['measure', 'inspection', 'message'] as const;
export const DOCUMENT_TYPES = ['certificate', 'plan', 'installation', 'component', 'other'] as const;
export const DOCUMENT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'] as const;
export const ZONE_KINDS = ['access', 'fire_compartment'] as const;
export const TARGET_TYPES = ['door', 'component', 'none'] as const;
export const INTERVAL_UNITS = ['week', 'month'] as const;
export const INSPECTION_RESULTS = ['pass', 'fail'] as const;
export const TICKET_KINDS = ['work', 'support'] as const;
export const TICKET_PRIORITIES = ['low', 'normal', 'high'] as const;
export const TICKET_STATES = ['open', 'in_progress', 'resolved', 'closed'] as const;
export const TICKET_LINK_TYPES = ['door', 'component', 'measure', 'document'] as const;

export const DOOR_IMPORT_FIELDS = [
  'label',
  'floor',
  'room',
  'fireRating',
  'cylinderNo',
  'zone',
  'compartmentA',
  'compartmentB',
] as const;
export type DoorImportField = (typeof DOOR_IMPORT_FIELDS)[number];

export const EXPORT_MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};
export type ExportExtension = keyof typeof EXPORT_MIME_TYPES;
