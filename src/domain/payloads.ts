import { normalizeEmail, normalizeText } from '@/server/src/rules/text';
import type * as api from '@/src/api/generated/types.gen';

import type { FieldValues } from './field-values';

export type PayloadByEntity = {
  property: api.PropertyPayload;
  membership: api.MembershipPayload;
  measure: api.MeasurePayload;
  photo: api.PhotoPayload;
  document: api.DocumentPayload;
  component: api.ComponentPayload;
  zone: api.ZonePayload;
  door: api.DoorPayload;
  keyGroup: api.KeyGroupPayload;
  keyGroupAccess: api.KeyGroupAccessPayload;
  reminder: api.ReminderPayload;
  inspection: api.InspectionPayload;
  ticket: api.TicketPayload;
  message: api.MessagePayload;
};

function normalizeValue(field: string, value: unknown): unknown {
  if (typeof value !== 'string') {
    return value;
  }
  switch (field) {
    case 'email':
      return normalizeEmail(value);
    case 'colorHex':
      return value.toUpperCase();
    default:
      return normalizeText(value);
  }
}

/**
 * Returns the values as the server will store them, without undefined fields. A value that differed from the
 * server's would make the next edit of that field look like a conflict.
 */
export function normalizeValues(values: object): FieldValues {
  return JSON.parse(JSON.stringify(values, normalizeValue));
}
