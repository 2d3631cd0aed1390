import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, it } from 'vitest';

import {
  createMember,
  createPropertyOwner,
  createRecord,
  pullMembership,
} from '../support/record-factories.ts';
import { connectSocket, connectToTicket, startListening } from '../support/socket-client.ts';
import { buildCreateEntry, createSyncClient } from '../support/sync-client.ts';
import { createTestContext } from '../support/test-context.ts';
import { createUser } from '../support/test-user.ts';

const context = await createTestContext();
const url = await startListening(context.app);
afterAll(() => context.close());

let owner, viewer, ticket, viewerClient;

beforeEach(async () => {
  owner = await createPropertyOwner(context);
  viewer = await createMember(context, owner, { role: 'viewer' });
  ticket = await createRecord(owner, 'ticket');
  viewerClient = await connectToTicket(url, viewer.user, ticket);
});

/** Events arrive in order, so every earlier message has reached the viewer once this one has. */
async function deliverMessageInOtherProperty(body) {
  const secondOwner = await createPropertyOwner(context, { user: viewer.user });
  const secondTicket = await createRecord(secondOwner, 'ticket');
  await viewerClient.joinTicket(secondTicket.id);
  await viewerClient.sendMessage(secondTicket.id, body);
  await expect.poll(viewerClient.listMessageBodies).toContain(body);
}

it('acknowledges message:send with a push result', async () => {
  const clientId = randomUUID();

  const result = await viewerClient.sendMessage(ticket.id, 'Which door?', clientId);

  expect(result).toMatchObject({
    entryId: clientId,
    status: 200,
    record: { id: clientId, body: 'Which door?', authorId: viewer.user.id },
  });
});

it("emits message:new to the ticket's room for a message that was pushed over HTTP", async () => {
  const message = await createRecord(owner, 'message', { ticketId: ticket.id });

  await expect.poll(() => viewerClient.listEvents('message:new')).toEqual([message]);
});

it('stores one message for a clientId that is sent twice and pushed once', async () => {
  const clientId = randomUUID();
  const entry = buildCreateEntry('message', { ticketId: ticket.id, body: 'Which door?' }, clientId);

  await viewerClient.sendMessage(ticket.id, 'Which door?', clientId);
  await viewerClient.sendMessage(ticket.id, 'Which door?', clientId);
  await viewer.pushEntry({ ...entry, id: clientId });

  expect(await owner.pullRecords('message')).toMatchObject([{ id: clientId, version: 1 }]);
});

it('stores messages in the order in which one socket sent them', async () => {
  const bodies = ['1', '2', '3', '4', '5'];

  await Promise.all(bodies.map((body) => viewerClient.sendMessage(ticket.id, body)));

  expect((await owner.pullRecords('message')).map((message) => message.body)).toEqual(bodies);
});

it('acknowledges a body of 4,001 characters with status 422', async () => {
  const result = await viewerClient.sendMessage(ticket.id, 'a'.repeat(4001));

  expect(result).toMatchObject({ status: 422, code: 'invalid_payload' });
});

it("acknowledges a non-member's message with status 403", async () => {
  const client = await connectSocket(url, await createUser(context));

  expect(await client.sendMessage(ticket.id, 'Hello')).toMatchObject({ status: 403, record: null });
});

it('refuses ticket:join from a non-member', async () => {
  const client = await connectSocket(url, await createUser(context));

  expect(await client.joinTicket(ticket.id)).toMatchObject({ code: 'not_a_member' });
});

it('refuses ticket:join for an unknown ticket', async () => {
  expect(await viewerClient.joinTicket(randomUUID())).toMatchObject({ code: 'not_a_member' });
});

it('emits no message after ticket:leave', async () => {
  await viewerClient.socket.emitWithAck('ticket:leave', { ticketId: ticket.id });

  await createRecord(owner, 'message', { ticketId: ticket.id });
  await deliverMessageInOtherProperty('Other property');

  expect(viewerClient.listMessageBodies()).toEqual(['Other property']);
});

it('emits no message to a removed member', async () => {
  await owner.deleteRecord('membership', await pullMembership(viewer));

  await createRecord(owner, 'message', { ticketId: ticket.id });
  await deliverMessageInOtherProperty('Other property');

  expect(viewerClient.listMessageBodies()).toEqual(['Other property']);
});

it("delivers a support account's answer to the author of a support ticket", async () => {
  const supportScopeClient = createSyncClient(context, viewer.user, viewer.user.id);
  const supportTicket = await createRecord(supportScopeClient, 'ticket', { kind: 'support' });
  await viewerClient.joinTicket(supportTicket.id);
  const supportClient = await connectSocket(
    url,
    await createUser(context, { email: 'support@emberproof.test' }),
  );

  await supportClient.sendMessage(supportTicket.id, 'How can I help?');

  await expect.poll(viewerClient.listMessageBodies).toEqual(['How can I help?']);
});
