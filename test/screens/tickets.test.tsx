import { randomUUID } from 'node:crypto';

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { buildRecord, TEST_USER } from '../support/record-factories';
import { fillField, pressButton, pressButtons, renderApp, renderPropertyScreen } from '../support/render-app';
import { createSignedInSyncServices } from '../support/test-sync-services';

const ticket = buildRecord('ticket');

function renderChat({ messages = [], values = {}, role = 'viewer' } = {}) {
  const records = {
    ticket: [{ ...ticket, ...values }],
    message: messages.map((message, index) =>
      buildRecord('message', { ticketId: ticket.id, messageSeq: index + 1, ...message }),
    ),
  };
  return renderPropertyScreen(`tickets/${ticket.id}`, { role, records, isOnline: false });
}

it('filters the list by state', async () => {
  await renderPropertyScreen('tickets', {
    records: { ticket: [ticket, buildRecord('ticket', { title: 'Sign replaced', state: 'closed' })] },
  });

  await pressButtons('State', 'Closed');

  await waitFor(() => expect(screen.queryByText(ticket.title)).not.toBeOnTheScreen());
  expect(await screen.findByText('Sign replaced')).toBeOnTheScreen();
});

it('clears the unread mark once the chat has been opened', async () => {
  const message = buildRecord('message', { ticketId: ticket.id, authorId: randomUUID() });
  await renderPropertyScreen('tickets', { records: { ticket: [ticket], message: [message] } });
  await screen.findByLabelText('Unread messages');

  await pressButton(ticket.title);
  await screen.findByText('On my way');
  await pressButton('Back');

  await screen.findByText('Active');
  await waitFor(() => expect(screen.queryByLabelText('Unread messages')).not.toBeOnTheScreen());
});

it('finds a measure beyond the first page when linking a ticket', async () => {
  const measure = Array.from({ length: 60 }, (_, index) =>
    buildRecord('measure', {
      title: `Seal ${index}`,
      recordedAt: dayjs().subtract(index, 'day').toISOString(),
    }),
  );
  await renderPropertyScreen('tickets/new', { records: { measure } });
  await pressButtons('Linked item: None', 'Measure', 'Measure: Choose');

  await fillField('Search', 'seal 59');
  await pressButton('Seal 59');

  expect(await screen.findByRole('button', { name: 'Measure: Seal 59' })).toBeOnTheScreen();
});

it.each([
  ['an assigned', TEST_USER.id, 1],
  ['an unassigned', null, 0],
])(
  'gives a trade member the expected number of state buttons on %s ticket',
  async (_description, assigneeId, expectedCount) => {
    await renderChat({ role: 'trade', values: { assigneeId } });

    await screen.findByText(ticket.title);

    expect(screen.queryAllByRole('button', { name: 'State: Open' })).toHaveLength(expectedCount);
  },
);

it('offers to restore an earlier value of a support ticket', async () => {
  const scopeFields = { scopeId: TEST_USER.id, propertyId: null };
  const supportTicket = buildRecord('ticket', { ...scopeFields, kind: 'support' });
  const revision = buildRecord('revision', {
    ...scopeFields,
    entity: 'ticket',
    recordId: supportTicket.id,
    previousValues: { title: 'Sign-in' },
    newValues: { title: supportTicket.title },
  });

  renderApp(
    await createSignedInSyncServices({ records: { ticket: [supportTicket], revision: [revision] } }),
    `/help/${supportTicket.id}/details`,
  );

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

describe('chat', () => {
  it('marks a message that is sent offline as pending', async () => {
    await renderChat();

    await fillField('Message', 'When is the repair?');
    await pressButton('Send');

    expect(await screen.findByText('When is the repair?')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('keeps a message of 4,001 characters in the input', async () => {
    await renderChat();

    await fillField('Message', 'x'.repeat(4001));
    await pressButton('Send');

    expect(screen.getByText(/Remove 1 character/)).toBeOnTheScreen();
  });

  it("edits the user's own message", async () => {
    await renderChat({ messages: [{ body: 'At two' }] });
    await fireEventAsync.press(await screen.findByText('At two'));

    await pressButton('Edit message');
    await fillField('Message', 'At three');
    await pressButton('Save');

    expect(await screen.findByText('At three')).toBeOnTheScreen();
  });

  it("deletes the user's own message", async () => {
    await renderChat({ messages: [{ body: 'At two' }] });
    await fireEventAsync.press(await screen.findByText('At two'));

    await pressButtons('Delete message', 'Delete');

    expect(await screen.findByText(/^No messages yet/)).toBeOnTheScreen();
  });

  it('loads older messages on request', async () => {
    await renderChat({ messages: Array(51).fill({}) });

    await pressButton('Show earlier messages');

    await waitFor(() => expect(screen.queryByText('Show earlier messages')).not.toBeOnTheScreen());
  });
});
