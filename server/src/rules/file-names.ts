import { normalizeText } from './text.ts';

/** 60 code points of at most 4 bytes, plus an extension, fit the 255-byte limit of file systems. */
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Emberproof';

/** Path separators, characters that Windows or a URI reserves, and control and format characters. */
const UNSAFE_CHARACTERS = /[\s/\\:*?"<>|%#[\]{}^`\p{Cc}\p{Cf}]+/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

/** Returns `title` as a portable name for a file or directory. A trailing `extension` is removed. */
export function buildSafeBaseName(title: string, extension = ''): string {
  const safeTitle = normalizeText(title).replace(UNSAFE_CHARACTERS, ' ');
  const baseName = safeTitle.toLowerCase().endsWith(extension)
    ? safeTitle.slice(0, safeTitle.length - extension.length)
    : safeTitle;
  const shortName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return shortName.replace(/^[. ]+|[. ]+$/g, '').replace(WINDOWS_DEVICE_NAME, '$1_') || FALLBACK_BASE_NAME;
}
