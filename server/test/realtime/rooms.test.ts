import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { createMember, createPropertyOwner, createRecord } from '../support/record-factories.ts';
import { connectSocket, startListening } from '../support/socket-client.ts';
import { createSyncClient } from '../support/sync-client.ts';
import { createTestContext } from '../support/test-context.ts';
import { createUser } from '../support/test-user.ts';

const context = await createTestContext();
const url = await startListening(context.app);
const supportUser = await createUser(context, { email: 'support@emberproof.test' });
afterAll(() => context.close());

async function connectToProperty({ user, scopeId }) {
  const client = await connectSocket(url, user);
  await client.joinProperty(scopeId);
  return client;
}

function createSupportTicket(user) {
  return createRecord(createSyncClient(context, user, user.id), 'ticket', { kind: 'support' });
}

describe('handshake', () => {
  it.each([undefined, 'unknown', 42])('refuses token %j as unauthenticated', async (sessionToken) => {
    await expect(connectSocket(url, { sessionToken })).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });
});

describe('property:join', () => {
  it('acknowledges a member with the room name', async () => {
    const owner = await createPropertyOwner(context);
    const client = await connectSocket(url, owner.user);

    expect(await client.joinProperty(owner.scopeId)).toEqual({ room: `property:${owner.scopeId}` });
  });

  it('refuses an invited user who has not accepted', async () => {
    const owner = await createPropertyOwner(context);
    const invitedUser = await createUser(context);
    await createRecord(owner, 'membership', { email: invitedUser.email });
    const client = await connectSocket(url, invitedUser);

    expect(await client.joinProperty(owner.scopeId)).toMatchObject({ code: 'not_a_member' });
  });

  it.each([null, 'text', { propertyId: 'text' }])(
    'returns invalid_request for payload %j',
    async (payload) => {
      const { socket } = await connectSocket(url, await createUser(context));

      expect(await socket.emitWithAck('property:join', payload)).toMatchObject({ code: 'invalid_request' });
    },
  );

  it('returns rate_limited after 2,000 requests within a minute', async () => {
    const client = await connectSocket(url, await createUser(context));
    for (let index = 0; index < 2000; index += 1) {
      client.socket.emit('property:join');
    }

    expect(await client.joinProperty(randomUUID())).toMatchObject({ code: 'rate_limited' });
  });
});

describe('data:changed', () => {
  it("reaches the property's room after a push", async () => {
    const owner = await createPropertyOwner(context);
    const client = await connectToProperty(owner);

    await createRecord(owner, 'measure');

    await expect
      .poll(() => client.listEvents('data:changed'))
      .toContainEqual({ scopeId: owner.scopeId, lastChangeSeq: 3 });
  });

  it('reaches a user who is invited', async () => {
    const invitedUser = await createUser(context);
    const client = await connectSocket(url, invitedUser);

    await createRecord(await createPropertyOwner(context), 'membership', { email: invitedUser.email });

    await expect
      .poll(() => client.listEvents('data:changed'))
      .toEqual([{ scopeId: null, lastChangeSeq: null }]);
  });

  it("reaches a support scope's user without a join", async () => {
    const user = await createUser(context);
    const client = await connectSocket(url, user);

    await createSupportTicket(user);

    await expect
      .poll(() => client.listEvents('data:changed'))
      .toEqual([{ scopeId: user.id, lastChangeSeq: 1 }]);
  });

  it('reaches a support account for a support scope, but not for a property that refused its join', async () => {
    const owner = await createPropertyOwner(context);
    const client = await connectToProperty({ user: supportUser, scopeId: owner.scopeId });

    await createRecord(owner, 'measure');
    await createSupportTicket(owner.user);

    await expect
      .poll(() => client.listEvents('data:changed'))
      .toEqual([{ scopeId: owner.user.id, lastChangeSeq: 1 }]);
  });
});

describe('presence:update', () => {
  async function connectTwoMembers() {
    const owner = await createPropertyOwner(context);
    const ownerClient = await connectToProperty(owner);
    const viewerClient = await connectToProperty(await createMember(context, owner, { role: 'viewer' }));
    await expect.poll(ownerClient.getOnlineCount).toBe(2);
    return { owner, ownerClient, viewerClient };
  }

  it('counts a member with two devices once', async () => {
    const { owner } = await connectTwoMembers();

    const secondOwnerClient = await connectToProperty(owner);

    await expect.poll(secondOwnerClient.getOnlineCount).toBe(2);
  });

  it('decreases when a member disconnects', async () => {
    const { ownerClient, viewerClient } = await connectTwoMembers();

    viewerClient.socket.close();

    await expect.poll(ownerClient.getOnlineCount).toBe(1);
  });

  it('decreases when a member sends property:leave', async () => {
    const { owner, ownerClient, viewerClient } = await connectTwoMembers();

    viewerClient.socket.emit('property:leave', { propertyId: owner.scopeId });

    await expect.poll(ownerClient.getOnlineCount).toBe(1);
  });
});
