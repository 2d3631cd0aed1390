import { createRequire } from 'node:module';

import PdfDocument from 'pdfkit';

import { COLORS, GAP, PAGE, type TextStyle } from './style.ts';
import type { Report, ReportText } from '../report.ts';

const resolvePath = createRequire(import.meta.url).resolve;

/** Replaces symbols that are common on site and that the font lacks. */
function replaceMissingGlyphs(text: string): string {
  return text
    .replace(/[⌀∅]/g, 'Ø')
    .replace(/[✓✔✅]\uFE0F?/g, 'OK')
    .replace(/[✗✘❌]/g, '×');
}

/** A full-width part of a page that is never split across pages. */
export type Band = { height: number; draw(top: number): void };

export type TextBox = {
  content: ReportText;
  style: TextStyle;
  left?: number;
  width?: number;
  align?: 'center' | 'right';
};

export function sumHeights(bands: Band[]): number {
  return bands.reduce((sum, band) => sum + band.height, 0);
}

export function buildSpacer(height: number): Band {
  return { height, draw: () => undefined };
}

/** Draws `bands` at the same top, with `padding` above and below. */
export function buildRow(bands: Band[], padding = 0): Band {
  return {
    height: Math.max(0, ...bands.map((band) => band.height)) + 2 * padding,
    draw: (top) => bands.forEach((band) => band.draw(top + padding)),
  };
}

export function buildStack(bands: Band[]): Band {
  return {
    height: sumHeights(bands),
    draw: (top) => bands.forEach((band, index) => band.draw(top + sumHeights(bands.slice(0, index)))),
  };
}

/** Returns one band per `columnCount` items. */
export function buildGrid<Item>(
  items: Item[],
  columnCount: number,
  buildCell: (item: Item, frame: { left: number; width: number }) => Band,
): Band[] {
  const width = (PAGE.contentWidth - (columnCount - 1) * GAP) / columnCount;
  const cells = items.map((item, index) =>
    buildCell(item, { left: PAGE.left + (index % columnCount) * (width + GAP), width }),
  );
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: rowCount }, (_, index) =>
    buildRow(cells.slice(index * columnCount, (index + 1) * columnCount), 3),
  );
}

/** Writes bands from top to bottom, and starts a new page when the next one does not fit. */
export class PageWriter {
  readonly pdf: PDFKit.PDFDocument;
  private top = PAGE.top;

  constructor({ title, overline, locale }: Report) {
    this.pdf = new PdfDocument({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      lang: locale,
      info: { Title: `${overline} – ${title}`, Creator: 'Emberproof' },
    });
    this.pdf.registerFont('regular', resolvePath('@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf'));
    this.pdf.registerFont(
      'semibold',
      resolvePath('@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf'),
    );
  }

  /** Returns whether a new page was started. */
  ensureSpace(height: number): boolean {
    const isPageFull = this.top + height > PAGE.bottom && this.top > PAGE.top;
    if (isPageFull) {
      this.pdf.addPage();
      this.top = PAGE.top;
    }
    return isPageFull;
  }

  writeBand(band: Band): void {
    this.ensureSpace(band.height);
    band.draw(this.top);
    this.top += band.height;
  }

  /** Line breaks become spaces, so that a short field cannot be higher than a page. */
  buildText({ content, style, left = PAGE.left, width = PAGE.contentWidth, align }: TextBox): Band {
    const { text: rawText, tone } =
      typeof content === 'string' ? { text: content, tone: undefined } : content;
    const text = replaceMissingGlyphs(rawText).replace(/\s+/g, ' ');
    const selectFont = (): PDFKit.PDFDocument => this.pdf.font(tone ? 'semibold' : style.font, style.size);
    return {
      height: selectFont().heightOfString(text, { width }),
      draw: (top) =>
        selectFont()
          .fillColor(tone ? COLORS[tone] : style.color)
          .text(text, left, top, { width, align }),
    };
  }

  buildRule(color = COLORS.line): Band {
    return { height: 0.5, draw: (top) => this.pdf.rect(PAGE.left, top, PAGE.contentWidth, 0.5).fill(color) };
  }
}
