import type { Ticket, TicketPayload } from '@/src/api/generated/types.gen';
import { zTicketPayload } from '@/src/api/generated/zod.gen';

import { getCreatePath, getRecordPath } from './routes';

export type TicketState = Ticket['state'];
export type TicketLinkType = NonNullable<Ticket['linkedType']>;
export type TicketLinkValues = Pick<Ticket, 'linkedType' | 'linkedId'>;

export const HELP_PATH = '/help';

export const ticketLinkSchema = zTicketPayload.pick({ linkedType: true, linkedId: true });

export const ticketFormSchema = zTicketPayload.refine(
  ({ linkedType, linkedId }) => linkedType === null || linkedId !== null,
  { path: ['linkedId'] },
);

export const NEW_TICKET_VALUES: Omit<TicketPayload, 'kind'> = {
  title: '',
  description: '',
  priority: 'normal',
  state: 'open',
  assigneeId: null,
  linkedType: null,
  linkedId: null,
};

/** A support ticket has no `propertyId`, and its screens are under `HELP_PATH`. */
export function getTicketPath({ id, propertyId }: Pick<Ticket, 'id' | 'propertyId'>): string {
  return propertyId === null ? `${HELP_PATH}/${id}` : getRecordPath(propertyId, 'ticket', id);
}

export function getLinkedTicketCreatePath(
  propertyId: string,
  linkedType: TicketLinkType,
  linkedId: string,
): string {
  return `${getCreatePath(propertyId, 'ticket')}?linkedType=${linkedType}&linkedId=${linkedId}`;
}
