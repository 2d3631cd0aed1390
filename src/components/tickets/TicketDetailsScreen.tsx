import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketView } from '@/src/database/repositories/tickets';
import { formatTimestamp } from '@/src/i18n/format';

import { FailedInspectionSection } from './FailedInspectionSection';
import { TicketBadges } from './TicketBadges';
import { TicketFacts } from './TicketFacts';
import { RecordHistory } from '../history/RecordHistory';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { RecordHeading } from '../records/RecordHeading';

type Props = { ticket: TicketView };

export function TicketDetailsScreen({ ticket }: Props): ReactElement {
  const { t } = useTranslation();
  const isWorkTicket = ticket.kind === 'work';
  return (
    <ScreenContainer>
      <PageHeader title={t('tickets.details')} />
      <ScrollContent>
        <RecordHeading
          overline={isWorkTicket ? t('terms.entity.ticket') : formatTimestamp(ticket.createdAt)}
          title={ticket.title}
          description={ticket.description}
        />
        <TicketBadges ticket={ticket} />
        {isWorkTicket && <TicketFacts ticket={ticket} />}
        {ticket.inspectionId !== null && <FailedInspectionSection inspectionId={ticket.inspectionId} />}
        <RecordHistory entity="ticket" record={ticket} />
      </ScrollContent>
    </ScreenContainer>
  );
}
