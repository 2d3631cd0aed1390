import { randomUUID } from 'node:crypto';

import { v5 as generateUuidV5 } from 'uuid';

import { buildCreateEntry, createSyncClient } from './sync-client.ts';
import { createUser } from './test-user.ts';
import { PULL_PAGE_SIZE } from '../../src/modules/sync/pull.ts';
import { findUnusedColor } from '../../src/rules/colors.ts';
import { getKeyGroupAccessName, KEY_GROUP_ACCESS_NAMESPACE } from '../../src/rules/doors.ts';
import { MAX_PUSH_ENTRY_COUNT } from '../../src/rules/limits.ts';

/** Creates a property and returns its owner's sync client, whose `scopeId` is the property's id. */
export async function createPropertyOwner(context, { user, name = 'Block A' } = {}) {
  const owner = createSyncClient(context, user ?? (await createUser(context)), randomUUID());
  await owner.createRecord('property', { name }, owner.scopeId);
  return owner;
}

export function answerInvitation({ app }, user, membership, answer) {
  return app.inject({
    method: 'POST',
    url: `/invitations/${membership.id}/${answer}`,
    headers: user.headers,
  });
}

/** Invites a user to the owner's property, accepts the invitation, and returns the member's sync client. */
export async function createMember(context, owner, { user, ...payload }) {
  const member = createSyncClient(context, user ?? (await createUser(context)), owner.scopeId);
  const membership = await owner.createRecord('membership', { email: member.user.email, ...payload });
  await answerInvitation(context, member.user, membership, 'accept');
  return member;
}

/** Returns a sync client for the owner's property whose user has no membership in it. */
export async function createNonMember(context, owner) {
  return createSyncClient(context, await createUser(context), owner.scopeId);
}

export async function pullMembership(client, user = client.user) {
  return (await client.pullRecords('membership')).findLast((membership) => membership.userId === user.id);
}

async function pullUnusedZoneColor(client) {
  return findUnusedColor((await client.pullRecords('zone')).map((zone) => zone.colorHex));
}

const payloadBuilders = {
  membership: () => ({ email: `${randomUUID()}@emberproof.test`, role: 'viewer' }),
  measure: () => ({ title: 'Cable penetration seal' }),
  photo: async (client, { parentId }) => ({
    parentType: 'measure',
    parentId: parentId ?? (await createRecord(client, 'measure')).id,
    width: 2048,
    height: 1536,
  }),
  document: () => ({ type: 'certificate', title: 'VKF 12345', mimeType: 'application/pdf', sizeBytes: 1000 }),
  component: () => ({ name: 'Fire damper' }),
  zone: async (client) => ({ name: 'Offices', kind: 'access', colorHex: await pullUnusedZoneColor(client) }),
  door: async (client, { zoneId }) => ({
    label: 'T1',
    zoneId: zoneId ?? (await createRecord(client, 'zone')).id,
  }),
  keyGroup: () => ({ name: 'Caretaker', colorHex: '#5B9DFF' }),
  keyGroupAccess: async (client, { keyGroupId, doorId }) => ({
    keyGroupId: keyGroupId ?? (await createRecord(client, 'keyGroup')).id,
    doorId: doorId ?? (await createRecord(client, 'door')).id,
    granted: true,
  }),
  reminder: () => ({
    title: 'Fire door check',
    intervalUnit: 'month',
    intervalCount: 6,
    nextDue: '2027-03-01',
  }),
  inspection: () => ({ title: 'Fire door check', result: 'pass' }),
  ticket: () => ({ title: 'Door does not close' }),
  message: async (client, { ticketId }) => ({
    ticketId: ticketId ?? (await createRecord(client, 'ticket')).id,
    body: 'On my way',
  }),
};

/** Builds a valid create entry, and creates through `client` each required parent that `overrides` omits. */
export async function prepareCreateEntry(client, entity, overrides = {}) {
  const payload = { ...(await payloadBuilders[entity](client, overrides)), ...overrides };
  const recordId =
    entity === 'keyGroupAccess'
      ? generateUuidV5(getKeyGroupAccessName(payload.keyGroupId, payload.doorId), KEY_GROUP_ACCESS_NAMESPACE)
      : randomUUID();
  return buildCreateEntry(entity, payload, recordId);
}

/** Creates a valid record of any entity but `property`, and returns it. */
export async function createRecord(client, entity, overrides = {}) {
  const { payload, recordId } = await prepareCreateEntry(client, entity, overrides);
  return client.createRecord(entity, payload, recordId);
}

/** Creates PULL_PAGE_SIZE measures, so that a pull from the beginning has a second page. */
export async function fillPullPage(client) {
  for (let count = 0; count < PULL_PAGE_SIZE; count += MAX_PUSH_ENTRY_COUNT) {
    await client.pushEntries(
      Array.from({ length: MAX_PUSH_ENTRY_COUNT }, () => buildCreateEntry('measure', { title: 'Seal' })),
    );
  }
}

export async function deleteProperty(owner) {
  return owner.deleteRecord('property', await owner.pullRecord('property', owner.scopeId));
}
