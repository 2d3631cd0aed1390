import { countUsedColumns, parseAccessMark } from './cells.ts';
import type { SheetLayout } from './layout.ts';
import type { DoorImportRow, ImportColumn, ImportRowError, LockingPlanImportRow } from './schemas.ts';
import { ApiError } from '../../errors.ts';
import { validateCompartmentPair } from '../../rules/doors.ts';
import type { DoorImportField } from '../../rules/enums.ts';
import { MAX_IMPORT_ROW_COUNT, MAX_NAME_LENGTH } from '../../rules/limits.ts';
import { getNameKey } from '../../rules/text.ts';

const TOTAL_PATTERN = /^(total|totale|subtotal|summe|gesamt|somme|anzahl)\b/i;
/** Matches `#REF!`, `#NAME?` and `#N/A`, and their translations. */
const FORMULA_ERROR_PATTERN = /^#([A-Z/0]+[!?]|N\/[AD]|NV)$/;

type DataRow = { rowNumber: number; cells: string[]; label: string; errors: ImportRowError[] };

function listCellErrors(cells: string[], columns: ImportColumn[]): ImportRowError[] {
  return columns.flatMap(({ index: columnIndex }): ImportRowError[] => {
    const value = cells[columnIndex] ?? '';
    if (value.length > MAX_NAME_LENGTH) {
      return [{ code: 'value_too_long', columnIndex }];
    }
    return FORMULA_ERROR_PATTERN.test(value) ? [{ code: 'formula_error', columnIndex, value }] : [];
  });
}

function getFieldText(cells: string[], columns: ImportColumn[], field: DoorImportField): string {
  const column = columns.find((candidate) => candidate.field === field);
  return (column && cells[column.index]) ?? '';
}

/** Returns the rows below the heading, without empty rows and repeated headings. */
export function listDataRows(rows: string[][], { headingRowNumber, columns }: SheetLayout): DataRow[] {
  const textColumns = columns.filter(({ field }) => field !== null && field !== 'keyGroup');
  const labelHeading = columns.find(({ field }) => field === 'label')?.heading || null;
  const labelKeys = new Set<string>();

  function validateLabel(label: string): ImportRowError[] {
    if (!/[\p{L}\p{N}]/u.test(label)) {
      return [{ code: 'missing_label' }];
    }
    if (labelKeys.has(getNameKey(label))) {
      return [{ code: 'duplicate_label' }];
    }
    labelKeys.add(getNameKey(label));
    return TOTAL_PATTERN.test(label) ? [{ code: 'total_row' }] : [];
  }

  const dataRows = rows
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells,
      label: getFieldText(cells, textColumns, 'label'),
    }))
    .filter(
      ({ rowNumber, cells, label }) =>
        rowNumber > headingRowNumber && cells.some(Boolean) && label !== labelHeading,
    );
  if (dataRows.length === 0) {
    throw new ApiError('import_empty', `The sheet has no rows below headingRowNumber ${headingRowNumber}`);
  }
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw new ApiError(
      'import_too_many_rows',
      `rowCount ${dataRows.length} exceeds MAX_IMPORT_ROW_COUNT ${MAX_IMPORT_ROW_COUNT}`,
    );
  }
  return dataRows.map((row) => ({
    ...row,
    errors: [...validateLabel(row.label), ...listCellErrors(row.cells, textColumns)],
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
  const values = {
    label,
    floor: getText('floor'),
    room: getText('room'),
    fireRating: getText('fireRating'),
    cylinderNo: getText('cylinderNo'),
    zone: getText('zone'),
    compartmentA: getText('compartmentA'),
    compartmentB: getText('compartmentB'),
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
