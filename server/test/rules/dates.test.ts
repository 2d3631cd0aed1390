import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { countDaysBetween } from '../../src/rules/calendar-date.ts';
import { getCertificateStatus, validateCertificateDates } from '../../src/rules/certificates.ts';
import { calculateNextDue, getAnchorDay, getDueStatus } from '../../src/rules/recurrence.ts';

// America/Santiago has no 00:00 on 2027-09-05, the first day of its daylight saving time.
const TIME_ZONES = ['UTC', 'Europe/Zurich', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'];

describe.each(TIME_ZONES)('in time zone %s', (timeZone) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });
  afterAll(() => vi.unstubAllEnvs());

  it.each([
    ['2027-03-01', 6, 'month', 1, '2027-09-01'],
    ['2027-01-31', 1, 'month', 31, '2027-02-28'],
    ['2027-02-28', 1, 'month', 31, '2027-03-31'],
    ['2027-02-28', 12, 'month', 29, '2028-02-29'],
    ['2027-12-15', 60, 'month', 15, '2032-12-15'],
    ['2027-03-22', 1, 'week', 22, '2027-03-29'],
    ['2027-10-25', 2, 'week', 25, '2027-11-08'],
  ])(
    'advances %s by %i %s with anchorDay %i to %s',
    (nextDue, intervalCount, intervalUnit, anchorDay, expected) => {
      expect(calculateNextDue({ nextDue, intervalCount, intervalUnit, anchorDay })).toBe(expected);
    },
  );

  it('returns the day of the month as anchorDay', () => {
    expect(getAnchorDay('2027-03-01')).toBe(1);
  });

  it.each([
    ['upcoming', '2027-02-21'],
    ['due', '2027-02-22'],
    ['due', '2027-03-01'],
    ['overdue', '2027-03-02'],
  ])('reports a reminder for 2027-03-01 as %s on %s', (expected, today) => {
    expect(getDueStatus('2027-03-01', today)).toBe(expected);
  });

  it.each([
    ['2026-12-31', 'expired'],
    ['2027-01-01', 'expiring'],
    ['2027-03-02', 'expiring'],
    ['2027-03-03', 'valid'],
    [null, 'valid'],
  ])('reports a certificate with expiresOn %s as %s on 2027-01-01', (expiresOn, expected) => {
    expect(getCertificateStatus(expiresOn, '2027-01-01')).toBe(expected);
  });

  it.each([
    [2, '2027-03-27', '2027-03-29'],
    [-2, '2027-11-01', '2027-10-30'],
    [1, '2027-09-05', '2027-09-06'],
  ])('counts %i days from %s to %s', (expected, startDate, endDate) => {
    expect(countDaysBetween(startDate, endDate)).toBe(expected);
  });
});

it.each([
  ['expiry_before_issue', '2027-03-01', '2027-02-28'],
  [null, '2027-03-01', '2027-03-01'],
  [null, '2027-03-01', null],
  [null, null, '2027-03-01'],
])('returns %s for issuedOn %s and expiresOn %s', (expected, issuedOn, expiresOn) => {
  expect(validateCertificateDates({ issuedOn, expiresOn })).toBe(expected);
});
