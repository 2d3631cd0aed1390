import type { Readable } from 'node:stream';

import { create as formatContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { loadArchiveContents } from './archive-contents.ts';
import { streamArchive } from './archive.ts';
import { readExportData } from './export-context.ts';
import { renderPdf } from './pdf/render-pdf.ts';
import type { Report } from './report.ts';
import { buildDoorReport } from './reports/door-report.ts';
import { buildLogbook } from './reports/logbook.ts';
import { buildMeasuresReport } from './reports/measures-report.ts';
import { buildWorkbookSheets, renderWorkbook } from './workbook.ts';
import { errorResponseSchema } from '../../errors.ts';
import { binarySchema, idSchema, shortTextSchema } from '../../field-schemas.ts';
import {
  EXPORT_MIME_TYPES,
  type ExportExtension,
  LOCALES,
  MEASURE_STATUSES,
  TRADES,
} from '../../rules/enums.ts';
import { buildSafeBaseName } from '../../rules/file-names.ts';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const paramsSchema = z.object({ propertyId: idSchema });
const querySchema = z.object({
  locale: z.enum(LOCALES).optional().describe("Defaults to the user's"),
  timeZone: z.string().refine(isTimeZone, 'Expected an IANA time zone').default('Europe/Zurich'),
});
const measureQuerySchema = querySchema.extend({
  trade: z.enum(TRADES).optional(),
  status: z.enum(MEASURE_STATUSES).optional(),
  floor: shortTextSchema.optional(),
});

function buildResponseSchema(extension: ExportExtension): Record<string, unknown> {
  return {
    200: { content: { [EXPORT_MIME_TYPES[extension]]: { schema: binarySchema } } },
    default: errorResponseSchema,
  };
}

function sendFile(
  reply: FastifyReply,
  title: string,
  extension: ExportExtension,
  content: Readable,
): FastifyReply {
  return reply
    .type(EXPORT_MIME_TYPES[extension])
    .header('content-disposition', formatContentDisposition(`${buildSafeBaseName(title)}.${extension}`))
    .header('cache-control', 'private, no-store')
    .send(content);
}

function sendReport(reply: FastifyReply, report: Report): FastifyReply {
  return sendFile(reply, `${report.overline} ${report.title}`, 'pdf', renderPdf(report));
}

export const exportRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/properties/:propertyId/exports/doors/:doorId',
    {
      schema: {
        operationId: 'exportDoorReport',
        params: paramsSchema.extend({ doorId: idSchema }),
        querystring: querySchema,
        response: buildResponseSchema('pdf'),
      },
    },
    async ({ session, params, query }, reply) => {
      const report = await readExportData(context, session.user, { ...params, ...query }, (exportContext) =>
        buildDoorReport(exportContext, params.doorId),
      );
      return sendReport(reply, report);
    },
  );

  app.get(
    '/properties/:propertyId/exports/measures',
    {
      schema: {
        operationId: 'exportMeasuresReport',
        params: paramsSchema,
        querystring: measureQuerySchema,
        response: buildResponseSchema('pdf'),
      },
    },
    async ({ session, params, query }, reply) => {
      const report = await readExportData(context, session.user, { ...params, ...query }, (exportContext) =>
        buildMeasuresReport(exportContext, query),
      );
      return sendReport(reply, report);
    },
  );

  app.get(
    '/properties/:propertyId/exports/logbook',
    {
      schema: {
        operationId: 'exportLogbook',
        params: paramsSchema,
        querystring: querySchema,
        response: buildResponseSchema('pdf'),
      },
    },
    async ({ session, params, query }, reply) =>
      sendReport(reply, await readExportData(context, session.user, { ...params, ...query }, buildLogbook)),
  );

  app.get(
    '/properties/:propertyId/exports/workbook',
    {
      schema: {
        operationId: 'exportWorkbook',
        params: paramsSchema,
        querystring: querySchema,
        response: buildResponseSchema('xlsx'),
      },
    },
    async ({ session, params, query }, reply) => {
      const sheets = await readExportData(
        context,
        session.user,
        { ...params, ...query },
        buildWorkbookSheets,
      );
      return sendFile(reply, sheets.map(({ name }) => name).join(', '), 'xlsx', renderWorkbook(sheets));
    },
  );

  app.get(
    '/properties/:propertyId/exports/archive',
    {
      schema: {
        operationId: 'exportArchive',
        description: 'For owners and managers.',
        params: paramsSchema,
        querystring: querySchema,
        response: buildResponseSchema('zip'),
      },
    },
    async ({ session, params, query }, reply) => {
      const contents = await readExportData(
        context,
        session.user,
        { ...params, ...query },
        loadArchiveContents,
      );
      return sendFile(reply, contents.logbook.title, 'zip', streamArchive(context.fileStore, contents));
    },
  );
};
