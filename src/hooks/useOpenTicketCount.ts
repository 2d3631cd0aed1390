import { countOpenTickets, TICKET_COUNT_TABLES } from '@/src/database/repositories/tickets';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns undefined while loading. All properties share one query. */
export function useOpenTicketCount(propertyId: string): number | undefined {
  const { data: countsByPropertyId } = useDatabaseQuery({
    key: ['openTicketCounts'],
    tables: TICKET_COUNT_TABLES,
    read: countOpenTickets,
  });
  return countsByPropertyId && (countsByPropertyId.get(propertyId) ?? 0);
}
