import { expect } from 'vitest';

import { it as propertyTest } from '../support/property-test.ts';
import { createRecord } from '../support/record-factories.ts';
import { createSyncClient } from '../support/sync-client.ts';
import { createUser } from '../support/test-user.ts';

const it = propertyTest
  .extend('supportUser', { scope: 'file' }, ({ context }) =>
    createUser(context, { email: context.config.SUPPORT_EMAILS[0], displayName: 'Sam Support' }),
  )
  .extend('customer', ({ context, owner }) => createSyncClient(context, owner.user, owner.user.id))
  .extend('expert', ({ context, supportUser, customer }) =>
    createSyncClient(context, supportUser, customer.scopeId),
  );

it("lists the user's own support scope", async ({ customer }) => {
  expect((await customer.listScopes()).scopes).toContainEqual({
    id: customer.user.id,
    kind: 'support',
    lastChangeSeq: 0,
  });
});

it('does not list a support scope without tickets for a support account', async ({ expert }) => {
  expect(await expert.listScopeIds()).not.toContain(expert.scopeId);
});

it('lists a support scope with a ticket for a support account', async ({ customer, expert }) => {
  await createRecord(customer, 'ticket');

  expect(await expert.listScopeIds()).toContain(customer.scopeId);
});

it("delivers a support account's reply with authorName", async ({ customer, expert }) => {
  const ticket = await createRecord(customer, 'ticket');

  await createRecord(expert, 'message', { ticketId: ticket.id });

  expect(await customer.pullRecords('message')).toMatchObject([{ authorName: 'Sam Support' }]);
});

it("forbids a support account to delete the user's message", async ({ customer, expert }) => {
  expect((await expert.pushDelete('message', await createRecord(customer, 'message'))).code).toBe(
    'forbidden',
  );
});

it("returns not_a_member when a support account pulls the user's property", async ({
  context,
  owner,
  customer,
  supportUser,
}) => {
  await createRecord(customer, 'ticket');

  const response = await createSyncClient(context, supportUser, owner.scopeId).pullPage();

  expect(response.json().code).toBe('not_a_member');
});

it('returns not_a_member when another user pulls a support scope', async ({ context, customer, manager }) => {
  const response = await createSyncClient(context, manager.user, customer.scopeId).pullPage();

  expect(response.json().code).toBe('not_a_member');
});

it.for([
  ['property', { name: 'Block A' }],
  ['membership', { email: 'anna@emberproof.test', role: 'viewer' }],
  ['measure', { title: 'Seal' }],
])('forbids a %s in a support scope', async ([entity, payload], { customer }) => {
  expect((await customer.pushCreate(entity, payload, customer.scopeId)).code).toBe('forbidden');
});
