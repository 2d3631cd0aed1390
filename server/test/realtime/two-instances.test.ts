import { afterAll, beforeEach, expect, it } from 'vitest';

import { buildApp } from '../../src/app.ts';
import { createDependencies } from '../../src/dependencies.ts';
import { createAuthClient } from '../support/auth-client.ts';
import {
  createMember,
  createPropertyOwner,
  createRecord,
  pullMembership,
} from '../support/record-factories.ts';
import { connectToTicket, startListening } from '../support/socket-client.ts';
import { createTestContext } from '../support/test-context.ts';
import { terminateConnections } from '../support/test-database.ts';

const context = await createTestContext();
const secondApp = await buildApp({ ...createDependencies(context.config), mailer: context.mailer });
const firstUrl = await startListening(context.app);
const secondUrl = await startListening(secondApp);
afterAll(async () => {
  await secondApp.close();
  await context.close();
});

// The owner's socket and all HTTP requests use the first instance. The viewer's socket uses the second.
let owner, viewer, ticket, ownerClient, viewerClient;

async function connectClients() {
  ownerClient = await connectToTicket(firstUrl, owner.user, ticket);
  viewerClient = await connectToTicket(secondUrl, viewer.user, ticket);
  await expect.poll(() => [ownerClient.getOnlineCount(), viewerClient.getOnlineCount()]).toEqual([2, 2]);
}

beforeEach(async () => {
  owner = await createPropertyOwner(context);
  viewer = await createMember(context, owner, { role: 'viewer' });
  ticket = await createRecord(owner, 'ticket');
  await connectClients();
});

it('delivers data:changed to the other instance', async () => {
  await createRecord(owner, 'measure');

  const { lastChangeSeq } = (await owner.pullPage()).json();
  await expect
    .poll(() => viewerClient.listEvents('data:changed'))
    .toContainEqual({ scopeId: owner.scopeId, lastChangeSeq });
});

it.each([
  ['a short message', 'On my way'],
  ['a message above the 8,000 bytes of NOTIFY', '€'.repeat(4000)],
])('delivers %s to the other instance', async (_description, body) => {
  await ownerClient.sendMessage(ticket.id, body);

  await expect.poll(viewerClient.listMessageBodies).toEqual([body]);
});

it('relays a call signal to a participant on the other instance', async () => {
  const sender = await ownerClient.joinCall(owner.scopeId);
  const recipient = await viewerClient.joinCall(owner.scopeId);

  await ownerClient.sendOffer(recipient.id);

  await expect.poll(() => viewerClient.listEvents('call:signal')).toMatchObject([{ senderId: sender.id }]);
});

it('lists simultaneous call participants in the same order on both instances', async () => {
  await Promise.all([ownerClient.joinCall(owner.scopeId), viewerClient.joinCall(owner.scopeId)]);

  await expect.poll(ownerClient.listCallParticipants).toHaveLength(2);
  await expect.poll(viewerClient.listCallParticipants).toEqual(ownerClient.listCallParticipants());
});

it('updates presence when a member disconnects from the other instance', async () => {
  viewerClient.socket.close();

  await expect.poll(ownerClient.getOnlineCount).toBe(1);
});

it("removes a removed member from the property's room on the other instance", async () => {
  await owner.deleteRecord('membership', await pullMembership(viewer));

  await expect.poll(ownerClient.getOnlineCount).toBe(1);
});

it('emits no message to a removed member on the other instance', async () => {
  await owner.deleteRecord('membership', await pullMembership(viewer));

  await ownerClient.sendMessage(ticket.id, 'After the removal');
  // Events arrive in order, so the message would precede the disconnect.
  await createAuthClient(context).signOut(viewer.user);
  await expect.poll(() => viewerClient.socket.connected).toBe(false);

  expect(viewerClient.listMessageBodies()).toEqual([]);
});

it.each(['signOut', 'deleteAccount'])(
  'disconnects a socket on the other instance after %s',
  async (action) => {
    await createAuthClient(context)[action](viewer.user);

    await expect.poll(() => viewerClient.socket.connected).toBe(false);
  },
);

it('makes clients reconnect after a database restart, and delivers messages again', async () => {
  await terminateConnections(context.config.DATABASE_URL);
  await expect
    .poll(() => [ownerClient.socket.connected, viewerClient.socket.connected])
    .toEqual([false, false]);
  await connectClients();

  await ownerClient.sendMessage(ticket.id, 'After the restart');

  await expect.poll(viewerClient.listMessageBodies).toEqual(['After the restart']);
});
