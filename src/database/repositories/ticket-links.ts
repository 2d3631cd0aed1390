import { and, desc, eq, inArray, isNull } from 'drizzle-orm';

import type { TicketLinkType, TicketLinkValues } from '@/src/domain/tickets';

import type { LinkOption } from './link-options';
import { buildSearchCondition } from '../derived-columns';
import type { QueryExecutor } from '../local-database';
import { components, documents, doors, measures } from '../schema/records';

export type TicketLink = LinkOption & { entity: TicketLinkType };

const LINK_SOURCES = {
  door: { table: doors, label: doors.label, detail: doors.room, order: doors.sortKey },
  component: {
    table: components,
    label: components.name,
    detail: components.location,
    order: components.sortKey,
  },
  measure: {
    table: measures,
    label: measures.title,
    detail: measures.room,
    order: desc(measures.recordedAt),
  },
  document: {
    table: documents,
    label: documents.title,
    detail: documents.certificateNo,
    order: documents.sortKey,
  },
};

export const TICKET_LINK_TABLES = Object.values(LINK_SOURCES).map((source) => source.table);

export function listTicketLinkOptions(
  executor: QueryExecutor,
  propertyId: string,
  linkedType: TicketLinkType,
  { searchText, limit }: { searchText: string; limit: number },
): Promise<LinkOption[]> {
  const { table, label, detail, order } = LINK_SOURCES[linkedType];
  return executor
    .select({ id: table.id, label, detail })
    .from(table)
    .where(
      and(
        eq(table.propertyId, propertyId),
        isNull(table.deletedAt),
        buildSearchCondition(table.searchText, searchText),
      ),
    )
    .orderBy(order)
    .limit(limit);
}

/** Returns the records that `tickets` link to. A link to a deleted record reads as empty. */
export async function listTicketLinks(
  executor: QueryExecutor,
  tickets: TicketLinkValues[],
): Promise<TicketLink[]> {
  const linkedIds = tickets.flatMap((ticket) => ticket.linkedId ?? []);
  const links: TicketLink[] = [];
  for (const entity of new Set(tickets.flatMap((ticket) => ticket.linkedType ?? []))) {
    const { table, label, detail } = LINK_SOURCES[entity];
    const rows = await executor
      .select({ id: table.id, label, detail })
      .from(table)
      .where(and(inArray(table.id, linkedIds), isNull(table.deletedAt)));
    links.push(...rows.map((row) => ({ ...row, entity })));
  }
  return links;
}
