import { createHmac } from 'node:crypto';

import { afterAll, beforeEach, expect, it } from 'vitest';

import { createMember, createPropertyOwner, pullMembership } from '../support/record-factories.ts';
import { connectSocket, startListening } from '../support/socket-client.ts';
import { createTestContext } from '../support/test-context.ts';
import { createUser } from '../support/test-user.ts';

const TURN_SECRET = 'turn-secret';
const context = await createTestContext({
  environment: { ICE_SERVER_URLS: 'stun:turn.emberproof.test,turn:turn.emberproof.test', TURN_SECRET },
});
const url = await startListening(context.app);
afterAll(() => context.close());

let owner, viewer, ownerClient, viewerClient;

beforeEach(async () => {
  owner = await createPropertyOwner(context);
  viewer = await createMember(context, owner, { role: 'viewer' });
  ownerClient = await connectSocket(url, owner.user);
  viewerClient = await connectSocket(url, viewer.user);
});

it('tells a member who comes online that a call is running', async () => {
  await ownerClient.joinCall(owner.scopeId);

  await viewerClient.joinProperty(owner.scopeId);

  await expect.poll(viewerClient.listCallParticipants).toMatchObject([{ userId: owner.user.id }]);
});

it('returns not_a_member when a non-member joins', async () => {
  const client = await connectSocket(url, await createUser(context));

  expect(await client.joinCall(owner.scopeId)).toMatchObject({ code: 'not_a_member' });
});

it('returns call_full to exactly one of nine simultaneous joins', async () => {
  const members = await Promise.all(
    Array.from({ length: 9 }, () => createMember(context, owner, { role: 'trade' })),
  );
  const clients = await Promise.all(members.map(({ user }) => connectSocket(url, user)));

  const responses = await Promise.all(clients.map((client) => client.joinCall(owner.scopeId)));

  expect(responses.flatMap(({ code }) => code ?? [])).toEqual(['call_full']);
});

it("broadcasts a participant's media state", async () => {
  await ownerClient.joinProperty(owner.scopeId);
  await viewerClient.joinCall(owner.scopeId);

  await viewerClient.socket.emitWithAck('call:update', { isMuted: true, isCameraOn: true });

  await expect.poll(ownerClient.listCallParticipants).toMatchObject([{ isMuted: true, isCameraOn: true }]);
});

it.each([
  ['leaves', () => viewerClient.socket.emitWithAck('call:leave', {})],
  ['disconnects', () => viewerClient.socket.close()],
  ['loses the membership', async () => owner.deleteRecord('membership', await pullMembership(viewer))],
])('removes a participant who %s', async (_description, removeViewer) => {
  await viewerClient.joinCall(owner.scopeId);
  await ownerClient.joinCall(owner.scopeId);
  await expect.poll(ownerClient.listCallParticipants).toHaveLength(2);

  await removeViewer();

  await expect.poll(ownerClient.listCallParticipants).toMatchObject([{ userId: owner.user.id }]);
});

it('emits call:removed to a participant whose membership ends', async () => {
  await viewerClient.joinCall(owner.scopeId);

  await owner.deleteRecord('membership', await pullMembership(viewer));

  await expect.poll(() => viewerClient.listEvents('call:removed')).toEqual([{ propertyId: owner.scopeId }]);
});

it('returns forbidden for a signal from a member outside the call', async () => {
  const participant = await ownerClient.joinCall(owner.scopeId);

  expect(await viewerClient.sendOffer(participant.id)).toMatchObject({ code: 'forbidden' });
});

it("does not relay a signal from another property's call", async () => {
  const otherOwner = await createPropertyOwner(context);
  const otherClient = await connectSocket(url, otherOwner.user);
  await otherClient.joinCall(otherOwner.scopeId);
  const recipient = await ownerClient.joinCall(owner.scopeId);
  const sender = await viewerClient.joinCall(owner.scopeId);

  await otherClient.sendOffer(recipient.id);
  // Events arrive in order, so the first offer would precede this one.
  await viewerClient.sendOffer(recipient.id);

  await expect.poll(() => ownerClient.listEvents('call:signal')).toMatchObject([{ senderId: sender.id }]);
});

it('issues coturn credentials that expire after one hour', async () => {
  await ownerClient.joinCall(owner.scopeId);

  const { iceServers } = await ownerClient.socket.emitWithAck('call:ice-servers', {});

  const { username } = iceServers[1];
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  expect(iceServers).toEqual([
    { urls: 'stun:turn.emberproof.test' },
    { urls: 'turn:turn.emberproof.test', username, credential },
  ]);
  expect(Math.round((parseInt(username) - Date.now() / 1000) / 60)).toBe(60);
});

it('issues no credentials outside a call', async () => {
  expect(await ownerClient.socket.emitWithAck('call:ice-servers', {})).toMatchObject({ code: 'forbidden' });
});
