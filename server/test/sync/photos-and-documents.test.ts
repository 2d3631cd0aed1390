import { expect } from 'vitest';

import { it } from '../support/property-test.ts';
import { createRecord, prepareCreateEntry } from '../support/record-factories.ts';

async function createTwentyPhotos(client) {
  const measure = await createRecord(client, 'measure');
  return Promise.all(
    Array.from({ length: 20 }, () => createRecord(client, 'photo', { parentId: measure.id })),
  );
}

it("returns too_many_photos for a measure's 21st photo", async ({ owner }) => {
  const [{ parentId }] = await createTwentyPhotos(owner);

  const result = await owner.pushEntry(await prepareCreateEntry(owner, 'photo', { parentId }));

  expect(result.code).toBe('too_many_photos');
});

it('returns too_many_photos for the restore of a replaced 20th photo', async ({ owner }) => {
  const [photo] = await createTwentyPhotos(owner);
  const deletedPhoto = await owner.deleteRecord('photo', photo);
  await createRecord(owner, 'photo', { parentId: photo.parentId });

  expect((await owner.pushRestore('photo', deletedPhoto)).code).toBe('too_many_photos');
});

it('returns expiry_before_issue when an update moves expiresOn before the stored issuedOn', async ({
  owner,
}) => {
  const certificate = await createRecord(owner, 'document', { issuedOn: '2027-03-01' });

  const result = await owner.pushUpdate('document', certificate, { expiresOn: '2027-02-28' });

  expect(result.code).toBe('expiry_before_issue');
});
