import { randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';

import { expect, vi } from 'vitest';

import { MAX_UPLOAD_BYTES } from '../../src/rules/limits.ts';
import {
  buildImage,
  buildPdfBytes,
  buildUploadForm,
  countStoredFiles,
  uploadFile,
} from '../support/files.ts';
import { it as propertyTest } from '../support/property-test.ts';
import { createRecord } from '../support/record-factories.ts';

const jpeg = await buildImage();

const it = propertyTest.extend('origin', { scope: 'file' }, ({ context }, { onCleanup }) => {
  // After an aborted request, fetch opens a connection that it never uses and that would delay app.close().
  onCleanup(() => context.app.server.closeAllConnections());
  return context.app.listen({ host: '127.0.0.1', port: 0 });
});

it('sets storageKey on the record without a revision', async ({ context, owner }) => {
  const photo = await createRecord(owner, 'photo');
  const { cursor } = (await owner.pullPage()).json();

  const { storageKey } = (await uploadFile(context, owner, 'photo', photo, jpeg)).json();

  const { changes } = (await owner.pullPage({ since: cursor })).json();
  expect(changes).toMatchObject({ photo: [{ id: photo.id, storageKey }], revision: [] });
});

it('replaces the declared type and size of a document with those of its bytes', async ({
  context,
  owner,
}) => {
  const document = await createRecord(owner, 'document', { mimeType: 'application/pdf', sizeBytes: 1 });
  const png = await buildImage({ format: 'png' });

  await uploadFile(context, owner, 'document', document, png);

  expect(await owner.pullRecords('document')).toMatchObject([
    { mimeType: 'image/png', sizeBytes: png.length },
  ]);
});

it('returns the first storageKey for a repeated upload', async ({ context, owner }) => {
  const photo = await createRecord(owner, 'photo');
  const { storageKey } = (await uploadFile(context, owner, 'photo', photo, jpeg)).json();

  const response = await uploadFile(context, owner, 'photo', photo, jpeg);

  expect(response.json()).toEqual({ storageKey });
});

it('keeps one file of concurrent uploads for a record', async ({ context, owner }) => {
  const document = await createRecord(owner, 'document');
  const initialFileCount = await countStoredFiles(context);

  const responses = await Promise.all(
    [1, 2, 3].map(() => uploadFile(context, owner, 'document', document, buildPdfBytes())),
  );

  expect(new Set(responses.map((response) => response.json().storageKey)).size).toBe(1);
  expect(await countStoredFiles(context)).toBe(initialFileCount + 1);
});

it('accepts a file of exactly 25 MiB', async ({ context, owner }) => {
  const document = await createRecord(owner, 'document');

  const response = await uploadFile(context, owner, 'document', document, buildPdfBytes(MAX_UPLOAD_BYTES));

  expect(response.statusCode).toBe(200);
});

it.for([
  ['a file one byte over 25 MiB', 'document', 'file_too_large', buildPdfBytes(MAX_UPLOAD_BYTES + 1)],
  ['an empty file', 'document', 'unsupported_file_type', Buffer.alloc(0)],
  ['HTML', 'document', 'unsupported_file_type', Buffer.from('<html></html>')],
  ['a PDF', 'photo', 'unsupported_file_type', buildPdfBytes()],
  ['a JPEG header without an image', 'photo', 'unsupported_file_type', jpeg.subarray(0, 20)],
])(
  'rejects %s for a %s with %s and stores nothing',
  async ([, entity, expectedCode, content], { context, owner }) => {
    const record = await createRecord(owner, entity);
    const initialFileCount = await countStoredFiles(context);

    const response = await uploadFile(context, owner, entity, record, content);

    expect(response.json().code).toBe(expectedCode);
    expect(await owner.pullRecords(entity)).toEqual([record]);
    expect(await countStoredFiles(context)).toBe(initialFileCount);
  },
);

it("rejects a trade member's upload for another author's measure", async ({
  context,
  owner,
  tradeMember,
}) => {
  const response = await uploadFile(context, tradeMember, 'photo', await createRecord(owner, 'photo'), jpeg);

  expect(response.json().code).toBe('forbidden');
});

it("accepts a viewer's upload for their own message", async ({ context, owner, viewer }) => {
  const ticket = await createRecord(owner, 'ticket');
  const message = await createRecord(viewer, 'message', { ticketId: ticket.id });
  const photo = await createRecord(viewer, 'photo', { parentType: 'message', parentId: message.id });

  expect((await uploadFile(context, viewer, 'photo', photo, jpeg)).statusCode).toBe(200);
});

it("rejects a non-member's large upload over HTTP with a coded response", async ({
  owner,
  nonMember,
  origin,
}) => {
  const document = await createRecord(owner, 'document');

  const response = await fetch(`${origin}/files`, {
    method: 'POST',
    headers: nonMember.user.headers,
    body: buildUploadForm('document', document.id, buildPdfBytes(MAX_UPLOAD_BYTES)),
  });

  expect(await response.json()).toMatchObject({ code: 'not_a_member' });
});

it('removes the partial file of an interrupted upload', async ({ context, owner, origin }) => {
  const document = await createRecord(owner, 'document');
  const initialFileCount = await countStoredFiles(context);
  const encodedForm = new Response(buildUploadForm('document', document.id, buildPdfBytes(100_000)));
  const headers = { ...owner.user.headers, 'content-type': encodedForm.headers.get('content-type') };
  const body = new PassThrough();
  body.write(Buffer.from(await encodedForm.arrayBuffer(), 0, 50_000));
  const upload = fetch(`${origin}/files`, { method: 'POST', headers, body, duplex: 'half' });
  await expect.poll(() => countStoredFiles(context), { timeout: 10_000 }).toBe(initialFileCount + 1);

  body.destroy(new Error('Connection lost'));

  await expect(upload).rejects.toThrow();
  await expect.poll(() => countStoredFiles(context), { timeout: 10_000 }).toBe(initialFileCount);
});

it('returns record_deleted for an unknown record', async ({ context, owner }) => {
  const response = await uploadFile(context, owner, 'photo', { id: randomUUID() }, jpeg);

  expect(response.json().code).toBe('record_deleted');
});

it('returns parent_deleted for a photo of a deleted measure', async ({ context, owner }) => {
  const photo = await createRecord(owner, 'photo');
  await owner.deleteRecord('measure', await owner.pullRecord('measure', photo.parentId));

  expect((await uploadFile(context, owner, 'photo', photo, jpeg)).json().code).toBe('parent_deleted');
});

it('returns invalid_request for an entity that has no file', async ({ context, owner }) => {
  const response = await uploadFile(context, owner, 'measure', await createRecord(owner, 'measure'), jpeg);

  expect(response.json().code).toBe('invalid_request');
});

it('returns invalid_request for a JSON body', async ({ context, owner }) => {
  const response = await context.app.inject({
    method: 'POST',
    url: '/files',
    headers: owner.user.headers,
    payload: {},
  });

  expect(response.json().code).toBe('invalid_request');
});

it('returns storage_full when the disk has no space', async ({ context, owner }) => {
  vi.spyOn(context.fileStore, 'writeFile').mockRejectedValueOnce(
    Object.assign(new Error('ENOSPC'), { code: 'ENOSPC' }),
  );

  const response = await uploadFile(context, owner, 'photo', await createRecord(owner, 'photo'), jpeg);

  expect(response.json().code).toBe('storage_full');
});
