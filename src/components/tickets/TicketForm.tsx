import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TICKET_PRIORITIES, TICKET_STATES } from '@/server/src/rules/enums';
import type { TicketView } from '@/src/database/repositories/tickets';
import type { TicketLinkValues } from '@/src/domain/tickets';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useTicketForm } from '@/src/hooks/useTicketForm';

import { TicketLinkFields } from './TicketLinkFields';
import { FormScreen } from '../form/FormScreen';
import { SegmentedField } from '../form/SegmentedField';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { navigateBack } from '../layout/navigate-back';
import { AssigneeField } from '../records/AssigneeField';

/** Without `ticket` the form creates one, which starts with `link`. */
type Props = { ticket?: TicketView; link?: TicketLinkValues };

export function TicketForm({ ticket, link }: Props): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const { control, submit } = useTicketForm({
    propertyId: property.id,
    ticket,
    link,
    onUpdated: navigateBack,
  });

  return (
    <FormScreen
      title={t(ticket ? 'tickets.edit.work' : 'tickets.create')}
      control={control}
      onSubmit={submit}
    >
      <TextField
        control={control}
        name="title"
        label={t('terms.field.title')}
        placeholder={t('tickets.titlePlaceholder')}
        autoFocus={!ticket}
        returnKeyType="next"
      />
      <TextField control={control} name="description" label={t('terms.field.description')} multiline />
      <SegmentedField
        control={control}
        name="priority"
        label={t('terms.field.priority')}
        segments={TICKET_PRIORITIES.map((value) => ({ value, label: t(`terms.ticketPriority.${value}`) }))}
      />
      <AssigneeField control={control} name="assigneeId" />
      <TicketLinkFields control={control} />
      <SelectField
        control={control}
        name="state"
        label={t('terms.field.state')}
        options={TICKET_STATES.map((value) => ({ value, label: t(`terms.ticketState.${value}`) }))}
      />
    </FormScreen>
  );
}
