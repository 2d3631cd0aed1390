import { unzipSync } from 'fflate';
import { expect } from 'vitest';

import { readPageTexts, requestExport } from '../support/exports.ts';
import { buildImage, buildPdfBytes, uploadFile } from '../support/files.ts';
import { it } from '../support/property-test.ts';
import { createPropertyOwner, createRecord } from '../support/record-factories.ts';

async function fetchArchive(context, client) {
  const contentsByPath = unzipSync((await requestExport(context, client, 'archive')).rawPayload);
  return {
    listPaths: (prefix) =>
      Object.keys(contentsByPath)
        .filter((archivePath) => archivePath.startsWith(prefix))
        .sort(),
    readEntry: (archivePath) => Buffer.from(contentsByPath[archivePath]),
  };
}

async function uploadDocument(context, client, title) {
  const document = await createRecord(client, 'document', { title });
  await uploadFile(context, client, 'document', document, buildPdfBytes());
}

it('returns forbidden to a trade member', async ({ context, tradeMember }) => {
  expect((await requestExport(context, tradeMember, 'archive')).json().code).toBe('forbidden');
});

it("contains a photo's original bytes in its measure's directory", async ({ context, manager }) => {
  const image = await buildImage();
  const photo = await createRecord(manager, 'photo', { capturedAt: '2027-01-04T08:00:00.000Z' });
  await uploadFile(context, manager, 'photo', photo, image);

  const { readEntry } = await fetchArchive(context, manager);

  expect(readEntry('Measures/00001 Cable penetration seal/Photo 2027-01-04.jpg')).toEqual(image);
});

it('contains the logbook and the records of this property only', async ({ context, owner }) => {
  const measure = await createRecord(owner, 'measure');
  await createRecord(await createPropertyOwner(context), 'measure');

  const { readEntry } = await fetchArchive(context, owner);

  expect(await readPageTexts({ rawPayload: readEntry('Logbook.pdf') })).toEqual([
    expect.stringContaining('1 Measures'),
  ]);
  expect(JSON.parse(readEntry('records/measure.json'))).toEqual([measure]);
});

it('gives files portable and distinct names', async ({ context, owner }) => {
  for (const title of ['../../Tür: EI30?', 'CON', 'Plan', 'Plan.pdf']) {
    await uploadDocument(context, owner, title);
  }

  const { listPaths } = await fetchArchive(context, owner);

  expect(listPaths('Documents/')).toEqual([
    'Documents/Certificates/CON_.pdf',
    'Documents/Certificates/Plan (2).pdf',
    'Documents/Certificates/Plan.pdf',
    'Documents/Certificates/Tür EI30.pdf',
  ]);
});

it('lists a file that was never uploaded with the path null', async ({ context, owner }) => {
  const document = await createRecord(owner, 'document');

  const { readEntry } = await fetchArchive(context, owner);

  expect(JSON.parse(readEntry('records/files.json'))).toEqual({ [document.id]: null });
});
