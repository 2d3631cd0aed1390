import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadRecordFile } from '@/src/application/files';
import type { RowByEntity } from '@/src/database/schema/records';
import type { NewPhoto } from '@/src/domain/new-photo';

import { useRuntime } from './useRuntime';

const RETRY_INTERVAL_MS = 5000;

export type DisplayPhoto = RowByEntity['photo'] | NewPhoto;

export type PhotoVariant = 'thumbnail' | 'original';

export function getPhotoKey(photo: DisplayPhoto): string {
  return 'file' in photo ? photo.file.fileName : photo.id;
}

/** Yields a local URI, downloading the file when necessary, or null while its author has not uploaded it. */
export function usePhotoUri(photo: DisplayPhoto, variant: PhotoVariant): UseQueryResult<string | null> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['photoUri', getPhotoKey(photo), variant, 'file' in photo ? null : photo.storageKey],
    queryFn: async ({ signal }) => {
      if ('file' in photo) {
        return runtime.services.fileStorage.getFileUri(photo.file.fileName);
      }
      const file = await loadRecordFile(runtime, { entity: 'photo', recordId: photo.id, variant, signal });
      return file?.uri ?? null;
    },
    // Keeps the image on screen when the upload finishes and `storageKey` changes the key.
    placeholderData: (uri, query) => (query?.queryKey[1] === getPhotoKey(photo) ? uri : undefined),
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : false),
  });
}
