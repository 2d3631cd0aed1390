import { countUsedColumns, parseAccessMark } from './cells.ts';
import { matchHeading } from './headings.ts';
import type { Sheet } from './read-sheets.ts';
import type { ColumnField, ImportColumn, ImportKind, ImportMapping } from './schemas.ts';
import { ApiError } from '../../errors.ts';
import { MAX_IMPORT_COLUMN_COUNT, MAX_NAME_LENGTH } from '../../rules/limits.ts';
import { foldText } from '../../rules/text.ts';

const HEADING_SEARCH_ROW_COUNT = 50;
const SAMPLE_ROW_COUNT = 200;
const SAMPLE_VALUE_COUNT = 3;
const MAX_MARK_LENGTH = 2;
const LOCKING_PLAN_NAME_PATTERN = /locking|schliess|fermeture|chiusura/;

export type SheetLayout = { sheetIndex: number; headingRowNumber: number; columns: ImportColumn[] };

type CandidateColumn = { heading: string; match: ReturnType<typeof matchHeading>; values: string[] };

/** A heading may span two rows: "Tür" above "Nr.", or a cell that is merged over both. */
function listCandidateColumns(rows: string[][], headingRowNumber: number): CandidateColumn[] {
  const [upperCells = [], lowerCells = []] = [rows[headingRowNumber - 2], rows[headingRowNumber - 1]];
  const sampleRows = rows.slice(headingRowNumber, headingRowNumber + SAMPLE_ROW_COUNT);
  const isUpperRowTitle = upperCells.filter(Boolean).length === 1;
  const columnCount = Math.max(...[upperCells, lowerCells, ...sampleRows].map(countUsedColumns));

  // One column above the limit is enough to refuse the sheet.
  return Array.from({ length: Math.min(columnCount, MAX_IMPORT_COLUMN_COUNT + 1) }, (_, index) => {
    const [upperText = '', lowerText = ''] = [upperCells[index], lowerCells[index]];
    const heading = lowerText || (isUpperRowTitle ? '' : upperText);
    const groupText = lowerText && (upperCells.slice(0, index + 1).findLast(Boolean) ?? '');
    return {
      heading,
      match: matchHeading(`${groupText || upperText} ${lowerText}`) ?? matchHeading(heading),
      values: sampleRows.flatMap((cells) => cells[index] || []),
    };
  });
}

/** A key group can have the name of a door field, so its marks decide. */
function isKeyGroupColumn({ heading, match, values }: CandidateColumn): boolean {
  if (match) {
    return (
      values.some((value) => parseAccessMark(value)) &&
      values.every((value) => parseAccessMark(value) !== null)
    );
  }
  const hasKnownMark = values.length === 0 || values.some((value) => parseAccessMark(value) !== null);
  const shortValues = values.filter((value) => value.length <= MAX_MARK_LENGTH);
  return heading !== '' && hasKnownMark && 2 * shortValues.length >= values.length;
}

function detectFields(kind: ImportKind, columns: CandidateColumn[]): ColumnField[] {
  const keyGroupColumns = kind === 'lockingPlan' ? columns.filter(isKeyGroupColumn) : [];
  const rankedColumns = columns
    .filter((column) => !keyGroupColumns.includes(column))
    .sort((first, second) => (first.match?.rank ?? 0) - (second.match?.rank ?? 0));

  return columns.map((column) => {
    if (keyGroupColumns.includes(column)) {
      return 'keyGroup';
    }
    const field = column.match?.field ?? null;
    const isBestMatch = rankedColumns.find(({ match }) => match?.field === field) === column;
    return isBestMatch && (kind === 'doors' || field === 'label') ? field : null;
  });
}

function buildLayout(
  kind: ImportKind,
  rows: string[][],
  { sheetIndex = 0, headingRowNumber = 0, fields }: ImportMapping,
): SheetLayout {
  const candidates = listCandidateColumns(rows, headingRowNumber);
  const columnFields = fields ?? detectFields(kind, candidates);
  const columns = candidates.map(({ heading, values }, index) => ({
    index,
    heading: heading.replace(/\s*\n\s*/g, ' '),
    field: columnFields[index] ?? null,
    sampleValues: [...new Set(values)]
      .slice(0, SAMPLE_VALUE_COUNT)
      .map((value) => value.slice(0, MAX_NAME_LENGTH)),
  }));
  return { sheetIndex, headingRowNumber, columns };
}

function findMaxIndex(scores: number[]): number {
  return Math.max(scores.indexOf(Math.max(...scores)), 0);
}

/** Counts the named fields. A better match adds slightly more, so "Tür" above "Nr." beats "Tür" alone. */
function scoreHeadings(columns: CandidateColumn[]): number {
  const fields = detectFields('doors', columns);
  return columns.reduce(
    (score, { match }, index) => (match && fields[index] ? score + 1 - match.rank / 1000 : score),
    0,
  );
}

/** Returns the number of the row that names the most fields or, when none names any, of the first full row. */
function findHeadingRowNumber(kind: ImportKind, rows: string[][]): number {
  const searchedRows = rows.slice(0, HEADING_SEARCH_ROW_COUNT);
  const matchScores = searchedRows.map((_, index) =>
    scoreHeadings(listCandidateColumns(searchedRows, index + 1)),
  );
  const scores = matchScores.some(Boolean)
    ? matchScores
    : searchedRows.map((cells) => cells.filter(Boolean).length);
  const rowIndex = findMaxIndex(scores);
  return kind === 'lockingPlan' && hasKeyGroupRow(rows, rowIndex) ? rowIndex + 2 : rowIndex + 1;
}

/** Whether the key groups are named in a second heading row, which has no door, mark or key count. */
function hasKeyGroupRow(rows: string[][], headingRowIndex: number): boolean {
  const [headings = [], cells = []] = rows.slice(headingRowIndex);
  const newCells = cells.flatMap((text, index) =>
    text && text !== headings[index] ? { text, heading: headings[index] ?? '' } : [],
  );
  return (
    newCells.length > 0 &&
    newCells.every(
      ({ text, heading }) =>
        !matchHeading(heading) && parseAccessMark(text) === null && !(heading && /^\d+$/.test(text)),
    )
  );
}

/** A sheet without door numbers ranks last, and key groups count only when they have a known mark. */
function scoreLayout({ columns }: SheetLayout): number {
  const usedColumns = columns.filter(({ field, sampleValues }) =>
    field === 'keyGroup' ? sampleValues.some((value) => parseAccessMark(value) !== null) : field,
  );
  return columns.some(({ field }) => field === 'label') ? usedColumns.length : 0;
}

/** Detects the sheet, the heading row and the columns, as far as `mapping` does not set them. */
export function resolveLayout(kind: ImportKind, sheets: Sheet[], mapping: ImportMapping): SheetLayout {
  const layouts = sheets.map(({ rows }, sheetIndex) =>
    buildLayout(kind, rows, {
      ...mapping,
      sheetIndex,
      headingRowNumber: mapping.headingRowNumber ?? findHeadingRowNumber(kind, rows),
    }),
  );
  const scores = layouts.map(scoreLayout);
  const namedSheetIndex = sheets.findIndex(
    ({ name }, index) =>
      kind === 'lockingPlan' && scores[index] && LOCKING_PLAN_NAME_PATTERN.test(foldText(name)),
  );
  const layout =
    layouts[mapping.sheetIndex ?? (namedSheetIndex === -1 ? findMaxIndex(scores) : namedSheetIndex)];
  if (!layout) {
    throw new ApiError('invalid_request', `file has no sheet at sheetIndex ${mapping.sheetIndex}`);
  }
  if (layout.columns.length > MAX_IMPORT_COLUMN_COUNT) {
    throw new ApiError(
      'import_too_many_columns',
      `The sheet exceeds MAX_IMPORT_COLUMN_COUNT ${MAX_IMPORT_COLUMN_COUNT}`,
    );
  }
  return layout;
}
