import { validateCertificateDates } from '../../../../rules/certificates.ts';
import type { EntityRules } from '../entity-rules.ts';

export const documentRules: EntityRules<'document'> = {
  immutableFields: ['mimeType', 'sizeBytes'],
  getDefaults: () => ({ certificateNo: null, issuedOn: null, expiresOn: null, componentId: null }),
  buildRow: (fields, { user }) => ({ ...fields, storageKey: null, uploadedBy: user.id }),
  validateChange: ({ row }) => validateCertificateDates(row),
};
