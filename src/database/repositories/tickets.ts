import { and, count, desc, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { UNRESOLVED_STATES } from '@/server/src/rules/tickets';
import type { TicketState } from '@/src/domain/tickets';

import { listDerivedTickets } from './derived-tickets';
import { type MessageRow, NEWEST_MESSAGE_FIRST } from './messages';
import { listTicketLinks, TICKET_LINK_TABLES, type TicketLink } from './ticket-links';
import type { QueryExecutor } from '../local-database';
import { chatReadMarks } from '../schema/chat-read-marks';
import { inspections, messages, type RowByEntity, tickets } from '../schema/records';

export type TicketView = RowByEntity['ticket'] & {
  /** Derived from a failed inspection, and read-only until the server's ticket arrives. */
  isDerived: boolean;
  link: TicketLink | null;
  lastMessage: MessageRow | null;
  lastReadMessageSeq: number | null;
};

type UnlinkedTicketView = Omit<TicketView, 'link'>;

/** A missing field does not filter. */
export type TicketFilter = {
  id?: string;
  state?: TicketState;
  assigneeId?: string;
  linkedId?: string;
};

/** The tables whose changes affect `countOpenTickets`. */
export const TICKET_COUNT_TABLES = [tickets, inspections];

/** The tables whose changes affect `listTickets` and `findTicket`. */
export const TICKET_TABLES = [...TICKET_COUNT_TABLES, ...TICKET_LINK_TABLES, messages, chatReadMarks];

const EXACT_FILTER_FIELDS = ['id', 'state', 'assigneeId', 'linkedId'] as const;

const DERIVED_VIEW_FIELDS = { isDerived: true, lastMessage: null, lastReadMessageSeq: null };

const lastMessages = alias(messages, 'last_messages');

function buildFilterCondition(propertyId: string | null, filter: TicketFilter): SQL | undefined {
  return and(
    propertyId === null ? isNull(tickets.propertyId) : eq(tickets.propertyId, propertyId),
    isNull(tickets.deletedAt),
    ...EXACT_FILTER_FIELDS.map((field) => (filter[field] ? eq(tickets[field], filter[field]) : undefined)),
  );
}

function matchesFilter(ticket: RowByEntity['ticket'], filter: TicketFilter): boolean {
  return EXACT_FILTER_FIELDS.every((field) => !filter[field] || ticket[field] === filter[field]);
}

async function listStoredTickets(
  executor: QueryExecutor,
  condition: SQL | undefined,
  limit: number,
): Promise<UnlinkedTicketView[]> {
  const lastMessageId = executor
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.ticketId, tickets.id), isNull(messages.deletedAt)))
    .orderBy(NEWEST_MESSAGE_FIRST)
    .limit(1);
  const rows = await executor
    .select({ ticket: tickets, lastMessage: lastMessages, lastReadMessageSeq: chatReadMarks.messageSeq })
    .from(tickets)
    .leftJoin(lastMessages, eq(lastMessages.id, lastMessageId))
    .leftJoin(chatReadMarks, eq(chatReadMarks.ticketId, tickets.id))
    .where(condition)
    .orderBy(
      desc(inArray(tickets.state, UNRESOLVED_STATES)),
      desc(sql`coalesce(${lastMessages.sentAt}, ${tickets.createdAt})`),
    )
    .limit(limit);
  return rows.map(({ ticket, ...chatFields }) => ({ ...ticket, ...chatFields, isDerived: false }));
}

/**
 * Returns derived tickets, then unresolved ones, then the rest, each by their latest message.
 * A `propertyId` of null selects the support tickets.
 */
export async function listTickets(
  executor: QueryExecutor,
  propertyId: string | null,
  filter: TicketFilter,
  limit: number,
): Promise<TicketView[]> {
  const derivedTickets = (await listDerivedTickets(executor))
    .filter((ticket) => ticket.propertyId === propertyId && matchesFilter(ticket, filter))
    .map((ticket) => ({ ...ticket, ...DERIVED_VIEW_FIELDS }));
  const storedTickets = await listStoredTickets(executor, buildFilterCondition(propertyId, filter), limit);
  const page = [...derivedTickets, ...storedTickets].slice(0, limit);
  const links = await listTicketLinks(executor, page);
  return page.map((ticket) => ({ ...ticket, link: links.find(({ id }) => id === ticket.linkedId) ?? null }));
}

export async function findTicket(
  executor: QueryExecutor,
  propertyId: string | null,
  ticketId: string,
): Promise<TicketView | null> {
  const [ticket] = await listTickets(executor, propertyId, { id: ticketId }, 1);
  return ticket ?? null;
}

/** Returns the number of unresolved tickets by property id, derived ones included. A count of 0 has no entry. */
export async function countOpenTickets(executor: QueryExecutor): Promise<Map<string, number>> {
  const rows = await executor
    .select({ scopeId: tickets.scopeId, ticketCount: count() })
    .from(tickets)
    .where(
      and(eq(tickets.kind, 'work'), inArray(tickets.state, UNRESOLVED_STATES), isNull(tickets.deletedAt)),
    )
    .groupBy(tickets.scopeId);
  const countsByPropertyId = new Map(rows.map(({ scopeId, ticketCount }) => [scopeId, ticketCount]));
  for (const { scopeId } of await listDerivedTickets(executor)) {
    countsByPropertyId.set(scopeId, (countsByPropertyId.get(scopeId) ?? 0) + 1);
  }
  return countsByPropertyId;
}
