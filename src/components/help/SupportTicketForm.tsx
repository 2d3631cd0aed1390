import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketView } from '@/src/database/repositories/tickets';
import { useTicketForm } from '@/src/hooks/useTicketForm';

import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { navigateBack } from '../layout/navigate-back';

/** Without `ticket` the form creates one. */
type Props = { ticket?: TicketView };

export function SupportTicketForm({ ticket }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, submit } = useTicketForm({ propertyId: null, ticket, onUpdated: navigateBack });

  return (
    <FormScreen
      title={t(ticket ? 'tickets.edit.support' : 'tickets.help.ask')}
      submitLabel={t(ticket ? 'common.save' : 'tickets.help.send')}
      control={control}
      onSubmit={submit}
    >
      <TextField
        control={control}
        name="title"
        label={t('tickets.help.subject')}
        placeholder={t('tickets.help.subjectPlaceholder')}
        autoFocus={!ticket}
        returnKeyType="next"
      />
      <TextField
        control={control}
        name="description"
        label={t('tickets.help.question')}
        hint={t('tickets.help.privacyHint')}
        multiline
      />
    </FormScreen>
  );
}
