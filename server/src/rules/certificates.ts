import { addDays } from './calendar-date.ts';

const EXPIRY_WARNING_DAYS = 60;

export type CertificateStatus = 'valid' | 'expiring' | 'expired';

type CertificateDates = { issuedOn: string | null; expiresOn: string | null };

export function validateCertificateDates({
  issuedOn,
  expiresOn,
}: CertificateDates): 'expiry_before_issue' | null {
  return issuedOn !== null && expiresOn !== null && expiresOn < issuedOn ? 'expiry_before_issue' : null;
}

/** A certificate is valid through its expiry day, and indefinitely when `expiresOn` is null. */
export function getCertificateStatus(expiresOn: string | null, today: string): CertificateStatus {
  if (expiresOn === null || expiresOn > addDays(today, EXPIRY_WARNING_DAYS)) {
    return 'valid';
  }
  return expiresOn < today ? 'expired' : 'expiring';
}
