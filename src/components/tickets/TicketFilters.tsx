import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TICKET_STATES } from '@/server/src/rules/enums';
import type { TicketFilter } from '@/src/database/repositories/tickets';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { ChipRow } from '../ui/ChipRow';
import { FilterChip } from '../ui/FilterChip';
import { FilterMenuChip } from '../ui/FilterMenuChip';

type Props = { filter: TicketFilter; onChange: (filter: TicketFilter) => void };

export function TicketFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { actor } = useCurrentProperty();
  const isAssigneeFiltered = filter.assigneeId !== undefined;

  return (
    <ChipRow>
      <FilterMenuChip
        label={t('terms.field.state')}
        options={TICKET_STATES.map((value) => ({ value, label: t(`terms.ticketState.${value}`) }))}
        value={filter.state ?? null}
        onChange={(state) => onChange({ ...filter, state: state ?? undefined })}
      />
      {actor.role !== 'viewer' && (
        <FilterChip
          label={t('tickets.assignedToMe')}
          icon="user"
          isSelected={isAssigneeFiltered}
          onPress={() => onChange({ ...filter, assigneeId: isAssigneeFiltered ? undefined : actor.userId })}
        />
      )}
    </ChipRow>
  );
}
