import type { RowByEntity } from '@/src/database/schema/records';
import { i18n } from '@/src/i18n';
import { formatCalendarDate, formatFileSize, joinDetails } from '@/src/i18n/format';

type DocumentFields = RowByEntity['document'];

const VKF_NUMBER_PATTERN = /^\d{5}$/;

const FORMAT_NAMES: Record<DocumentFields['mimeType'], string> = {
  'application/pdf': 'PDF',
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'image/webp': 'WebP',
};

export function formatFileSummary({
  mimeType,
  sizeBytes,
}: Pick<DocumentFields, 'mimeType' | 'sizeBytes'>): string {
  return joinDetails(FORMAT_NAMES[mimeType], formatFileSize(sizeBytes));
}

/** A VKF recognition has a five-digit number. Any other number is shown as it was typed. */
export function formatCertificateNo(certificateNo: string): string {
  return VKF_NUMBER_PATTERN.test(certificateNo)
    ? i18n.t('documents.vkfNumber', { number: certificateNo })
    : certificateNo;
}

/** Returns a certificate's number and expiry date, or another document's format and size. */
export function formatDocumentSummary(document: DocumentFields): string {
  const { type, certificateNo, expiresOn } = document;
  if (type !== 'certificate') {
    return formatFileSummary(document);
  }
  return joinDetails(
    certificateNo && formatCertificateNo(certificateNo),
    expiresOn === null ? i18n.t('documents.noExpiry') : formatCalendarDate(expiresOn),
  );
}
