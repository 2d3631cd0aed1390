import { text } from 'node:stream/consumers';

import writeXlsxFile, { type Cell } from 'write-excel-file/node';

import type { WorkbookSheet } from './workbook.ts';

const MIN_COLUMN_WIDTH = 8;
const MAX_COLUMN_WIDTH = 40;

/** The format `@` keeps `007` and `=A1` text, also after the user edits the cell. */
function buildCell(value: string, isHeading: boolean): Cell {
  return { value, type: String, format: '@', fontWeight: isHeading ? 'bold' : undefined };
}

function getColumnWidth(rows: string[][], columnIndex: number): number {
  const textLength = rows.reduce(
    (maxLength, cells) => Math.max(maxLength, cells[columnIndex]?.length ?? 0),
    MIN_COLUMN_WIDTH,
  );
  return Math.min(textLength + 2, MAX_COLUMN_WIDTH);
}

const sheets: WorkbookSheet[] = JSON.parse(await text(process.stdin));
const workbook = writeXlsxFile(
  sheets.map(({ name, rows }) => ({
    sheet: name,
    data: rows.map((cells, rowIndex) => cells.map((value) => buildCell(value, rowIndex === 0))),
    columns: rows[0]?.map((_, columnIndex) => ({ width: getColumnWidth(rows, columnIndex) })),
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
  })),
);
process.stdout.write(await workbook.toBuffer());
