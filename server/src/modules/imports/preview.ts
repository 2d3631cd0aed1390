import { resolveLayout } from './layout.ts';
import { readSheets } from './read-sheets.ts';
import { buildDoorRow, buildLockingPlanRow, listDataRows, markShiftedRows } from './rows.ts';
import type { ImportKind, ImportMapping, ImportPreview } from './schemas.ts';

export async function buildPreview(
  kind: ImportKind,
  content: Buffer,
  mapping: ImportMapping = {},
): Promise<ImportPreview> {
  const sheets = await readSheets(content);
  const layout = { ...resolveLayout(kind, sheets, mapping), sheetNames: sheets.map(({ name }) => name) };
  const sheet = sheets[layout.sheetIndex] ?? { name: '', rows: [] };
  const headingCells = sheet.rows[layout.headingRowNumber - 1];
  const dataRows = markShiftedRows(
    listDataRows(sheet, layout),
    sheet.isDelimitedText && headingCells ? headingCells.length : Infinity,
  );

  return kind === 'doors'
    ? { kind, ...layout, rows: dataRows.map((row) => buildDoorRow(row, layout.columns)) }
    : { kind, ...layout, rows: dataRows.map((row) => buildLockingPlanRow(row, layout.columns)) };
}
