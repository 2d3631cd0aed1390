import { and, eq, gt, ne, or, sql, type SQL } from 'drizzle-orm';

import { loadReportPhotos } from './photos.ts';
import { inspections, photos, revisions } from '../../../database/schema/records.ts';
import { matchIds } from '../../sync/repository.ts';
import type { Row } from '../../sync/rows.ts';
import { type ExportContext, formatCalendarDate, joinDetails, listRows } from '../export-context.ts';
import type { ReportEntry, ReportText, Tone } from '../report.ts';

export type ReportedInspection = Row<'inspection'> & { lastEdit?: { createdAt: string; authorId: string } };

// Creating a photo writes no revision. The original photo reaches the server together with its inspection.
const isLaterPhoto = or(
  gt(photos.capturedAt, sql`${inspections.doneAt} + interval '1 minute'`),
  gt(photos.createdAt, sql`${inspections.createdAt} + interval '1 hour'`),
  ne(photos.authorId, inspections.doneBy),
);

/** An edit changes a field, removes a photo or adds one later. */
async function listEdits(
  { transaction, property }: ExportContext,
  inspectionIds: string[],
): Promise<{ inspectionId: string; createdAt: string; authorId: string }[]> {
  const { createdAt, authorId } = revisions;
  const isOfInspection = and(eq(photos.scopeId, property.id), matchIds(photos.parentId, inspectionIds));
  const fieldEdits = await transaction
    .select({ inspectionId: revisions.recordId, createdAt, authorId })
    .from(revisions)
    .where(
      and(
        eq(revisions.scopeId, property.id),
        matchIds(revisions.recordId, inspectionIds),
        sql`${revisions.newValues} - 'deletedAt' <> '{}'`,
      ),
    );
  const photoRemovals = await transaction
    .select({ inspectionId: photos.parentId, createdAt, authorId })
    .from(photos)
    .innerJoin(revisions, and(eq(revisions.recordId, photos.id), eq(revisions.scopeId, photos.scopeId)))
    .where(isOfInspection);
  const photoAdditions = await transaction
    .select({ inspectionId: photos.parentId, createdAt: photos.createdAt, authorId: photos.authorId })
    .from(photos)
    .innerJoin(inspections, eq(inspections.id, photos.parentId))
    .where(and(isOfInspection, isLaterPhoto));
  return [...fieldEdits, ...photoRemovals, ...photoAdditions].sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
}

/** Returns the most recent inspection first. */
export async function listInspections(
  context: ExportContext,
  condition?: SQL,
): Promise<ReportedInspection[]> {
  const rows = await listRows(context, 'inspection', condition);
  const edits = await listEdits(
    context,
    rows.map(({ id }) => id),
  );
  const lastEditsById = new Map(edits.map((edit) => [edit.inspectionId, edit]));
  return rows
    .map((row) => ({ ...row, lastEdit: lastEditsById.get(row.id) }))
    .sort((first, second) => second.doneAt.localeCompare(first.doneAt));
}

export function formatInspectionResult(
  { t }: ExportContext,
  { result, lastEdit }: ReportedInspection,
): { text: string; tone: Tone } {
  return {
    text: joinDetails(t(`result.${result}`), lastEdit && t('edited')),
    tone: result === 'pass' ? 'positive' : 'critical',
  };
}

export function formatInspectionDate(context: ExportContext, { doneAt }: ReportedInspection): string {
  return formatCalendarDate(context.getCalendarDate(doneAt));
}

export function formatLastInspection(
  context: ExportContext,
  inspection: ReportedInspection | undefined,
): ReportText {
  if (!inspection) {
    return context.t('neverChecked');
  }
  const { text, tone } = formatInspectionResult(context, inspection);
  return { text: `${formatInspectionDate(context, inspection)} ${text}`, tone };
}

export async function buildInspectionEntries(
  context: ExportContext,
  rows: ReportedInspection[],
): Promise<ReportEntry[]> {
  const { t, getMemberName, formatTimestamp } = context;
  const listPhotos = await loadReportPhotos(context, rows);

  return rows.map((inspection) => {
    const { id, title, doneAt, doneBy, dueOn, note, checklist, lastEdit } = inspection;
    const facts = [
      { label: t('field.doneAt'), value: formatTimestamp(doneAt) },
      { label: t('field.doneBy'), value: getMemberName(doneBy) },
      { label: t('field.dueOn'), value: formatCalendarDate(dueOn) },
    ];
    if (lastEdit) {
      facts.push({
        label: t('edited'),
        value: joinDetails(formatTimestamp(lastEdit.createdAt), getMemberName(lastEdit.authorId)),
      });
    }
    return {
      title,
      status: formatInspectionResult(context, inspection),
      facts,
      description: note,
      checklist,
      photos: listPhotos(id),
    };
  });
}
