import type { DOCUMENT_MIME_TYPES } from '@/server/src/rules/enums';

export type DetectedMimeType = (typeof DOCUMENT_MIME_TYPES)[number] | 'image/heic';

/** The number of leading bytes that `detectMimeType` needs. */
export const SIGNATURE_BYTE_COUNT = 12;

/** Each pattern matches the leading bytes, read as Latin-1. */
const SIGNATURES: { mimeType: DetectedMimeType; pattern: RegExp }[] = [
  { mimeType: 'application/pdf', pattern: /^(\xEF\xBB\xBF)?%PDF/ },
  { mimeType: 'image/jpeg', pattern: /^\xFF\xD8\xFF/ },
  { mimeType: 'image/png', pattern: /^\x89PNG\r\n/ },
  { mimeType: 'image/webp', pattern: /^RIFF.{4}WEBP/s },
  { mimeType: 'image/heic', pattern: /^.{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/s },
];

/** Returns null for a type that cannot become a document. */
export function detectMimeType(firstBytes: Uint8Array): DetectedMimeType | null {
  const header = String.fromCharCode(...firstBytes);
  return SIGNATURES.find(({ pattern }) => pattern.test(header))?.mimeType ?? null;
}
