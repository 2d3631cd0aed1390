import { ApiError } from '../../errors.ts';
import { MAX_IMPORT_COLUMN_COUNT } from '../../rules/limits.ts';

const GRANT_MARKS = new Set(['X', 'x', '×', '✓', '✔']);
const DENIAL_MARKS = new Set(['', '.', '·', '-', '–', '—', '−']);

/** Returns null for an unknown mark. */
export function parseAccessMark(text: string): boolean | null {
  if (GRANT_MARKS.has(text)) {
    return true;
  }
  return DENIAL_MARKS.has(text) ? false : null;
}

/** Counts the columns up to the last non-empty cell, and throws above MAX_IMPORT_COLUMN_COUNT. */
export function countUsedColumns(cells: string[]): number {
  const columnCount = cells.findLastIndex(Boolean) + 1;
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    throw new ApiError(
      'import_too_many_columns',
      `columnCount ${columnCount} exceeds MAX_IMPORT_COLUMN_COUNT ${MAX_IMPORT_COLUMN_COUNT}`,
    );
  }
  return columnCount;
}
