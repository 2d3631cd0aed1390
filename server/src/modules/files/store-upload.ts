import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

import type { FileStore } from './file-store.ts';
import { ApiError } from '../../errors.ts';
import { DOCUMENT_MIME_TYPES, type FileEntity } from '../../rules/enums.ts';
import { MAX_UPLOAD_BYTES } from '../../rules/limits.ts';

const THUMBNAIL_EDGE_PIXELS = 512;

// Each image is decoded once, so the cache would only hold memory.
sharp.cache(false);

/** `truncated` becomes true when the multipart parser reaches MAX_UPLOAD_BYTES. */
export type UploadStream = Readable & { truncated: boolean };

type MimeType = (typeof DOCUMENT_MIME_TYPES)[number];

export type StoredFile = { storageKey: string; mimeType: MimeType; sizeBytes: number };

const IMAGE_MIME_TYPES = DOCUMENT_MIME_TYPES.filter((mimeType) => mimeType.startsWith('image/'));

async function detectMimeType(filePath: string, entity: FileEntity): Promise<MimeType> {
  const allowedTypes = entity === 'photo' ? IMAGE_MIME_TYPES : DOCUMENT_MIME_TYPES;
  const detectedType = (await fileTypeFromFile(filePath))?.mime ?? 'unknown';
  const mimeType = allowedTypes.find((allowedType) => allowedType === detectedType);
  if (!mimeType) {
    throw new ApiError(
      'unsupported_file_type',
      `file has type ${detectedType}, expected one of ${allowedTypes.join(', ')}`,
    );
  }
  return mimeType;
}

async function renderThumbnail(filePath: string): Promise<Buffer> {
  try {
    // Some cameras write JPEGs that decode with warnings, which sharp rejects by default.
    return await sharp(filePath, { autoOrient: true, failOn: 'none' })
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw new ApiError('unsupported_file_type', 'file is an image that cannot be decoded', { cause: error });
  }
}

/** Writes the file and, for an image, its thumbnail. The caller deletes `storageKey` if this throws. */
export async function storeUpload(
  fileStore: FileStore,
  storageKey: string,
  entity: FileEntity,
  content: UploadStream,
): Promise<StoredFile> {
  await fileStore.writeFile(storageKey, 'original', content);
  if (content.truncated) {
    throw new ApiError('file_too_large', `file exceeds MAX_UPLOAD_BYTES ${MAX_UPLOAD_BYTES}`);
  }
  const filePath = fileStore.getFilePath(storageKey, 'original');
  const mimeType = await detectMimeType(filePath, entity);
  if (IMAGE_MIME_TYPES.includes(mimeType)) {
    await fileStore.writeFile(storageKey, 'thumbnail', Readable.from(await renderThumbnail(filePath)));
  }
  return { storageKey, mimeType, sizeBytes: (await stat(filePath)).size };
}
