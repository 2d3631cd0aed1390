import { countUsedColumns, parseAccessMark } from './cells.ts';
import type { SheetLayout } from './layout.ts';
import type { Sheet } from './read-sheets.ts';
import type { DoorImportRow, ImportColumn, ImportRowError, LockingPlanImportRow } from './schemas.ts';
import { ApiError } from '../../errors.ts';
import { validateCompartmentPair } from '../../rules/doors.ts';
import type { DoorImportField } from '../../rules/enums.ts';
import { MAX_IMPORT_ROW_COUNT, MAX_NAME_LENGTH } from '../../rules/limits.ts';
import { getNameKey } from '../../rules/text.ts';

const TOTAL_PATTERN = /^((sub|gesamt|zwischen)?(totale?|summe|somme)|anzahl)\b/i;
/** Matches text that reads like words rather than a door number: `Erdgeschoss`, `1. OG`. */
const WORDS_PATTERN = /\p{L}{4}|\s|^\D+$/u;
/** Matches `#REF!`, `#NAME?` and `#N/A`, and their translations. */
const FORMULA_ERROR_PATTERN = /^#([A-Z/0]+[!?]|N\/[AD]|NV)$/;

type SourceRow = { rowNumber: number; cells: string[]; label: string };
type DataRow = SourceRow & { errors: ImportRowError[] };

function listCellErrors(
  { isDateCell }: Sheet,
  { rowNumber, cells }: SourceRow,
  columns: ImportColumn[],
): ImportRowError[] {
  return columns.flatMap(({ index: columnIndex }): ImportRowError[] => {
    const value = cells[columnIndex] ?? '';
    if (value.length > MAX_NAME_LENGTH) {
      return [{ code: 'value_too_long', columnIndex }];
    }
    // A spreadsheet turns a typed 1.10 into the first of October.
    if (isDateCell?.(rowNumber - 1, columnIndex)) {
      return [{ code: 'date_value', columnIndex }];
    }
    return FORMULA_ERROR_PATTERN.test(value) ? [{ code: 'formula_error', columnIndex, value }] : [];
  });
}

function getFieldText(cells: string[], columns: ImportColumn[], field: DoorImportField): string {
  const column = columns.find((candidate) => candidate.field === field);
  return (column && cells[column.index]) ?? '';
}

function countFilledCells({ cells }: SourceRow): number {
  return cells.filter(Boolean).length;
}

/** Returns a function that must be called once for each of `rows`, in order. */
function createLabelValidator(rows: SourceRow[]): (row: SourceRow) => ImportRowError[] {
  const labelKeys = new Set<string>();
  const hasMostlyFullRows = 2 * rows.filter((row) => countFilledCells(row) > 1).length > rows.length;

  return (row) => {
    const { label } = row;
    const isSectionTitle = hasMostlyFullRows && countFilledCells(row) === 1 && WORDS_PATTERN.test(label);
    if (!/[\p{L}\p{N}]/u.test(label)) {
      return [{ code: 'missing_label' }];
    }
    if (isSectionTitle || TOTAL_PATTERN.test(label)) {
      return [{ code: 'not_a_door' }];
    }
    if (labelKeys.has(getNameKey(label))) {
      return [{ code: 'duplicate_label' }];
    }
    labelKeys.add(getNameKey(label));
    return [];
  };
}

/** Returns the rows below the heading, without empty rows and repetitions of the heading rows. */
export function listDataRows(sheet: Sheet, { headingRowNumber, columns }: SheetLayout): DataRow[] {
  const textColumns = columns.filter(({ field }) => field !== null && field !== 'keyGroup');
  const joinCells = (cells: string[]): string => cells.filter(Boolean).join();
  const ignoredLines = new Set(['', ...sheet.rows.slice(0, headingRowNumber).map(joinCells)]);
  const rows = sheet.rows
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells,
      label: getFieldText(cells, textColumns, 'label'),
    }))
    .filter(({ rowNumber, cells }) => rowNumber > headingRowNumber && !ignoredLines.has(joinCells(cells)));
  if (rows.length === 0) {
    throw new ApiError('import_empty', `The sheet has no rows below headingRowNumber ${headingRowNumber}`);
  }
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError(
      'import_too_many_rows',
      `rowCount ${rows.length} exceeds MAX_IMPORT_ROW_COUNT ${MAX_IMPORT_ROW_COUNT}`,
    );
  }

  const validateLabel = createLabelValidator(rows);
  return rows.map((row) => ({
    ...row,
    errors: [...validateLabel(row), ...listCellErrors(sheet, row, textColumns)],
  }));
}

/** In delimited text, a delimiter in an unquoted value shifts the later cells of its row. */
export function markShiftedRows(rows: DataRow[], headingCellCount: number): DataRow[] {
  return rows.map((row) =>
    countUsedColumns(row.cells) > headingCellCount
      ? { ...row, errors: [...row.errors, { code: 'extra_cells' }] }
      : row,
  );
}

export function buildDoorRow(
  { rowNumber, cells, label, errors }: DataRow,
  columns: ImportColumn[],
): DoorImportRow {
  const getText = (field: DoorImportField): string => getFieldText(cells, columns, field);
  const getZoneName = (field: DoorImportField): string => getText(field).replace(/^[-–—]$/, '');
  const values = {
    label,
    floor: getText('floor'),
    room: getText('room'),
    fireRating: getText('fireRating'),
    cylinderNo: getText('cylinderNo'),
    zone: getZoneName('zone'),
    compartmentA: getZoneName('compartmentA'),
    compartmentB: getZoneName('compartmentB'),
  };
  const code = validateCompartmentPair({
    compartmentAId: getNameKey(values.compartmentA) || null,
    compartmentBId: getNameKey(values.compartmentB) || null,
  });
  return { rowNumber, values, errors: code ? [...errors, { code }] : errors };
}

export function buildLockingPlanRow(
  { rowNumber, cells, label, errors }: DataRow,
  columns: ImportColumn[],
): LockingPlanImportRow {
  const marks = columns
    .filter(({ field }) => field === 'keyGroup')
    .map(({ index }) => ({ columnIndex: index, value: cells[index] ?? '' }));
  const markErrors = marks
    .filter(({ value }) => parseAccessMark(value) === null)
    .map(({ columnIndex, value }): ImportRowError => ({
      code: 'unknown_mark',
      columnIndex,
      value: value.slice(0, MAX_NAME_LENGTH),
    }));
  return {
    rowNumber,
    values: { label, accesses: marks.map(({ value }) => parseAccessMark(value)) },
    errors: [...errors, ...markErrors],
  };
}
