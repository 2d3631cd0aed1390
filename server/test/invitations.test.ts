import { expect } from 'vitest';

import { it as propertyTest } from './support/property-test.ts';
import {
  answerInvitation,
  createRecord,
  deleteProperty,
  pullMembership,
} from './support/record-factories.ts';

const it = propertyTest.extend('invitation', ({ owner, nonMember }) =>
  createRecord(owner, 'membership', { email: nonMember.user.email, role: 'trade', trade: 'doors' }),
);

it('lists an invitation for its address', async ({ nonMember, invitation }) => {
  expect((await nonMember.listScopes()).invitations).toEqual([
    {
      membershipId: invitation.id,
      propertyName: 'Block A',
      inviterName: 'Test User',
      role: 'trade',
      trade: 'doors',
      invitedAt: invitation.invitedAt,
    },
  ]);
});

it('replaces an accepted invitation with the scope', async ({ context, nonMember, invitation }) => {
  await answerInvitation(context, nonMember.user, invitation, 'accept');

  expect(await nonMember.listScopes()).toMatchObject({
    scopes: [{ id: invitation.propertyId }, { kind: 'support' }],
    invitations: [],
  });
});

it('lists neither a declined invitation nor its scope', async ({ context, nonMember, invitation }) => {
  await answerInvitation(context, nonMember.user, invitation, 'decline');

  expect(await nonMember.listScopes()).toMatchObject({ scopes: [{ kind: 'support' }], invitations: [] });
});

it.for([
  [204, 'accept', 'accept'],
  [204, 'decline', 'decline'],
  [404, 'accept', 'decline'],
  [404, 'decline', 'accept'],
])(
  'returns %i for %s after %s',
  async ([status, answer, firstAnswer], { context, nonMember, invitation }) => {
    await answerInvitation(context, nonMember.user, invitation, firstAnswer);

    expect((await answerInvitation(context, nonMember.user, invitation, answer)).statusCode).toBe(status);
  },
);

it.for(['accept', 'decline'])(
  'returns 404 for %s by another user',
  async (answer, { context, viewer, invitation }) => {
    expect((await answerInvitation(context, viewer.user, invitation, answer)).statusCode).toBe(404);
  },
);

it('returns 404 for a revoked invitation', async ({ context, owner, nonMember, invitation }) => {
  await owner.deleteRecord('membership', invitation);

  expect((await answerInvitation(context, nonMember.user, invitation, 'accept')).statusCode).toBe(404);
});

it('returns 404 for an invitation to a deleted property', async ({
  context,
  owner,
  nonMember,
  invitation,
}) => {
  await deleteProperty(owner);

  expect((await answerInvitation(context, nonMember.user, invitation, 'accept')).statusCode).toBe(404);
});

it('gives a removed member access again only after they accept a new invitation', async ({
  context,
  owner,
  viewer,
}) => {
  await owner.deleteRecord('membership', await pullMembership(viewer));
  const invitation = await createRecord(owner, 'membership', { email: viewer.user.email });
  expect((await viewer.pullPage()).statusCode).toBe(403);

  await answerInvitation(context, viewer.user, invitation, 'accept');

  expect((await viewer.pullPage()).statusCode).toBe(200);
});
