import type { Multipart } from '@fastify/multipart';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { openFile } from './download.ts';
import { uploadFile } from './upload.ts';
import { ApiError, errorResponseSchema } from '../../errors.ts';
import { binarySchema, idSchema } from '../../field-schemas.ts';
import { FILE_ENTITIES } from '../../rules/enums.ts';
import { MAX_UPLOAD_BYTES } from '../../rules/limits.ts';

const MULTIPART_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 2, fieldSize: 100 };

const uploadTargetSchema = z.object({ entity: z.enum(FILE_ENTITIES), recordId: idSchema });
const uploadResponseSchema = z.object({ storageKey: z.string() }).meta({ id: 'UploadResponse' });

function getFieldValue(part: Multipart | Multipart[] | undefined): unknown {
  return part && 'value' in part ? part.value : undefined;
}

export const fileRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/files',
    {
      schema: {
        operationId: 'uploadFile',
        description: 'The parts entity and recordId must precede file.',
        consumes: ['multipart/form-data'],
        body: uploadTargetSchema.extend({ file: binarySchema }),
        response: { 200: uploadResponseSchema, default: errorResponseSchema },
      },
      // The body is a stream, so the handler validates its parts.
      validatorCompiler: () => () => true,
    },
    async (request) => {
      const part = await request.file({ limits: MULTIPART_LIMITS, throwFileSizeLimit: false });
      try {
        const target = uploadTargetSchema.safeParse({
          entity: getFieldValue(part?.fields.entity),
          recordId: getFieldValue(part?.fields.recordId),
        });
        if (!part || !target.success) {
          throw new ApiError(
            'invalid_request',
            'Expected valid parts entity, recordId and file, in this order',
          );
        }
        return { storageKey: await uploadFile(app.context, request.session.user, target.data, part.file) };
      } finally {
        // A client reads the response only after it has sent the whole body.
        part?.file.resume();
      }
    },
  );

  app.get(
    '/files/:key',
    {
      schema: {
        operationId: 'downloadFile',
        params: z.object({ key: idSchema }),
        querystring: z.object({ size: z.literal('thumbnail').optional() }),
        response: {
          200: { content: { 'application/octet-stream': { schema: binarySchema } } },
          default: errorResponseSchema,
        },
      },
    },
    async (request, reply) => {
      const file = await openFile(
        app.context,
        request.session.user,
        request.params.key,
        request.query.size ?? 'original',
      );
      return reply
        .type(file.mimeType)
        .headers({ 'content-length': file.sizeBytes, 'cache-control': 'private, no-store' })
        .send(file.content);
    },
  );
};
