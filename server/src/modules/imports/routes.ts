import { buffer, text } from 'node:stream/consumers';

import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { PreviewInput, PreviewOutput } from './preview-process.ts';
import { IMPORT_KINDS, importMappingSchema, importPreviewSchema } from './schemas.ts';
import { createProcessRunner, getSiblingScriptUrl } from '../../child-process.ts';
import { ApiError, errorResponseSchema } from '../../errors.ts';
import { binarySchema, idSchema } from '../../field-schemas.ts';
import { MAX_IMPORT_BYTES } from '../../rules/limits.ts';
import { requirePropertyManager } from '../sync/access.ts';

const MULTIPART_LIMITS = { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 3, fieldSize: 10_000 };

const runPreviewProcess = createProcessRunner<PreviewInput>({
  scriptUrl: getSiblingScriptUrl(import.meta.url, 'preview-process'),
  maxProcessCount: 2,
  idleTimeoutMs: 25_000,
});

const previewFieldsSchema = z.object({
  propertyId: idSchema,
  kind: z.enum(IMPORT_KINDS),
  mapping: z.string().optional().describe('An ImportMapping as JSON'),
});

/** Accepts the parts in any order. */
async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const valuesByName = new Map<string, unknown>();
  for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
    valuesByName.set(part.fieldname, part.type === 'file' ? await buffer(part.file) : part.value);
    if (part.type === 'file' && part.file.truncated) {
      throw new ApiError('import_too_large', `file exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}`);
    }
  }
  return Object.fromEntries(valuesByName);
}

function parseParts(parts: Record<string, unknown>): PreviewInput & { propertyId: string } {
  try {
    const {
      file,
      mapping = '{}',
      ...fields
    } = previewFieldsSchema.extend({ file: z.instanceof(Buffer) }).parse(parts);
    return {
      ...fields,
      contentBase64: file.toString('base64'),
      mapping: importMappingSchema.parse(JSON.parse(mapping)),
    };
  } catch (error) {
    throw new ApiError(
      'invalid_request',
      error instanceof z.ZodError ? z.prettifyError(error) : 'mapping is not valid JSON',
    );
  }
}

export const importRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/imports/preview',
    {
      schema: {
        operationId: 'previewImport',
        description: 'Reads a spreadsheet and stores nothing.',
        consumes: ['multipart/form-data'],
        body: previewFieldsSchema.extend({ file: binarySchema }),
        response: { 200: importPreviewSchema, default: errorResponseSchema },
      },
      // The body is a stream, so the handler validates its parts.
      validatorCompiler: () => () => true,
    },
    async (request) => {
      const { propertyId, ...input } = parseParts(await readParts(request));
      await requirePropertyManager(app.context.database, propertyId, request.session.user.id);
      const output: PreviewOutput = JSON.parse(await text(runPreviewProcess(input)));
      if ('code' in output) {
        throw new ApiError(output.code, output.message);
      }
      return output.preview;
    },
  );
};
