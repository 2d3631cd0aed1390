import { MAX_UPLOAD_BYTES } from '@/server/src/rules/limits';
import type { DocumentFile } from '@/src/domain/document-form';
import { detectMimeType, SIGNATURE_BYTE_COUNT } from '@/src/domain/file-signatures';
import { encodeJpeg } from '@/src/services/image-encoding';

import type { AppRuntime } from './app-runtime';
import { storeTemporaryFile } from './files';

const FULL_RESOLUTION_ENCODING = { maxEdgePixels: Infinity, quality: 0.9 };

export type FileRejection = { reason: 'empty' | 'tooLarge' | 'unsupportedType'; sizeBytes: number };

/** `isPhoto` marks a camera or gallery image. Such a JPEG is encoded again, which removes its location. */
export type DocumentSource = { uri: string; isPhoto: boolean };

/** Stores the file at a temporary URI by its detected type. A rejection or a failure leaves no file. */
export async function storeDocumentFile(
  runtime: AppRuntime,
  { uri, isPhoto }: DocumentSource,
): Promise<DocumentFile | FileRejection> {
  const { fileStorage } = runtime.services;
  const { fileName, sizeBytes } = await storeTemporaryFile(runtime, uri, 'application/octet-stream');
  try {
    if (sizeBytes === 0) {
      return { reason: 'empty', sizeBytes };
    }
    const mimeType = detectMimeType(await fileStorage.readFirstBytes(fileName, SIGNATURE_BYTE_COUNT));
    if (mimeType === null) {
      return { reason: 'unsupportedType', sizeBytes };
    }
    const storedUri = await fileStorage.getFileUri(fileName);
    if (mimeType === 'image/heic' || (isPhoto && mimeType === 'image/jpeg')) {
      const jpeg = await encodeJpeg(storedUri, FULL_RESOLUTION_ENCODING);
      return await storeDocumentFile(runtime, { uri: jpeg.uri, isPhoto: false });
    }
    if (sizeBytes > MAX_UPLOAD_BYTES) {
      return { reason: 'tooLarge', sizeBytes };
    }
    // Storing it again gives the file the extension of its type.
    return { ...(await storeTemporaryFile(runtime, storedUri, mimeType)), mimeType };
  } finally {
    await fileStorage.deleteFile(fileName);
  }
}
