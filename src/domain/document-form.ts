import { z } from 'zod';

import { validateCertificateDates } from '@/server/src/rules/certificates';
import { MAX_TITLE_LENGTH } from '@/server/src/rules/limits';
import { normalizeText } from '@/server/src/rules/text';
import type { DocumentPayload } from '@/src/api/generated/types.gen';
import { zDocumentPayload } from '@/src/api/generated/zod.gen';

import type { StoredFile } from './stored-file';

/** A stored file whose type and size the server accepts. */
export type DocumentFile = StoredFile & Pick<DocumentPayload, 'mimeType'>;

const fieldsSchema = zDocumentPayload.omit({ mimeType: true, sizeBytes: true });

/** The fields of a document that stay editable. */
export type DocumentFormValues = z.infer<typeof fieldsSchema>;

const datesSchema = fieldsSchema.pick({ issuedOn: true, expiresOn: true });

/** The form keeps these fields while another type hides them, so that switching back loses nothing. */
function clearHiddenFields(values: DocumentFormValues): DocumentFormValues {
  return values.type === 'certificate'
    ? values
    : { ...values, certificateNo: null, issuedOn: null, expiresOn: null };
}

export function createDocumentSchema(
  expiryBeforeIssueMessage: string,
): z.ZodType<DocumentFormValues, DocumentFormValues> {
  const checkedSchema = fieldsSchema.refine((values) => validateCertificateDates(values) === null, {
    path: ['expiresOn'],
    error: expiryBeforeIssueMessage,
    // Text that is not a date has its own message, and cannot be compared.
    when: ({ value }) => datesSchema.safeParse(value).success,
  });
  return z.transform(clearHiddenFields).pipe(checkedSchema);
}

/** Fills the fields that `source` lacks with defaults, and drops those that the form does not have. */
export function buildDocumentFormValues({
  type = 'certificate',
  title = '',
  certificateNo = null,
  issuedOn = null,
  expiresOn = null,
  componentId = null,
}: Partial<DocumentFormValues>): DocumentFormValues {
  return { type, title, certificateNo, issuedOn, expiresOn, componentId };
}

/** Turns `Fire_plan_EG.pdf` into `Fire plan EG`. */
export function suggestDocumentTitle(fileName: string): string {
  const baseName = fileName.replace(/\.(pdf|jpe?g|png|webp|hei[cf])$/i, '');
  return normalizeText(baseName.replaceAll('_', ' ').slice(0, MAX_TITLE_LENGTH));
}
