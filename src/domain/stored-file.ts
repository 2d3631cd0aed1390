import { z } from 'zod';

export const storedFileSchema = z.object({
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

/** A file in `FileStorage`. It is plain JSON, so that a draft can hold it. */
export type StoredFile = z.infer<typeof storedFileSchema>;

const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/webp': '.webp',
};

/** Viewers and the share sheet take a file's type from its extension. */
export function buildFileName(id: string, mimeType: string): string {
  return id + (EXTENSIONS_BY_MIME_TYPE[mimeType] ?? '');
}
