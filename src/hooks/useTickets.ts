import type { UseQueryResult } from '@tanstack/react-query';

import type { LinkOption } from '@/src/database/repositories/link-options';
import { listTicketLinkOptions, TICKET_LINK_TABLES } from '@/src/database/repositories/ticket-links';
import {
  findTicket,
  listTickets,
  TICKET_TABLES,
  type TicketFilter,
  type TicketView,
} from '@/src/database/repositories/tickets';
import type { TicketLinkType } from '@/src/domain/tickets';

import { useDatabaseQuery } from './useDatabaseQuery';

/** A `propertyId` of null selects the support tickets. */
export function useTickets(
  propertyId: string | null,
  filter: TicketFilter,
  limit: number,
): UseQueryResult<TicketView[]> {
  return useDatabaseQuery({
    key: ['tickets', propertyId, filter, limit],
    tables: TICKET_TABLES,
    keepsPreviousData: true,
    read: (executor) => listTickets(executor, propertyId, filter, limit),
  });
}

/** `propertyId` is null for a support ticket. */
export function useTicket(propertyId: string | null, ticketId: string): UseQueryResult<TicketView | null> {
  return useDatabaseQuery({
    key: ['ticket', propertyId, ticketId],
    tables: TICKET_TABLES,
    read: (executor) => findTicket(executor, propertyId, ticketId),
  });
}

export function useTicketLinkOptions(propertyId: string, linkedType: TicketLinkType | null): LinkOption[] {
  const query = useDatabaseQuery({
    key: ['ticketLinkOptions', propertyId, linkedType],
    tables: TICKET_LINK_TABLES,
    read: async (executor) => (linkedType ? listTicketLinkOptions(executor, propertyId, linkedType) : []),
  });
  return query.data ?? [];
}
