const GRANT_MARKS = new Set(['X', 'x', '×', '✓', '✔', '✔\uFE0F']);
const DENIAL_MARKS = new Set(['', '.', '·', '-', '–', '—', '−']);

/** Returns null for an unknown mark. */
export function parseAccessMark(text: string): boolean | null {
  if (GRANT_MARKS.has(text)) {
    return true;
  }
  return DENIAL_MARKS.has(text) ? false : null;
}

/** Counts the columns up to the last non-empty cell. */
export function countUsedColumns(cells: string[]): number {
  return cells.findLastIndex(Boolean) + 1;
}
