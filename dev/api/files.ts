import sharp from 'sharp';

import type { FileEntity } from '@/server/src/rules/enums';
import type { Document, Photo } from '@/src/api/generated/types.gen';

import { createRecord, type ServerRecord } from './records';
import type { ApiUser } from './users';

async function uploadFile(
  user: ApiUser,
  entity: FileEntity,
  recordId: string,
  content: Buffer,
): Promise<void> {
  const form = new FormData();
  form.append('entity', entity);
  form.append('recordId', recordId);
  form.append('file', new Blob([new Uint8Array(content)]));
  await user.client.post('/files', form);
}

/** Returns the record as it was before the upload, which increments its version. */
export async function createPhoto(
  user: ApiUser,
  scopeId: string,
  fields: Partial<Photo>,
  jpeg: Buffer,
): Promise<ServerRecord> {
  const { width, height } = await sharp(jpeg).metadata();
  const capturedAt = new Date().toISOString();
  const photo = await createRecord(user, scopeId, 'photo', { width, height, capturedAt, ...fields });
  await uploadFile(user, 'photo', photo.id, jpeg);
  return photo;
}

/** Returns the record as it was before the upload, which increments its version. */
export async function createDocument(
  user: ApiUser,
  propertyId: string,
  fields: Partial<Document>,
  content: Buffer,
): Promise<ServerRecord> {
  const document = await createRecord(user, propertyId, 'document', {
    mimeType: 'application/pdf',
    sizeBytes: content.length,
    ...fields,
  });
  await uploadFile(user, 'document', document.id, content);
  return document;
}
