import { type CellObject, read as readXlsx, SSF, type WorkSheet } from '@e965/xlsx';
import chardet from 'chardet';
import { unzipSync, zipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { ApiError } from '../../errors.ts';
import { MAX_EXPANDED_WORKBOOK_BYTES } from '../../rules/limits.ts';
import { normalizeText } from '../../rules/text.ts';

const BINARY_CONTENT_PATTERN = /^%PDF|\0/;

/** `rows` has normalized text, and includes empty rows, so that a row's number is its index plus 1. */
export type Sheet = {
  name: string;
  rows: string[][];
  isDelimitedText?: boolean;
  isDateCell?: (rowIndex: number, columnIndex: number) => boolean;
};

/** Returns the text that a spreadsheet shows, so that 0.1 in the format `0.00` stays `0.10`. */
function getCellText(cell: CellObject | undefined): string {
  // The General format abbreviates a long number as 1.23457E+11.
  const isPlainInteger = cell?.z === 'General' && cell.t === 'n' && Number.isInteger(cell.v);
  return normalizeText((isPlainInteger ? undefined : cell?.w) ?? String(cell?.v ?? ''));
}

function isDate(cell: CellObject | undefined): boolean {
  return cell?.t === 'n' && SSF.is_date(cell.z ?? '');
}

/** A cell that is merged across rows has its value in each of them. */
function convertWorksheet(name: string, worksheet: WorkSheet): Sheet {
  const cellRows: (CellObject[] | undefined)[] = worksheet['!data'] ?? [];
  const rows = Array.from(cellRows, (cells = []) => Array.from(cells, getCellText));
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    for (const row of rows.slice(start.r + 1, end.r + 1)) {
      row[start.c] = rows[start.r]?.[start.c] ?? '';
    }
  }
  return { name, rows, isDateCell: (rowIndex, columnIndex) => isDate(cellRows[rowIndex]?.[columnIndex]) };
}

/** Returns the workbook without compression. fflate allocates no more than each entry's declared size. */
function expandWorkbook(content: Buffer): Uint8Array {
  let expandedBytes = 0;
  const entries = unzipSync(content, {
    filter({ originalSize }) {
      expandedBytes += originalSize;
      if (expandedBytes > MAX_EXPANDED_WORKBOOK_BYTES) {
        throw new ApiError(
          'import_too_large',
          `file expands beyond MAX_EXPANDED_WORKBOOK_BYTES ${MAX_EXPANDED_WORKBOOK_BYTES}`,
        );
      }
      return true;
    },
  });
  return zipSync(entries, { level: 0 });
}

function readWorkbook(content: Buffer): Sheet[] {
  try {
    const { SheetNames, Sheets, Workbook } = readXlsx(expandWorkbook(content), {
      dense: true,
      cellNF: true,
      cellFormula: false,
      cellHTML: false,
    });
    const visibleNames = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden);
    return visibleNames.map((name) => convertWorksheet(name, Sheets[name] ?? {}));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError('import_unreadable', 'file is not a valid XLSX workbook', { cause: error });
  }
}

function readDelimitedText(content: Buffer): Sheet {
  // chardet takes French and Italian text for ISO-8859-2. All four languages use Windows-1252.
  const encoding = chardet.detect(content);
  const text = iconv
    .decode(content, encoding?.startsWith('UTF') ? encoding : 'windows-1252')
    .replace(/\r\n?/g, '\n');
  if (BINARY_CONTENT_PATTERN.test(text)) {
    throw new ApiError('import_unreadable', 'file is neither XLSX nor delimited text');
  }
  // Title lines and empty lines mislead the delimiter detection, but the row numbers need them.
  const tableText = text.slice(Math.max(text.search(/^.*[;\t]/m), 0));
  const { delimiter } = Papa.parse(tableText, { preview: 1, skipEmptyLines: true }).meta;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors[0]) {
    throw new ApiError('import_unclosed_quote', `${errors[0].message} in row ${(errors[0].row ?? 0) + 1}`);
  }
  return { name: '', isDelimitedText: true, rows: data.map((cells) => cells.map(normalizeText)) };
}

export async function readSheets(content: Buffer): Promise<Sheet[]> {
  if (content.length === 0) {
    throw new ApiError('import_empty', 'file is empty');
  }
  const fileType = await fileTypeFromBuffer(content);
  return fileType?.ext === 'xlsx' || fileType?.ext === 'zip'
    ? readWorkbook(content)
    : [readDelimitedText(content)];
}
