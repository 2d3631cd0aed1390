import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect } from 'vitest';

import { buildImage, buildPdfBytes, downloadFile, uploadFile } from '../support/files.ts';
import { it } from '../support/property-test.ts';
import { createRecord, pullMembership } from '../support/record-factories.ts';

const jpeg = await buildImage();

async function createFile(context, client, entity, content, overrides) {
  const record = await createRecord(client, entity, overrides);
  return (await uploadFile(context, client, entity, record, content)).json().storageKey;
}

it.for([
  ['photo', 'image/jpeg', jpeg],
  ['document', 'image/webp', await buildImage({ format: 'webp' })],
  ['document', 'application/pdf', buildPdfBytes()],
])(
  'returns the bytes of a %s as %s to a viewer',
  async ([entity, mimeType, content], { context, owner, viewer }) => {
    const response = await downloadFile(context, viewer, await createFile(context, owner, entity, content));

    expect(response.headers['content-type']).toBe(mimeType);
    expect(response.rawPayload).toEqual(content);
  },
);

it.for([
  ['photo', { width: 2048, height: 1536 }, { width: 512, height: 384 }],
  ['photo', { width: 2048, height: 1536, orientation: 6 }, { width: 384, height: 512 }],
  ['document', { width: 300, height: 200, format: 'png' }, { width: 300, height: 200 }],
])('renders the thumbnail of a %s of %o at %o', async ([entity, image, expectedSize], { context, owner }) => {
  const storageKey = await createFile(context, owner, entity, await buildImage(image));

  const response = await downloadFile(context, owner, storageKey, { size: 'thumbnail' });

  expect(await sharp(response.rawPayload).metadata()).toMatchObject({ format: 'jpeg', ...expectedSize });
});

it('returns not_found for the thumbnail of a PDF', async ({ context, owner }) => {
  const storageKey = await createFile(context, owner, 'document', buildPdfBytes());

  expect((await downloadFile(context, owner, storageKey, { size: 'thumbnail' })).json().code).toBe(
    'not_found',
  );
});

it('returns not_a_member to a non-member', async ({ context, owner, nonMember }) => {
  const storageKey = await createFile(context, owner, 'photo', jpeg);

  expect((await downloadFile(context, nonMember, storageKey)).json().code).toBe('not_a_member');
});

it('returns not_a_member to a removed member', async ({ context, owner, viewer }) => {
  const storageKey = await createFile(context, owner, 'photo', jpeg);
  await owner.deleteRecord('membership', await pullMembership(viewer));

  expect((await downloadFile(context, viewer, storageKey)).json().code).toBe('not_a_member');
});

it('returns not_found for the photo of a deleted message', async ({ context, owner }) => {
  const message = await createRecord(owner, 'message');
  const storageKey = await createFile(context, owner, 'photo', jpeg, {
    parentType: 'message',
    parentId: message.id,
  });
  await owner.deleteRecord('message', message);

  expect((await downloadFile(context, owner, storageKey)).json().code).toBe('not_found');
});

it('returns not_found for an unknown key', async ({ context, owner }) => {
  expect((await downloadFile(context, owner, randomUUID())).json().code).toBe('not_found');
});

it('returns invalid_request for a key that is not a UUID', async ({ context, owner }) => {
  expect((await downloadFile(context, owner, '..%2Fthumbnail')).json().code).toBe('invalid_request');
});
