import type { Page } from '@playwright/test';
import PdfDocument from 'pdfkit';

import { finishPdf } from '@/dev/seed/sample-pdf';

/** Returns a PDF in the form that `chooseFiles` takes. */
export async function buildPdfFile(name: string, { pageCount = 1, userPassword = undefined } = {}) {
  const pdf = new PdfDocument({ autoFirstPage: false, userPassword });
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdf.addPage({ size: 'A4' }).fontSize(32).text(`${name}, page ${pageNumber}`);
  }
  return { name, mimeType: 'application/pdf', buffer: await finishPdf(pdf) };
}

/** The stand-in inserts a page's canvas once it has drawn it. */
export function getDrawnPdfPages(page: Page) {
  return page.getByTestId('pdf-view').locator('canvas');
}

export function buildTextFile(name: string, lines: string[]) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}
