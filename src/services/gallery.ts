import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { CodedError } from '@/src/api/errors';

dayjs.extend(customParseFormat);

/** A temporary file from the camera or the gallery. */
export type CapturedImage = { uri: string; capturedAt: string };

/** Photos sort by this time, so `index` keeps those without one in the order of selection. */
function getCaptureTime({ exif }: ImagePickerAsset, index: number): string {
  const exifTime = dayjs(String(exif?.DateTimeOriginal), 'YYYY:MM:DD HH:mm:ss', true);
  return (exifTime.isValid() ? exifTime : dayjs().add(index, 'millisecond')).toISOString();
}

/** Some Android pickers ignore `selectionLimit`, so the caller enforces it again. */
export async function pickGalleryImages(selectionLimit: number): Promise<CapturedImage[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
    exif: true,
  }).catch((error: unknown) => {
    throw new CodedError('unreadable_image', 'The gallery could not provide the selected images', {
      cause: error,
    });
  });
  return (assets ?? []).map((asset, index) => ({ uri: asset.uri, capturedAt: getCaptureTime(asset, index) }));
}
