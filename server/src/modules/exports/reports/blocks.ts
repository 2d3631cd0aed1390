import { type CertificateStatus, getCertificateStatus } from '../../../rules/certificates.ts';
import { isUnresolved } from '../../../rules/tickets.ts';
import type { Row } from '../../sync/rows.ts';
import { type ExportContext, formatCalendarDate, joinDetails } from '../export-context.ts';
import type { Report, ReportBlock, ReportEntry, ReportText, Tone } from '../report.ts';

type TableColumn<Item> = {
  title: string;
  weight: number;
  getCell(item: Item): ReportText | null | undefined;
};

const TONE_BY_CERTIFICATE_STATUS: Record<CertificateStatus, Tone> = {
  valid: 'positive',
  expiring: 'caution',
  expired: 'critical',
};

export function buildReport(
  context: ExportContext,
  content: Pick<Report, 'overline' | 'title' | 'subtitle' | 'blocks'>,
): Report {
  const { t, locale, property, user, generatedAt } = context;
  return {
    ...content,
    locale,
    footer: joinDetails(
      property.name,
      t('generated', { time: context.formatTimestamp(generatedAt), name: user.displayName }),
    ),
    pageNumberTemplate: t('pageNumber'),
    missingPhotoText: t('missingPhoto'),
  };
}

export function buildEntrySection(
  { t }: ExportContext,
  title: string,
  entries: ReportEntry[],
): ReportBlock[] {
  const blocks = entries.map((entry): ReportBlock => ({ type: 'entry', ...entry }));
  return [
    { type: 'heading', title, detail: String(entries.length) },
    ...(blocks.length > 0 ? blocks : [{ type: 'note', text: t('none') } as const]),
  ];
}

export function buildTableSection<Item>(
  { t }: ExportContext,
  title: string,
  items: Item[],
  columns: TableColumn<Item>[],
): ReportBlock[] {
  const rows = items.map((item) => columns.map((column) => column.getCell(item) ?? ''));
  return [
    { type: 'heading', title, detail: String(items.length) },
    rows.length > 0 ? { type: 'table', columns, rows } : { type: 'note', text: t('none') },
  ];
}

export function buildCertificateSection(
  context: ExportContext,
  title: string,
  certificates: Row<'document'>[],
): ReportBlock[] {
  const { t, today } = context;

  function formatValidity({ expiresOn }: Row<'document'>): ReportText {
    const status = getCertificateStatus(expiresOn, today);
    return { text: t(`certificateStatus.${status}`), tone: TONE_BY_CERTIFICATE_STATUS[status] };
  }

  return buildTableSection(context, title, certificates, [
    { title: t('field.title'), weight: 5, getCell: (certificate) => certificate.title },
    { title: t('field.certificateNo'), weight: 2, getCell: ({ certificateNo }) => certificateNo },
    { title: t('field.issuedOn'), weight: 2, getCell: ({ issuedOn }) => formatCalendarDate(issuedOn) },
    { title: t('field.expiresOn'), weight: 2, getCell: ({ expiresOn }) => formatCalendarDate(expiresOn) },
    { title: t('field.validity'), weight: 2, getCell: formatValidity },
  ]);
}

export function formatTicketState({ t }: ExportContext, ticket: Row<'ticket'>): ReportText {
  return { text: t(`ticketState.${ticket.state}`), tone: isUnresolved(ticket) ? 'caution' : 'positive' };
}
