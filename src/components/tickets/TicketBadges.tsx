import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketView } from '@/src/database/repositories/tickets';

import { APPEARANCE_BY_PRIORITY, APPEARANCE_BY_STATE } from './ticket-appearance';
import { TicketStateButton } from './TicketStateButton';
import { BadgeRow } from '../ui/BadgeRow';
import { PendingBadge } from '../ui/PendingBadge';
import { StatusBadge } from '../ui/StatusBadge';

type Props = { ticket: TicketView; canChangeState?: boolean };

export function TicketBadges({ ticket, canChangeState }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, priority, state, isPending } = ticket;
  return (
    <BadgeRow>
      {kind === 'work' && (
        <StatusBadge label={t(`terms.ticketPriority.${priority}`)} {...APPEARANCE_BY_PRIORITY[priority]} />
      )}
      {canChangeState ? (
        <TicketStateButton ticket={ticket} />
      ) : (
        <StatusBadge label={t(`terms.ticketState.${state}`)} {...APPEARANCE_BY_STATE[state]} />
      )}
      {isPending && <PendingBadge />}
    </BadgeRow>
  );
}
