import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { countImages, fetchReportText, readPageTexts, requestExport } from '../support/exports.ts';
import { buildImage, uploadFile } from '../support/files.ts';
import { it } from '../support/property-test.ts';
import { createPropertyOwner, createRecord } from '../support/record-factories.ts';
import { buildCreateEntry } from '../support/sync-client.ts';

async function createCheckedDoor(owner) {
  const door = await createRecord(owner, 'door', { label: 'T7', fireRating: 'EI30' });
  const inspection = await createRecord(owner, 'inspection', {
    targetType: 'door',
    targetId: door.id,
    doneAt: '2027-01-04T23:30:00.000Z',
    result: 'fail',
    checklist: [{ label: 'Latches by itself', passed: false }],
  });
  return { door, inspection };
}

describe('access', () => {
  it.for(['measures', 'logbook', 'workbook', 'archive', `doors/${randomUUID()}`])(
    'refuses export %# to a non-member',
    async (subpath, { context, nonMember }) => {
      expect((await requestExport(context, nonMember, subpath)).json().code).toBe('not_a_member');
    },
  );

  it("returns not_found for another property's door", async ({ context, owner }) => {
    const door = await createRecord(await createPropertyOwner(context), 'door');

    expect((await requestExport(context, owner, `doors/${door.id}`)).json().code).toBe('not_found');
  });

  it('returns invalid_request for an unknown time zone', async ({ context, owner }) => {
    const response = await requestExport(context, owner, 'logbook', { timeZone: 'Europe/Nowhere' });

    expect(response.json().code).toBe('invalid_request');
  });
});

describe('door report', () => {
  it("gives a viewer the door's rating, certificate, checklist, tickets and measures", async ({
    context,
    owner,
    viewer,
  }) => {
    const { door } = await createCheckedDoor(owner);
    const certificate = await createRecord(owner, 'document', {
      certificateNo: '27351',
      expiresOn: '2020-01-31',
    });
    await owner.updateRecord('door', door, { certificateId: certificate.id });
    await createRecord(owner, 'measure', { title: 'Closer by Ilić', doorId: door.id });

    const text = await fetchReportText(context, viewer, `doors/${door.id}`);

    expect(text).toMatch(
      /Door T7.*EI30.*27351 – 31.01.2020 Expired.*Latches by itself.*Tickets 1.*Closer by Ilić/s,
    );
  });

  it('uses the requested language and time zone', async ({ context, owner }) => {
    const { door } = await createCheckedDoor(owner);

    const text = await fetchReportText(context, owner, `doors/${door.id}`, {
      locale: 'de',
      timeZone: 'Asia/Tokyo',
    });

    expect(text).toContain('Datum 05.01.2027, 08:30');
  });

  it('prints the photo of an inspection without marking it as edited', async ({ context, owner }) => {
    const { door, inspection } = await createCheckedDoor(owner);
    const photo = await createRecord(owner, 'photo', {
      parentType: 'inspection',
      parentId: inspection.id,
      capturedAt: inspection.doneAt,
    });
    await uploadFile(context, owner, 'photo', photo, await buildImage());

    const response = await requestExport(context, owner, `doors/${door.id}`);

    expect(countImages(response)).toBe(1);
    expect((await readPageTexts(response)).join()).not.toContain('Edited');
  });

  it.for([
    [
      'a changed note',
      (owner, inspection) => owner.updateRecord('inspection', inspection, { note: 'Repaired' }),
    ],
    [
      'a later photo',
      (owner, { id }) =>
        createRecord(owner, 'photo', {
          parentType: 'inspection',
          parentId: id,
          capturedAt: '2027-01-06T08:00:00.000Z',
        }),
    ],
  ])('marks an inspection with %s as edited', async ([, editInspection], { context, owner }) => {
    const { door, inspection } = await createCheckedDoor(owner);

    await editInspection(owner, inspection);

    expect(await fetchReportText(context, owner, `doors/${door.id}`)).toContain('Failed · Edited');
  });
});

describe('measures report', () => {
  it('contains only the undeleted measures that match the filter', async ({ context, owner }) => {
    await createRecord(owner, 'measure', { title: 'Matching seal', floor: '1. UG' });
    await createRecord(owner, 'measure', { title: 'Upstairs seal', floor: 'EG' });
    await owner.deleteRecord(
      'measure',
      await createRecord(owner, 'measure', { title: 'Deleted seal', floor: '1. UG' }),
    );

    const text = await fetchReportText(context, owner, 'measures', { floor: '1. UG' });

    expect(text.match(/\w+ seal/g)).toEqual(['Matching seal']);
  });

  it('prints a diameter sign that the font lacks as Ø', async ({ context, owner }) => {
    await createRecord(owner, 'measure', { title: 'Collar ⌀110' });

    expect(await fetchReportText(context, owner, 'measures')).toContain('Collar Ø110');
  });

  it('marks a photo that has not been uploaded', async ({ context, owner }) => {
    await createRecord(owner, 'photo');

    expect(await fetchReportText(context, owner, 'measures')).toContain('Photo not uploaded');
  });

  it('continues a long description on numbered pages', async ({ context, owner }) => {
    await createRecord(owner, 'measure', { description: `${'Line\n'.repeat(50)}Last line` });

    const pageTexts = await readPageTexts(await requestExport(context, owner, 'measures'));

    expect(pageTexts).toEqual([
      expect.stringContaining('Page 1 of 2'),
      expect.stringMatching(/Last line.*Page 2 of 2/),
    ]);
  });

  it('returns report_too_large for 2,001 measures', async ({ context, owner }) => {
    for (const entryCount of [500, 500, 500, 500, 1]) {
      await owner.pushEntries(
        Array.from({ length: entryCount }, () => buildCreateEntry('measure', { title: 'Seal' })),
      );
    }

    expect((await requestExport(context, owner, 'measures')).json().code).toBe('report_too_large');
  });
});

describe('logbook', () => {
  it('counts open defects, overdue checks and expired certificates', async ({ context, owner }) => {
    await createCheckedDoor(owner);
    await createRecord(owner, 'ticket', { state: 'closed' });
    await createRecord(owner, 'measure', { status: 'defective' });
    await createRecord(owner, 'reminder', { nextDue: '2020-01-31' });
    await createRecord(owner, 'reminder', { nextDue: '2020-01-31', active: false });
    await createRecord(owner, 'document', { expiresOn: '2020-01-31' });

    const text = await fetchReportText(context, owner, 'logbook');

    expect(text).toContain('2 Open defects 1 Overdue checks 1 Expired certificates');
  });

  it('names the deleted door of a past inspection', async ({ context, owner }) => {
    const { door } = await createCheckedDoor(owner);

    await owner.deleteRecord('door', door);

    expect(await fetchReportText(context, owner, 'logbook')).toContain('Fire door check · T7');
  });

  it('keeps quotes and line breaks of the property name out of the header', async ({ context }) => {
    const owner = await createPropertyOwner(context, { name: 'A"\r\nSet-Cookie: x' });

    const { headers } = await requestExport(context, owner, 'logbook');

    expect(headers['content-disposition']).toBe('attachment; filename="Logbook A Set-Cookie x.pdf"');
  });
});
