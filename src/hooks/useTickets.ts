import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { LinkOption } from '@/src/database/repositories/link-options';
import {
  listTicketLinkOptions,
  listTicketLinks,
  TICKET_LINK_TABLES,
} from '@/src/database/repositories/ticket-links';
import {
  findTicket,
  listTickets,
  TICKET_TABLES,
  type TicketFilter,
  type TicketView,
} from '@/src/database/repositories/tickets';
import type { TicketLinkValues } from '@/src/domain/tickets';

import { useDatabaseQuery } from './useDatabaseQuery';
import { type ExternalSearch, useRowLimit } from './useRowLimit';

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

type TicketLinkOptions = { records: LinkOption[]; search: ExternalSearch };

/** Returns one page of the records that match the search, and always the selected one. */
export function useTicketLinkOptions(
  propertyId: string,
  { linkedType, linkedId }: TicketLinkValues,
): TicketLinkOptions {
  const [searchText, setSearchText] = useState('');
  const { limit, loadMore } = useRowLimit();
  const { data: records = [] } = useDatabaseQuery({
    key: ['ticketLinkOptions', propertyId, linkedType, linkedId, searchText, limit],
    tables: TICKET_LINK_TABLES,
    keepsPreviousData: true,
    async read(executor) {
      const matches = linkedType
        ? await listTicketLinkOptions(executor, propertyId, linkedType, { searchText, limit })
        : [];
      const selectedRecords = await listTicketLinks(executor, [{ linkedType, linkedId }]);
      return [...selectedRecords, ...matches.filter(({ id }) => id !== linkedId)];
    },
  });
  return { records, search: { onChangeText: setSearchText, onEndReached: () => loadMore(records.length) } };
}
