import { and, eq } from 'drizzle-orm';

import { buildCertificateSection, buildEntrySection, buildReport, formatTicketState } from './blocks.ts';
import { buildInspectionEntries, formatLastInspection, listInspections } from './inspections.ts';
import { buildMeasureEntries } from './measures-report.ts';
import {
  documents,
  doors,
  inspections,
  measures,
  reminders,
  tickets,
} from '../../../database/schema/records.ts';
import { ApiError } from '../../../errors.ts';
import { getDueStatus } from '../../../rules/recurrence.ts';
import {
  type ExportContext,
  formatCalendarDate,
  indexById,
  joinDetails,
  listRows,
} from '../export-context.ts';
import type { LabeledText, Report, ReportEntry } from '../report.ts';

async function buildTicketEntries(context: ExportContext, doorId: string): Promise<ReportEntry[]> {
  const { t, getMemberName, formatTimestamp } = context;
  const rows = await listRows(context, 'ticket', eq(tickets.linkedId, doorId));
  return rows
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
    .map((ticket) => ({
      title: ticket.title,
      status: formatTicketState(context, ticket),
      facts: [
        {
          label: t('field.openedAt'),
          value: joinDetails(formatTimestamp(ticket.createdAt), getMemberName(ticket.createdBy)),
        },
        { label: t('field.priority'), value: t(`priority.${ticket.priority}`) },
        { label: t('field.assignee'), value: getMemberName(ticket.assigneeId) },
      ],
      description: ticket.description,
    }));
}

export async function buildDoorReport(context: ExportContext, doorId: string): Promise<Report> {
  const { t, property } = context;
  const [door] = await listRows(context, 'door', eq(doors.id, doorId));
  if (!door) {
    throw new ApiError('not_found', `Property ${property.id} has no door with doorId ${doorId}`);
  }
  const zonesById = indexById(await listRows(context, 'zone'));
  const keyGroupsById = indexById(await listRows(context, 'keyGroup'));
  const certificates = door.certificateId
    ? await listRows(context, 'document', eq(documents.id, door.certificateId))
    : [];
  const doorInspections = await listInspections(context, eq(inspections.targetId, doorId));
  const doorReminders = await listRows(
    context,
    'reminder',
    and(eq(reminders.targetId, doorId), eq(reminders.active, true)),
  );
  const [nextDue = null] = doorReminders.map((reminder) => reminder.nextDue).sort();
  const isOverdue = nextDue !== null && getDueStatus(nextDue, context.today) === 'overdue';

  const facts: LabeledText[] = [
    { label: t('field.floor'), value: door.floor },
    { label: t('field.room'), value: door.room },
    { label: t('field.zone'), value: zonesById.get(door.zoneId)?.name ?? '' },
    { label: t('field.fireRating'), value: door.fireRating },
    { label: t('field.compartmentA'), value: zonesById.get(door.compartmentAId)?.name ?? '' },
    { label: t('field.compartmentB'), value: zonesById.get(door.compartmentBId)?.name ?? '' },
    {
      label: t('field.cylinderNo'),
      value: joinDetails(door.cylinderNo, keyGroupsById.get(door.keyGroupId)?.name),
    },
    { label: t('field.lastCheck'), value: formatLastInspection(context, doorInspections[0]) },
    {
      label: t('field.nextCheck'),
      value: isOverdue
        ? { text: `${formatCalendarDate(nextDue)} ${t('overdue')}`, tone: 'critical' }
        : formatCalendarDate(nextDue),
    },
  ];

  return buildReport(context, {
    overline: t('title.door'),
    title: t('doorName', { label: door.label }),
    subtitle: joinDetails(property.name, property.addressLine),
    blocks: [
      { type: 'facts', items: facts },
      ...buildCertificateSection(context, t('field.certificate'), certificates),
      ...buildEntrySection(
        context,
        t('section.inspections'),
        await buildInspectionEntries(context, doorInspections),
      ),
      ...buildEntrySection(context, t('section.tickets'), await buildTicketEntries(context, doorId)),
      ...buildEntrySection(
        context,
        t('section.measures'),
        await buildMeasureEntries(context, eq(measures.doorId, doorId)),
      ),
    ],
  });
}
