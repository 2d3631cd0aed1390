import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketView } from '@/src/database/repositories/tickets';
import { getTicketPath } from '@/src/domain/tickets';
import { joinDetails } from '@/src/i18n/format';

import { getTicketTone } from './ticket-appearance';
import { ENTITY_ICONS } from '../records/entity-icons';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { PendingBadge } from '../ui/PendingBadge';

type Props = { ticket: Pick<TicketView, 'id' | 'propertyId' | 'title' | 'priority' | 'state' | 'isPending'> };

export function TicketRow({ ticket }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemRow
      title={ticket.title}
      subtitle={joinDetails(t(`tickets.priority.${ticket.priority}`), t(`terms.ticketState.${ticket.state}`))}
      leading={<IconTile icon={ENTITY_ICONS.ticket} tone={getTicketTone(ticket)} />}
      badges={ticket.isPending && <PendingBadge />}
      onPress={() => router.navigate(getTicketPath(ticket))}
    />
  );
}
