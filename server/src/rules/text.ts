/** Trims, converts to NFC, and removes NUL and unpaired surrogates, which PostgreSQL rejects. */
export function normalizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/[\uD800-\uDFFF]/gu, '')
    .normalize('NFC')
    .trim();
}

export function normalizeEmail(email: string): string {
  return normalizeText(email).toLowerCase();
}

/** Removes case and diacritics, so that `Tür` and `tur` compare equal. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}

/** Two labels or names with the same key denote the same record. Accents are significant. */
export function getNameKey(name: string): string {
  return name.toLowerCase().replace(/\s+/g, ' ');
}
