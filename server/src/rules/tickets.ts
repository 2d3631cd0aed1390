import type { TICKET_STATES } from './enums.ts';

type TicketState = (typeof TICKET_STATES)[number];

/** The states that count as an open ticket. */
export const UNRESOLVED_STATES: readonly TicketState[] = ['open', 'in_progress'];

export function isUnresolved({ state }: { state: TicketState }): boolean {
  return UNRESOLVED_STATES.includes(state);
}
