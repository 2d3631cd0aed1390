import { and, desc, eq, inArray, notExists, sql } from 'drizzle-orm';

import { buildFailureTicketFields } from '@/server/src/rules/inspections';

import { getDerivedColumns } from '../derived-columns';
import type { QueryExecutor } from '../local-database';
import { outboxEntries } from '../schema/outbox';
import { inspections, type RowByEntity, tickets } from '../schema/records';

function deriveTicket(inspection: RowByEntity['inspection']): RowByEntity['ticket'] {
  const fields = buildFailureTicketFields(inspection);
  return {
    ...fields,
    id: inspection.ticketId,
    scopeId: inspection.scopeId,
    propertyId: inspection.propertyId,
    version: 0,
    createdAt: inspection.updatedAt,
    updatedAt: inspection.updatedAt,
    deletedAt: null,
    isPending: true,
    isStale: false,
    searchText: getDerivedColumns('ticket', fields).searchText ?? '',
  };
}

/**
 * Returns the failure tickets that this device has caused and not pulled yet, newest first. Acknowledged entries
 * count too, so that a ticket does not disappear between the push and the pull.
 */
export async function listDerivedTickets(executor: QueryExecutor): Promise<RowByEntity['ticket'][]> {
  const failedInspectionIds = executor
    .select({ id: outboxEntries.recordId })
    .from(outboxEntries)
    .where(and(eq(outboxEntries.entity, 'inspection'), sql`${outboxEntries.payload} ->> 'result' = 'fail'`));
  const storedTicket = executor
    .select({ id: tickets.id })
    .from(tickets)
    .where(eq(tickets.id, inspections.ticketId));
  const rows = await executor
    .select()
    .from(inspections)
    .where(and(inArray(inspections.id, failedInspectionIds), notExists(storedTicket)))
    .orderBy(desc(inspections.updatedAt));
  return rows.map(deriveTicket);
}
