import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useTickets } from '@/src/hooks/useTickets';

import { TicketRow } from './TicketRow';
import { PillButton } from '../ui/PillButton';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const PAGE_SIZE = 5;

type Props = { linkedId: string };

/** The tickets that link to a record. Renders nothing when there are none. */
export function LinkedTickets({ linkedId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { data: tickets = [] } = useTickets(property.id, { linkedId }, visibleCount + 1);

  if (tickets.length === 0) {
    return null;
  }
  return (
    <Section title={t('terms.tab.tickets')}>
      <RowGroup>
        {tickets.slice(0, visibleCount).map((ticket) => (
          <TicketRow key={ticket.id} ticket={ticket} />
        ))}
        {tickets.length > visibleCount && (
          <PillButton
            label={t('tickets.showMore')}
            variant="link"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
