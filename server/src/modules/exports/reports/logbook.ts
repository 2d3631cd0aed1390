import { buildCertificateSection, buildReport, buildTableSection, formatTicketState } from './blocks.ts';
import {
  formatInspectionDate,
  formatInspectionResult,
  formatLastInspection,
  type ReportedInspection,
} from './inspections.ts';
import { loadLogbookData, type LogbookData } from './logbook-data.ts';
import { getCertificateStatus } from '../../../rules/certificates.ts';
import { groupByKey } from '../../../rules/group-by.ts';
import type { Row } from '../../sync/rows.ts';
import { type ExportContext, formatCalendarDate, indexById, joinDetails } from '../export-context.ts';
import type { Report, ReportBlock, ReportText } from '../report.ts';

const MAX_FINDINGS_LENGTH = 1000;

function formatProblemCount(count: number): ReportText {
  return { text: String(count), tone: count > 0 ? 'critical' : 'positive' };
}

function buildSummary({ t, today }: ExportContext, data: LogbookData): ReportBlock {
  const expiredCertificates = data.certificates.filter(
    ({ expiresOn }) => getCertificateStatus(expiresOn, today) === 'expired',
  );
  return {
    type: 'figures',
    items: [
      { label: t('section.doors'), value: String(data.doors.length) },
      { label: t('section.measures'), value: String(data.measureCount) },
      { label: t('section.inspections'), value: String(data.inspections.length) },
      {
        label: t('section.openDefects'),
        value: formatProblemCount(data.openTickets.length + data.defectiveMeasures.length),
      },
      { label: t('section.overdueChecks'), value: formatProblemCount(data.overdueReminders.length) },
      { label: t('section.expiredCertificates'), value: formatProblemCount(expiredCertificates.length) },
    ],
  };
}

/** Lists unresolved tickets, then measures whose status is `defective`. */
function buildDefectSection(
  context: ExportContext,
  { openTickets, defectiveMeasures, namesById }: LogbookData,
): ReportBlock[] {
  const { t } = context;
  const ticketDefects = openTickets.map((ticket) => ({
    title: ticket.title,
    location: namesById.get(ticket.linkedId),
    timestamp: ticket.createdAt,
    priority: t(`priority.${ticket.priority}`),
    assigneeName: context.getMemberName(ticket.assigneeId),
    state: formatTicketState(context, ticket),
  }));
  const measureDefects = defectiveMeasures.map((measure) => ({
    title: joinDetails(t('measureNumber', { number: measure.measureNumber }), measure.title),
    location: joinDetails(measure.floor, measure.room),
    timestamp: measure.recordedAt,
    priority: '',
    assigneeName: '',
    state: { text: t('measureStatus.defective'), tone: 'critical' } as const,
  }));

  return buildTableSection(
    context,
    t('section.openDefects'),
    [...ticketDefects, ...measureDefects],
    [
      { title: t('field.title'), weight: 5, getCell: ({ title }) => title },
      { title: t('field.subject'), weight: 3.5, getCell: ({ location }) => location },
      {
        title: t('field.recordedAt'),
        weight: 2,
        getCell: ({ timestamp }) => formatCalendarDate(context.getCalendarDate(timestamp)),
      },
      { title: t('field.priority'), weight: 1.5, getCell: ({ priority }) => priority },
      { title: t('field.assignee'), weight: 2.5, getCell: ({ assigneeName }) => assigneeName },
      { title: t('field.state'), weight: 2.3, getCell: ({ state }) => state },
    ],
  );
}

function buildOverdueSection(
  context: ExportContext,
  { overdueReminders, namesById }: LogbookData,
): ReportBlock[] {
  const { t } = context;
  return buildTableSection(context, t('section.overdueChecks'), overdueReminders, [
    { title: t('field.title'), weight: 5, getCell: ({ title }) => title },
    { title: t('field.subject'), weight: 4, getCell: ({ targetId }) => namesById.get(targetId) },
    { title: t('field.assignee'), weight: 3, getCell: ({ assigneeId }) => context.getMemberName(assigneeId) },
    {
      title: t('field.dueOn'),
      weight: 2,
      getCell: ({ nextDue }) => ({ text: formatCalendarDate(nextDue), tone: 'critical' }),
    },
  ]);
}

function buildDoorSection(context: ExportContext, data: LogbookData): ReportBlock[] {
  const { t } = context;
  const certificatesById = indexById(data.certificates);
  const inspectionsByTargetId = groupByKey(data.inspections, ({ targetId }) => targetId);

  function formatCertificate({ certificateId }: Row<'door'>): string | undefined {
    const certificate = certificatesById.get(certificateId);
    return certificate?.certificateNo ?? certificate?.title;
  }

  return buildTableSection(context, t('section.doorRegister'), data.doors, [
    { title: t('field.label'), weight: 2.2, getCell: ({ label }) => label },
    { title: t('field.location'), weight: 4, getCell: ({ floor, room }) => joinDetails(floor, room) },
    {
      title: t('field.compartments'),
      weight: 4.6,
      getCell: ({ compartmentAId, compartmentBId }) =>
        joinDetails(data.zonesById.get(compartmentAId)?.name, data.zonesById.get(compartmentBId)?.name),
    },
    { title: t('field.fireRating'), weight: 2.9, getCell: ({ fireRating }) => fireRating },
    { title: t('field.certificate'), weight: 2, getCell: formatCertificate },
    {
      title: t('field.lastCheck'),
      weight: 4,
      getCell: ({ id }) => formatLastInspection(context, inspectionsByTargetId.get(id)?.[0]),
    },
  ]);
}

function formatFindings({ checklist, note }: ReportedInspection): string {
  const findings = joinDetails(
    ...checklist.filter(({ passed }) => !passed).map(({ label }) => `× ${label}`),
    note,
  );
  // A table row cannot continue on the next page.
  return findings.length > MAX_FINDINGS_LENGTH ? `${findings.slice(0, MAX_FINDINGS_LENGTH)} […]` : findings;
}

function buildInspectionSection(context: ExportContext, data: LogbookData): ReportBlock[] {
  const { t } = context;
  return buildTableSection(context, t('section.inspections'), data.inspections, [
    {
      title: t('field.doneAt'),
      weight: 2,
      getCell: (inspection) => formatInspectionDate(context, inspection),
    },
    {
      title: t('field.title'),
      weight: 5,
      getCell: ({ title, targetId }) => joinDetails(title, data.namesById.get(targetId)),
    },
    { title: t('field.doneBy'), weight: 2.5, getCell: ({ doneBy }) => context.getMemberName(doneBy) },
    { title: t('field.findings'), weight: 5, getCell: formatFindings },
    {
      title: t('field.result'),
      weight: 2.7,
      getCell: (inspection) => formatInspectionResult(context, inspection),
    },
  ]);
}

export async function buildLogbook(context: ExportContext): Promise<Report> {
  const { t, property } = context;
  const data = await loadLogbookData(context);
  return buildReport(context, {
    overline: t('title.logbook'),
    title: property.name,
    subtitle: property.addressLine,
    blocks: [
      buildSummary(context, data),
      ...buildDefectSection(context, data),
      ...buildOverdueSection(context, data),
      ...buildDoorSection(context, data),
      ...buildInspectionSection(context, data),
      ...buildCertificateSection(context, t('section.certificates'), data.certificates),
    ],
  });
}
