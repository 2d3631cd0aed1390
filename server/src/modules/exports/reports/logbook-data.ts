import { and, eq, inArray, isNull } from 'drizzle-orm';

import { listInspections, type ReportedInspection } from './inspections.ts';
import { components, doors, measures, reminders, tickets } from '../../../database/schema/records.ts';
import { TICKET_PRIORITIES } from '../../../rules/enums.ts';
import { getDueStatus } from '../../../rules/recurrence.ts';
import { compareLabels } from '../../../rules/sorting.ts';
import { UNRESOLVED_STATES } from '../../../rules/tickets.ts';
import { matchIds, selectRows } from '../../sync/repository.ts';
import type { Row } from '../../sync/rows.ts';
import { type ExportContext, indexById, listRows } from '../export-context.ts';

export type LogbookData = {
  doors: Row<'door'>[];
  zonesById: Map<string | null, Row<'zone'>>;
  inspections: ReportedInspection[];
  certificates: Row<'document'>[];
  openTickets: Row<'ticket'>[];
  defectiveMeasures: Row<'measure'>[];
  overdueReminders: Row<'reminder'>[];
  measureCount: number;
  /** The names of the records that tickets, reminders and inspections link to. */
  namesById: Map<string | null, string>;
};

export async function loadLogbookData(context: ExportContext): Promise<LogbookData> {
  const { transaction, property } = context;
  // Past inspections also name a door or component that has been deleted.
  const doorRows = await selectRows(transaction, 'door', eq(doors.scopeId, property.id));
  const componentRows = await selectRows(transaction, 'component', eq(components.scopeId, property.id));
  const documentRows = await listRows(context, 'document');
  const openTickets = await listRows(context, 'ticket', inArray(tickets.state, UNRESOLVED_STATES));
  const linkedMeasures = await listRows(
    context,
    'measure',
    matchIds(
      measures.id,
      openTickets.flatMap(({ linkedId }) => linkedId ?? []),
    ),
  );
  const defectiveMeasures = await listRows(context, 'measure', eq(measures.status, 'defective'));
  const activeReminders = await listRows(context, 'reminder', eq(reminders.active, true));

  return {
    doors: doorRows
      .filter(({ deletedAt }) => deletedAt === null)
      .sort((first, second) => compareLabels(first.label, second.label)),
    zonesById: indexById(await listRows(context, 'zone')),
    inspections: await listInspections(context),
    certificates: documentRows
      .filter(({ type }) => type === 'certificate')
      .sort((first, second) => compareLabels(first.title, second.title)),
    openTickets: openTickets.sort(
      (first, second) =>
        TICKET_PRIORITIES.indexOf(second.priority) - TICKET_PRIORITIES.indexOf(first.priority) ||
        first.createdAt.localeCompare(second.createdAt),
    ),
    defectiveMeasures: defectiveMeasures.sort((first, second) => first.measureNumber - second.measureNumber),
    overdueReminders: activeReminders
      .filter(({ nextDue }) => getDueStatus(nextDue, context.today) === 'overdue')
      .sort((first, second) => first.nextDue.localeCompare(second.nextDue)),
    measureCount: await transaction.$count(
      measures,
      and(eq(measures.scopeId, property.id), isNull(measures.deletedAt)),
    ),
    namesById: new Map([
      ...doorRows.map(({ id, label }) => [id, label] as const),
      ...componentRows.map(({ id, name }) => [id, name] as const),
      ...[...documentRows, ...linkedMeasures].map(({ id, title }) => [id, title] as const),
    ]),
  };
}
