import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

import { CodedError } from '@/src/api/errors';

type JpegOptions = { quality: number; maxEdgePixels: number };

/** Writes an upright JPEG without metadata to a temporary file. A small image is not enlarged. */
export async function encodeJpeg(uri: string, { quality, maxEdgePixels }: JpegOptions): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync().catch((error: unknown) => {
      throw new CodedError('unreadable_image', `Cannot decode the image at ${uri}`, { cause: error });
    });
    if (Math.max(image.width, image.height) > maxEdgePixels) {
      context.resize(image.width >= image.height ? { width: maxEdgePixels } : { height: maxEdgePixels });
      image.release();
      image = await context.renderAsync();
    }
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}
