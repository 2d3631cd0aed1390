import { randomUUID } from 'node:crypto';

import type { Ticket } from '@/src/api/generated/types.gen';

import { BLOCK_A_ID, getDemoId, SCHOOL_ID } from './demo-ids';
import { renderIllustration } from './illustrations';
import { FAILURE_TICKET_ID } from './inspections';
import type { DemoUsers } from './users';
import { createPhoto } from '../api/files';
import { createRecord, updateRecord } from '../api/records';
import type { ApiUser } from '../api/users';

type ChatMessage = { author: keyof DemoUsers; body: string };
type DemoTicket = Partial<Ticket> & { title: string; assignee?: keyof DemoUsers; messages: ChatMessage[] };

const BLOCK_A_TICKETS: DemoTicket[] = [
  {
    title: 'Pallets in the escape route',
    description: 'Two pallets block the south exit.',
    priority: 'high',
    state: 'closed',
    linkedType: 'door',
    linkedId: getDemoId('door', 'T-0.14'),
    messages: [{ author: 'manager', body: 'Cleared, and the tenant has been informed.' }],
  },
  {
    title: 'Exit sign flickers',
    description: 'Second-floor landing.',
    priority: 'low',
    state: 'resolved',
    assignee: 'trade',
    linkedType: 'component',
    linkedId: getDemoId('component', 'Lights, stairwell south'),
    messages: [{ author: 'trade', body: 'Replaced with an LED unit and tested on battery.' }],
  },
  {
    title: 'Update the basement plan',
    description: 'The charging stations are missing from the plan.',
    priority: 'low',
    linkedType: 'document',
    linkedId: getDemoId('document', 'Basement fire plan'),
    messages: [],
  },
  {
    title: 'Renew the damper certificate',
    description: 'The certificate for FD-2 has expired.',
    assignee: 'manager',
    linkedType: 'component',
    linkedId: getDemoId('component', 'FD-2'),
    messages: [
      { author: 'viewer', body: 'I need the current certificate for the audit report.' },
      { author: 'manager', body: 'Requested from the manufacturer. It should arrive this week.' },
    ],
  },
  {
    title: 'Seal the fibre entry',
    description: 'The network provider left the wall open.',
    assignee: 'trade',
    linkedType: 'measure',
    linkedId: getDemoId('measure', 'Unsealed fibre entry'),
    messages: [{ author: 'trade', body: 'Are more cables coming, or can I close it for good?' }],
  },
];

const SCHOOL_TICKET: DemoTicket = {
  title: 'Ball guard for the gym exit sign',
  description: 'The cover has cracked twice this term.',
  assignee: 'trade',
  messages: [],
};

const SUPPORT_TICKET: DemoTicket = {
  title: 'Access for our insurer',
  description: 'Can our insurer read the records without changing anything?',
  messages: [
    {
      author: 'support',
      body: 'Yes. Open Members and invite them as a viewer. Viewers can read and chat, but not edit.',
    },
    { author: 'owner', body: 'That worked, thank you.' },
  ],
};

async function createDemoTicket(
  users: DemoUsers,
  scopeId: string,
  { assignee, messages, ...fields }: DemoTicket,
): Promise<void> {
  const ticketId = getDemoId('ticket', fields.title);
  const assigneeId = assignee ? users[assignee].id : null;
  await createRecord(users.owner, scopeId, 'ticket', { ...fields, id: ticketId, assigneeId });
  for (const { author, body } of messages) {
    await createRecord(users[author], scopeId, 'message', { ticketId, body });
  }
}

async function sendPhotoMessage(author: ApiUser, ticketId: string, jpeg: Buffer): Promise<void> {
  const photoId = randomUUID();
  const message = await createRecord(author, BLOCK_A_ID, 'message', { ticketId, photoId });
  await createPhoto(author, BLOCK_A_ID, { id: photoId, parentType: 'message', parentId: message.id }, jpeg);
}

/** Continues the ticket that the server created for the failed inspection. */
async function seedFailureTicketChat({ owner, doorInstaller }: DemoUsers): Promise<void> {
  const ticketId = FAILURE_TICKET_ID;
  const ticket = { id: ticketId, scopeId: BLOCK_A_ID, version: 1 };
  await updateRecord(owner, 'ticket', ticket, {
    title: 'Door does not latch',
    state: 'in_progress',
    assigneeId: doorInstaller.id,
  });
  await createRecord(owner, BLOCK_A_ID, 'message', { ticketId, body: 'Can you look at this before Monday?' });
  await sendPhotoMessage(doorInstaller, ticketId, await renderIllustration('door-closer'));
  await createRecord(doorInstaller, BLOCK_A_ID, 'message', {
    ticketId,
    body: 'The closer arm is bent. I have a spare in the van.',
  });
  await createRecord(owner, BLOCK_A_ID, 'message', { ticketId, body: 'Great, please add a photo after.' });
}

export async function seedTickets(users: DemoUsers): Promise<void> {
  for (const ticket of BLOCK_A_TICKETS) {
    await createDemoTicket(users, BLOCK_A_ID, ticket);
  }
  await seedFailureTicketChat(users);
  await createDemoTicket(users, SCHOOL_ID, SCHOOL_TICKET);
}

export function seedSupportTicket(users: DemoUsers): Promise<void> {
  return createDemoTicket(users, users.owner.id, SUPPORT_TICKET);
}
