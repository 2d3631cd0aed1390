import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

dayjs.extend(customParseFormat);

/** A temporary file from the camera or the gallery. */
export type CapturedImage = { uri: string; capturedAt: string };

function getCaptureTime({ exif }: ImagePickerAsset): string {
  const exifTime = dayjs(String(exif?.DateTimeOriginal), 'YYYY:MM:DD HH:mm:ss', true);
  return (exifTime.isValid() ? exifTime : dayjs()).toISOString();
}

/** Some Android pickers ignore `selectionLimit`, so the caller enforces it again. */
export async function pickGalleryImages(selectionLimit: number): Promise<CapturedImage[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
    exif: true,
  });
  return (assets ?? []).map((asset) => ({ uri: asset.uri, capturedAt: getCaptureTime(asset) }));
}
