import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';

export const PAGE_MARGIN = 56;
export const TEXT_COLOR = '#1B2433';
const MUTED_COLOR = '#5B6678';
const SAMPLE_COLOR = '#C8352B';
const TABLE_TOP = 170;
const TABLE_ROW_HEIGHT = 48;
const VALUE_COLUMN_LEFT = 200;

/** Starts an A4 page whose header marks it as a sample. */
export function createSamplePdf(title: string, layout: 'portrait' | 'landscape'): PDFKit.PDFDocument {
  const pdf = new PdfDocument({ size: 'A4', layout, margin: PAGE_MARGIN, info: { Title: title } });
  pdf.font('Helvetica-Bold').fontSize(10).fillColor(SAMPLE_COLOR);
  pdf.text('SAMPLE · FICTITIOUS DEMO DATA · NOT VALID AS PROOF', { characterSpacing: 1 }).moveDown();
  pdf.fontSize(26).fillColor(TEXT_COLOR).text(title);
  return pdf.font('Helvetica');
}

export function finishPdf(pdf: PDFKit.PDFDocument): Promise<Buffer> {
  pdf.end();
  return buffer(pdf);
}

export function renderDataSheet(title: string, valuesByLabel: Record<string, string>): Promise<Buffer> {
  const pdf = createSamplePdf(title, 'portrait').fontSize(12);
  Object.entries(valuesByLabel).forEach(([label, value], index) => {
    const top = TABLE_TOP + index * TABLE_ROW_HEIGHT;
    pdf
      .moveTo(PAGE_MARGIN, top)
      .lineTo(pdf.page.width - PAGE_MARGIN, top)
      .stroke('#D5DAE1');
    pdf.fillColor(MUTED_COLOR).text(label, PAGE_MARGIN, top + 12);
    pdf.fillColor(TEXT_COLOR).text(value, VALUE_COLUMN_LEFT, top + 12);
  });
  pdf
    .rotate(-12, { origin: [420, 680] })
    .lineWidth(3)
    .roundedRect(320, 650, 200, 60, 8)
    .stroke(SAMPLE_COLOR);
  pdf
    .font('Helvetica-Bold')
    .fontSize(36)
    .fillColor(SAMPLE_COLOR)
    .text('SAMPLE', 320, 667, { width: 200, align: 'center' });
  return finishPdf(pdf);
}
