import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

export function requestExport({ app }, { user, scopeId }, subpath, query = {}) {
  return app.inject({ url: `/properties/${scopeId}/exports/${subpath}`, headers: user.headers, query });
}

/** Returns the text of each page of the PDF in `response`. */
export async function readPageTexts(response) {
  const pdf = await getDocument({ data: new Uint8Array(response.rawPayload) }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    pageTexts.push(
      items
        .map((item) => item.str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
  }
  return pageTexts;
}

export async function fetchReportText(context, client, subpath, query) {
  return (await readPageTexts(await requestExport(context, client, subpath, query))).join('\n');
}

export function countImages(response) {
  return response.rawPayload.toString('latin1').split('/Subtype /Image').length - 1;
}
