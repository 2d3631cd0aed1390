import { describe, expect } from 'vitest';

import { endUserMemberships, updateMembershipNames } from '../../src/modules/sync/user-memberships.ts';
import { it } from '../support/property-test.ts';
import {
  createMember,
  createPropertyOwner,
  createRecord,
  deleteProperty,
  pullMembership,
} from '../support/record-factories.ts';

it('makes the creator of a property its owner', async ({ owner }) => {
  expect(await owner.pullRecords('membership')).toMatchObject([
    { userId: owner.user.id, role: 'owner', displayName: 'Test User', acceptedAt: expect.any(String) },
  ]);
});

it("returns already_member for a member's address in another case", async ({ owner, viewer }) => {
  const result = await owner.pushCreate('membership', {
    email: viewer.user.email.toUpperCase(),
    role: 'trade',
  });

  expect(result.code).toBe('already_member');
});

it('keeps the name of a member who leaves', async ({ owner, viewer }) => {
  await viewer.pushDelete('membership', await pullMembership(viewer));

  expect(await pullMembership(owner, viewer.user)).toMatchObject({
    displayName: 'Test User',
    endedAt: expect.any(String),
    deletedAt: null,
  });
});

describe('ownership', () => {
  it('returns last_owner when the only owner leaves', async ({ owner }) => {
    expect((await owner.pushDelete('membership', await pullMembership(owner))).code).toBe('last_owner');
  });

  it('returns last_owner when the only owner is demoted', async ({ owner }) => {
    const result = await owner.pushUpdate('membership', await pullMembership(owner), { role: 'manager' });

    expect(result.code).toBe('last_owner');
  });

  it('does not count an owner who has not accepted', async ({ owner }) => {
    await createRecord(owner, 'membership', { role: 'owner' });

    expect((await owner.pushDelete('membership', await pullMembership(owner))).code).toBe('last_owner');
  });

  it('lets one of two owners leave', async ({ context, owner }) => {
    await createMember(context, owner, { role: 'owner' });

    expect((await owner.pushDelete('membership', await pullMembership(owner))).status).toBe(200);
  });

  it('forbids a manager to invite an owner', async ({ manager }) => {
    const result = await manager.pushCreate('membership', { email: 'anna@emberproof.test', role: 'owner' });

    expect(result.code).toBe('forbidden');
  });

  it('forbids a manager to grant the owner role', async ({ manager }) => {
    const result = await manager.pushUpdate('membership', await pullMembership(manager), { role: 'owner' });

    expect(result.code).toBe('forbidden');
  });

  it('forbids a manager to demote an owner', async ({ owner, manager }) => {
    const result = await manager.pushUpdate('membership', await pullMembership(owner), { role: 'viewer' });

    expect(result.code).toBe('forbidden');
  });

  it('forbids a manager to remove an owner', async ({ owner, manager }) => {
    expect((await manager.pushDelete('membership', await pullMembership(owner))).code).toBe('forbidden');
  });
});

describe('account changes', () => {
  it('copies a new display name to the membership', async ({ context, owner }) => {
    await updateMembershipNames(context, { ...owner.user, displayName: 'Anna Keller' });

    expect((await pullMembership(owner)).displayName).toBe('Anna Keller');
  });

  it('ends a membership and removes its e-mail address', async ({ context, owner, viewer }) => {
    await endUserMemberships(context, viewer.user);

    expect(await pullMembership(owner, viewer.user)).toMatchObject({
      email: null,
      endedAt: expect.any(String),
    });
  });

  it('ends no membership while the user is the last owner of any property', async ({ context, viewer }) => {
    await createPropertyOwner(context, { user: viewer.user });

    await expect(endUserMemberships(context, viewer.user)).rejects.toMatchObject({ code: 'last_owner' });

    expect((await pullMembership(viewer)).endedAt).toBeNull();
  });

  it('ends the membership of the last owner of a deleted property', async ({ context, owner }) => {
    await deleteProperty(owner);

    await endUserMemberships(context, owner.user);

    expect(await owner.listScopeIds()).not.toContain(owner.scopeId);
  });
});
