import { router } from 'expo-router';
import type { Control } from 'react-hook-form';

import type { Ticket, TicketPayload } from '@/src/api/generated/types.gen';
import { createRecord, updateRecord } from '@/src/application/records';
import {
  getTicketPath,
  NEW_TICKET_VALUES,
  ticketFormSchema,
  type TicketLinkValues,
} from '@/src/domain/tickets';

import { useFormSubmit } from './useFormSubmit';
import { useRuntime } from './useRuntime';
import { useSchemaForm } from './useSchemaForm';
import { useCurrentUser } from './useSession';

type TicketFormOptions = {
  /** Null for a support ticket. */
  propertyId: string | null;
  /** Without it the form creates a ticket that starts with `link`, and then opens its chat. */
  ticket?: Ticket;
  link?: TicketLinkValues;
  onUpdated: () => void;
};

type TicketFormBinding = { control: Control<TicketPayload>; submit: () => void };

export function useTicketForm({ propertyId, ticket, link, onUpdated }: TicketFormOptions): TicketFormBinding {
  const runtime = useRuntime();
  const user = useCurrentUser();
  const kind = propertyId === null ? 'support' : 'work';
  const form = useSchemaForm(ticketFormSchema, ticket ?? { ...NEW_TICKET_VALUES, ...link, kind });

  const submit = useFormSubmit(form, async (values) => {
    if (ticket) {
      await updateRecord(runtime, 'ticket', ticket, values);
      onUpdated();
    } else {
      const id = await createRecord(runtime, 'ticket', propertyId ?? user.id, values);
      router.replace(getTicketPath({ id, propertyId }));
    }
  });

  return { control: form.control, submit };
}
