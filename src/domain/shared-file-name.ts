import { buildSafeBaseName } from '@/server/src/rules/file-names';

/** Returns `title` as a portable file name with the extension of `storedFileName`. */
export function buildSharedFileName(title: string, storedFileName: string): string {
  const extension = /\.\w+$/.exec(storedFileName)?.[0] ?? '';
  return buildSafeBaseName(title, extension) + extension;
}
