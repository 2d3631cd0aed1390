import { text } from 'node:stream/consumers';

import { buildPreview } from './preview.ts';
import type { ImportKind, ImportMapping, ImportPreview } from './schemas.ts';
import { ApiError, type ErrorCode } from '../../errors.ts';

export type PreviewInput = { kind: ImportKind; contentBase64: string; mapping: ImportMapping };
export type PreviewOutput = { preview: ImportPreview } | { code: ErrorCode; message: string };

async function buildOutput({ kind, contentBase64, mapping }: PreviewInput): Promise<PreviewOutput> {
  try {
    return { preview: await buildPreview(kind, Buffer.from(contentBase64, 'base64'), mapping) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { code: error.code, message: error.message };
    }
    throw error;
  }
}

process.stdout.write(JSON.stringify(await buildOutput(JSON.parse(await text(process.stdin)))));
