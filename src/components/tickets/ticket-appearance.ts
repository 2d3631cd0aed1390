import { isUnresolved } from '@/server/src/rules/tickets';
import type { Ticket } from '@/src/api/generated/types.gen';
import type { TicketState } from '@/src/domain/tickets';
import type { Tone } from '@/src/theme/tokens';

import type { IconName } from '../ui/Icon';

type Appearance = { icon: IconName; tone: Tone };

export const APPEARANCE_BY_STATE: Record<TicketState, Appearance> = {
  open: { icon: 'circle', tone: 'caution' },
  in_progress: { icon: 'loader', tone: 'progress' },
  resolved: { icon: 'check', tone: 'positive' },
  closed: { icon: 'archive', tone: 'neutral' },
};

export const APPEARANCE_BY_PRIORITY: Record<Ticket['priority'], Appearance> = {
  low: { icon: 'chevrons-down', tone: 'neutral' },
  normal: { icon: 'minus', tone: 'neutral' },
  high: { icon: 'chevrons-up', tone: 'critical' },
};

export function getTicketTone(ticket: Pick<Ticket, 'priority' | 'state'>): Tone {
  return ticket.priority === 'high' && isUnresolved(ticket)
    ? 'critical'
    : APPEARANCE_BY_STATE[ticket.state].tone;
}
