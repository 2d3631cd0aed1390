import { normalizeText } from '@/server/src/rules/text';

/** 60 code points of at most 4 bytes, plus the extension, fit the 255-byte limit of file systems. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Emberproof';

/** Path separators, characters that Windows or a URI reserves, and control and format characters. */
const UNSAFE_CHARACTERS = /[\s/\\:*?"<>|%#[\]{}^`\p{Cc}\p{Cf}]+/gu;

/** Returns `title` as a portable file name with the extension of `storedFileName`. */
export function buildSharedFileName(title: string, storedFileName: string): string {
  const extension = /\.\w+$/.exec(storedFileName)?.[0] ?? '';
  const safeTitle = normalizeText(title).replace(UNSAFE_CHARACTERS, ' ');
  const baseName = safeTitle.toLowerCase().endsWith(extension)
    ? safeTitle.slice(0, safeTitle.length - extension.length)
    : safeTitle;
  const shortName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return (shortName.replace(/^[. ]+|[. ]+$/g, '') || FALLBACK_BASE_NAME) + extension;
}
