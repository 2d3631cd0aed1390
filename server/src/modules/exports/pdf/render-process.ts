import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import { buildEntryBands, buildFactBands } from './entry-bands.ts';
import {
  buildFigureBands,
  buildHeadingBand,
  buildTableRowBand,
  buildTitleBand,
  drawFooters,
} from './page-bands.ts';
import { type Band, buildRow, buildStack, PageWriter, sumHeights } from './page-writer.ts';
import { COLORS, GAP, TEXT_STYLES } from './style.ts';
import type { Report, ReportBlock, ReportTable } from '../report.ts';

/** A higher entry may start at the end of a page and continue on the next. */
const MAX_UNSPLIT_HEIGHT = 400;

/** Repeats the column titles on each page. */
function writeTable(writer: PageWriter, table: ReportTable, headings: Band[]): void {
  const titleRow = buildTableRowBand(
    writer,
    table,
    table.columns.map(({ title }) => title),
    TEXT_STYLES.columnTitle,
  );
  for (const [index, cells] of table.rows.entries()) {
    const row = buildTableRowBand(writer, table, cells, TEXT_STYLES.cell);
    if (index > 0 && writer.ensureSpace(row.height)) {
      writer.writeBand(titleRow);
    }
    writer.writeBand(index === 0 ? buildStack([...headings, titleRow, row]) : row);
  }
}

function writeBands(writer: PageWriter, bands: Band[]): void {
  writer.ensureSpace(Math.min(sumHeights(bands), MAX_UNSPLIT_HEIGHT));
  bands.forEach((band) => writer.writeBand(band));
}

/** `headings` stay on the same page as the start of `block`. */
function writeBlock(writer: PageWriter, report: Report, block: ReportBlock, headings: Band[]): void {
  switch (block.type) {
    case 'table':
      return writeTable(writer, block, headings);
    case 'note':
      return writeBands(writer, [
        ...headings,
        buildRow(
          [writer.buildText({ content: block.text, style: { ...TEXT_STYLES.body, color: COLORS.muted } })],
          GAP,
        ),
      ]);
    case 'figures':
      return writeBands(writer, [...headings, ...buildFigureBands(writer, block.items)]);
    case 'facts':
      return writeBands(writer, [...headings, ...buildFactBands(writer, block.items)]);
    case 'entry':
      return writeBands(writer, [...headings, ...buildEntryBands(writer, block, report.missingPhotoText)]);
  }
}

async function renderReport(report: Report, output: NodeJS.WriteStream): Promise<void> {
  const writer = new PageWriter(report);
  const pendingHeadings: Band[] = [];
  writer.pdf.pipe(output);
  writer.writeBand(buildTitleBand(writer, report));

  for (const block of report.blocks) {
    if (block.type === 'heading') {
      pendingHeadings.push(buildHeadingBand(writer, block.title, block.detail));
    } else {
      writeBlock(writer, report, block, pendingHeadings.splice(0));
    }
    // pdfkit ignores backpressure, and would otherwise hold every photo in memory.
    await (output.writableNeedDrain ? once(output, 'drain') : setImmediate());
  }

  drawFooters(writer, report);
  writer.pdf.end();
}

await renderReport(JSON.parse(await text(process.stdin)), process.stdout);
