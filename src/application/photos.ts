import type { PhotoPayload } from '@/src/api/generated/types.gen';
import type { NewPhoto, PhotoChanges } from '@/src/domain/new-photo';
import type { RecordWriter } from '@/src/sync/record-writer';

import type { AppRuntime } from './app-runtime';

type PhotoParent = Pick<PhotoPayload, 'parentType' | 'parentId'>;

/** Creates the photo record and queues its upload. The parent must already be written. */
export async function attachPhoto(
  writer: RecordWriter,
  parent: PhotoParent,
  { file, ...fields }: NewPhoto,
  photoId?: string,
): Promise<void> {
  const recordId = await writer.createRecord('photo', { ...parent, ...fields }, photoId);
  await writer.attachFile('photo', recordId, file);
}

export async function applyPhotoChanges(
  writer: RecordWriter,
  parent: PhotoParent,
  { added, removedIds }: PhotoChanges,
): Promise<void> {
  // Removals come first, so that the server's photo limit holds after every entry.
  for (const photoId of removedIds) {
    await writer.deleteRecord('photo', photoId);
  }
  for (const photo of added) {
    await attachPhoto(writer, parent, photo);
  }
}

export async function discardPhotos({ services }: AppRuntime, photos: readonly NewPhoto[]): Promise<void> {
  await Promise.all(photos.map((photo) => services.fileStorage.deleteFile(photo.file.fileName)));
}
