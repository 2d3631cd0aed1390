import { logUnexpectedError } from '@/src/api/errors';
import { discardPhotos } from '@/src/application/photos';
import type { PhotoRow } from '@/src/database/repositories/photos';
import type { PhotoChanges } from '@/src/domain/new-photo';

import { type PhotoCapture, usePhotoCapture } from './usePhotoCapture';
import { type DisplayPhoto, getPhotoKey } from './usePhotoUri';
import { useRuntime } from './useRuntime';

type PhotoFieldOptions = {
  savedPhotos: readonly PhotoRow[];
  changes: PhotoChanges;
  /** Must apply `update` to the form's current value, because several photos can arrive between two renders. */
  updateChanges: (update: (changes: PhotoChanges) => PhotoChanges) => void;
  maxCount: number;
  startsWithCamera?: boolean;
};

type PhotoField = { photos: DisplayPhoto[]; capture: PhotoCapture; onRemove: (photo: DisplayPhoto) => void };

/** Connects a form's `PhotoChanges` value to the props of `PhotoPicker`. */
export function usePhotoField({
  savedPhotos,
  changes,
  updateChanges,
  maxCount,
  startsWithCamera,
}: PhotoFieldOptions): PhotoField {
  const runtime = useRuntime();
  const photos = [...savedPhotos.filter(({ id }) => !changes.removedIds.includes(id)), ...changes.added];
  const capture = usePhotoCapture({
    photoCount: photos.length,
    maxCount,
    startsWithCamera,
    onPhotoAdded: (photo) =>
      updateChanges(({ added, removedIds }) => ({ added: [...added, photo], removedIds })),
  });

  function removePhoto(photo: DisplayPhoto): void {
    if ('file' in photo) {
      updateChanges(({ added, removedIds }) => ({
        added: added.filter((other) => getPhotoKey(other) !== getPhotoKey(photo)),
        removedIds,
      }));
      discardPhotos(runtime, [photo]).catch(logUnexpectedError);
    } else {
      updateChanges(({ added, removedIds }) => ({ added, removedIds: [...removedIds, photo.id] }));
    }
  }

  return { photos, capture, onRemove: removePhoto };
}
