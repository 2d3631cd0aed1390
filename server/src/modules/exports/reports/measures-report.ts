import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { buildEntrySection, buildReport } from './blocks.ts';
import { loadReportPhotos } from './photos.ts';
import { doors, measures } from '../../../database/schema/records.ts';
import { ApiError } from '../../../errors.ts';
import { MAX_REPORT_MEASURE_COUNT } from '../../../rules/limits.ts';
import { matchIds } from '../../sync/repository.ts';
import type { Row } from '../../sync/rows.ts';
import { type ExportContext, indexById, joinDetails, listRows } from '../export-context.ts';
import type { Report, ReportEntry, Tone } from '../report.ts';

export type MeasureFilter = Partial<Pick<Row<'measure'>, 'trade' | 'status' | 'floor'>>;

const TONE_BY_STATUS: Partial<Record<Row<'measure'>['status'], Tone>> = {
  in_progress: 'caution',
  done: 'positive',
  defective: 'critical',
};

export async function buildMeasureEntries(
  context: ExportContext,
  condition: SQL | undefined,
): Promise<ReportEntry[]> {
  const { t, getMemberName, formatTimestamp } = context;
  const rows = await listRows(context, 'measure', condition);
  const listPhotos = await loadReportPhotos(context, rows);
  const doorsById = indexById(
    await listRows(
      context,
      'door',
      matchIds(
        doors.id,
        rows.flatMap(({ doorId }) => doorId ?? []),
      ),
    ),
  );
  const componentsById = indexById(await listRows(context, 'component'));
  const documentsById = indexById(await listRows(context, 'document'));

  function buildEntry(measure: Row<'measure'>): ReportEntry {
    const certificate = documentsById.get(measure.certificateId);
    return {
      title: joinDetails(t('measureNumber', { number: measure.measureNumber }), measure.title),
      status: { text: t(`measureStatus.${measure.status}`), tone: TONE_BY_STATUS[measure.status] },
      facts: [
        {
          label: t('field.location'),
          value: joinDetails(
            measure.floor,
            measure.room,
            doorsById.get(measure.doorId)?.label,
            componentsById.get(measure.componentId)?.name,
          ),
        },
        { label: t('field.trade'), value: t(`trade.${measure.trade}`) },
        { label: t('field.certificate'), value: joinDetails(certificate?.title, certificate?.certificateNo) },
        { label: t('field.author'), value: getMemberName(measure.authorId) },
        { label: t('field.recordedAt'), value: formatTimestamp(measure.recordedAt) },
        { label: t('field.updatedAt'), value: measure.version > 1 ? formatTimestamp(measure.updatedAt) : '' },
      ],
      description: measure.description,
      photos: listPhotos(measure.id),
    };
  }

  return rows.sort((first, second) => first.measureNumber - second.measureNumber).map(buildEntry);
}

export async function buildMeasuresReport(
  context: ExportContext,
  { trade, status, floor }: MeasureFilter,
): Promise<Report> {
  const { t, transaction, property } = context;
  const condition = and(
    trade && eq(measures.trade, trade),
    status && eq(measures.status, status),
    floor ? eq(measures.floor, floor) : undefined,
  );
  const measureCount = await transaction.$count(
    measures,
    and(eq(measures.scopeId, property.id), isNull(measures.deletedAt), condition),
  );
  if (measureCount > MAX_REPORT_MEASURE_COUNT) {
    throw new ApiError(
      'report_too_large',
      `measureCount ${measureCount} exceeds MAX_REPORT_MEASURE_COUNT ${MAX_REPORT_MEASURE_COUNT}`,
    );
  }

  const filterText = joinDetails(trade && t(`trade.${trade}`), status && t(`measureStatus.${status}`), floor);
  return buildReport(context, {
    overline: t('title.measures'),
    title: property.name,
    subtitle: property.addressLine,
    blocks: buildEntrySection(
      context,
      filterText || t('section.allMeasures'),
      await buildMeasureEntries(context, condition),
    ),
  });
}
