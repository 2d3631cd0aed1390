import { isNotNull, sql } from 'drizzle-orm';

import { type ExportContext, indexById, listRows } from './export-context.ts';
import type { Report } from './report.ts';
import { buildLogbook } from './reports/logbook.ts';
import { buildWorkbookSheets, type WorkbookSheet } from './workbook.ts';
import { messages } from '../../database/schema/records.ts';
import type { Entity } from '../../rules/enums.ts';
import { requirePropertyManager } from '../sync/access.ts';
import { selectRecordsJson } from '../sync/records-json.ts';

const MEASURE_NUMBER_DIGIT_COUNT = 5;

/** `names` are user text: the directories, then the file. `storageKey` is null when it was never uploaded. */
export type ArchiveFile = { recordId: string; names: string[]; storageKey: string | null };

export type ArchiveContents = {
  logbook: Report;
  workbook: { name: string; sheets: WorkbookSheet[] };
  recordsJsonByEntity: Map<Entity, string>;
  files: ArchiveFile[];
};

/** Returns the directory names for each record that can have photos. */
async function loadPhotoDirectories(context: ExportContext): Promise<Map<string, string[]>> {
  const { t, getCalendarDate } = context;
  const doorsById = indexById(await listRows(context, 'door'));
  const componentsById = indexById(await listRows(context, 'component'));
  const ticketsById = indexById(await listRows(context, 'ticket'));
  const namesByParentId = new Map<string, string[]>();

  for (const { id, measureNumber, title } of await listRows(context, 'measure')) {
    namesByParentId.set(id, [
      t('section.measures'),
      `${String(measureNumber).padStart(MEASURE_NUMBER_DIGIT_COUNT, '0')} ${title}`,
    ]);
  }
  for (const { id, doneAt, targetId, title } of await listRows(context, 'inspection')) {
    const targetName = doorsById.get(targetId)?.label ?? componentsById.get(targetId)?.name ?? '';
    namesByParentId.set(id, [t('section.inspections'), `${getCalendarDate(doneAt)} ${targetName} ${title}`]);
  }
  for (const { id, ticketId } of await listRows(context, 'message', isNotNull(messages.photoId))) {
    const ticket = ticketsById.get(ticketId);
    if (ticket) {
      namesByParentId.set(id, [t('section.tickets'), `${getCalendarDate(ticket.createdAt)} ${ticket.title}`]);
    }
  }
  return namesByParentId;
}

async function listArchiveFiles(context: ExportContext): Promise<ArchiveFile[]> {
  const { t } = context;
  const namesByParentId = await loadPhotoDirectories(context);
  const documentRows = await listRows(context, 'document');
  const photoRows = (await listRows(context, 'photo')).sort((first, second) =>
    first.capturedAt.localeCompare(second.capturedAt),
  );

  return [
    ...documentRows.map(({ id, type, title, storageKey }) => ({
      recordId: id,
      storageKey,
      names: [t('section.documents'), t(`documentType.${type}`), title],
    })),
    ...photoRows.flatMap(({ id, parentId, capturedAt, storageKey }) => {
      const directoryNames = namesByParentId.get(parentId);
      return directoryNames
        ? {
            recordId: id,
            storageKey,
            names: [...directoryNames, `${t('photo')} ${context.getCalendarDate(capturedAt)}`],
          }
        : [];
    }),
  ];
}

export async function loadArchiveContents(context: ExportContext): Promise<ArchiveContents> {
  const { transaction, property, user } = context;
  await requirePropertyManager(transaction, property.id, user.id);
  return {
    logbook: await buildLogbook(context),
    workbook: { name: context.t('title.workbook'), sheets: await buildWorkbookSheets(context) },
    recordsJsonByEntity: await selectRecordsJson(
      transaction,
      sql`scope_id = ${property.id} and deleted_at is null`,
    ),
    files: await listArchiveFiles(context),
  };
}
