import type { NewPhoto } from '@/src/domain/new-photo';
import type { CapturedImage } from '@/src/services/gallery';
import { encodeJpeg } from '@/src/services/image-encoding';

import type { AppRuntime } from './app-runtime';
import { storeTemporaryFile } from './files';

const PHOTO_ENCODING = { maxEdgePixels: 2048, quality: 0.8 };

/** The caller passes the result to `attachPhoto` or `discardPhotos`. */
export async function storeCapturedImage(runtime: AppRuntime, image: CapturedImage): Promise<NewPhoto> {
  const { uri, width, height } = await encodeJpeg(image.uri, PHOTO_ENCODING);
  return {
    file: await storeTemporaryFile(runtime, uri, 'image/jpeg'),
    width,
    height,
    capturedAt: image.capturedAt,
  };
}
