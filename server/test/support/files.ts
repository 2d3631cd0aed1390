import { readdir } from 'node:fs/promises';

import sharp from 'sharp';

export function buildImage({ format = 'jpeg', width = 1024, height = 768, orientation = 1 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#B45309' } })
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer();
}

/** Returns bytes that are detected as a PDF. They hold no pages. */
export function buildPdfBytes(sizeBytes = 1000) {
  const content = Buffer.alloc(sizeBytes, ' ');
  content.write('%PDF-1.7\n');
  return content;
}

export function buildUploadForm(entity, recordId, content) {
  const form = new FormData();
  form.append('entity', entity);
  form.append('recordId', recordId);
  form.append('file', new Blob([content]), 'upload');
  return form;
}

export function uploadFile({ app }, { user }, entity, record, content) {
  return app.inject({
    method: 'POST',
    url: '/files',
    headers: user.headers,
    payload: buildUploadForm(entity, record.id, content),
  });
}

export function downloadFile({ app }, { user }, storageKey, query = {}) {
  return app.inject({ url: `/files/${storageKey}`, headers: user.headers, query });
}

export async function countStoredFiles({ config }) {
  const entries = await readdir(config.STORAGE_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}
