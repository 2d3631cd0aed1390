import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { createAuthClient } from '../support/auth-client.ts';
import {
  createMember,
  createPropertyOwner,
  createRecord,
  pullMembership,
} from '../support/record-factories.ts';
import { createSyncClient } from '../support/sync-client.ts';
import { createTestContext } from '../support/test-context.ts';
import { createUser } from '../support/test-user.ts';

const context = await createTestContext();
const auth = createAuthClient(context);
afterAll(() => context.close());

function updateProfile({ headers }, payload) {
  return context.app.inject({ method: 'PATCH', url: '/users/me', headers, payload });
}

async function listTablesContaining(text) {
  const { rows } = await context.database.execute(sql`
    select tablename, query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text as content
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return rows.filter((row) => row.content.includes(text)).map((row) => row.tablename);
}

describe('PATCH /users/me', () => {
  it.each([
    [{ displayName: '  Anna Keller ' }, { displayName: 'Anna Keller', locale: 'en' }],
    [{ locale: 'fr' }, { displayName: 'Test User', locale: 'fr' }],
    [{}, { displayName: 'Test User', locale: 'en' }],
  ])('stores %j as %j', async (changes, expectedProfile) => {
    const user = await createUser(context);

    const response = await updateProfile(user, changes);

    expect(response.json()).toMatchObject(expectedProfile);
    expect((await auth.getProfile(user)).json()).toMatchObject(expectedProfile);
  });

  it.each([{ displayName: ' ' }, { displayName: null }, { locale: 'es' }])(
    'returns 400 for %j',
    async (changes) => {
      const response = await updateProfile(await createUser(context), changes);

      expect(response.statusCode).toBe(400);
    },
  );

  it('ignores email', async () => {
    const user = await createUser(context);

    await updateProfile(user, { email: 'other@emberproof.test', locale: 'de' });

    expect((await auth.getProfile(user)).json().email).toBe(user.email);
  });

  it("copies displayName to the user's memberships", async () => {
    const owner = await createPropertyOwner(context);

    await updateProfile(owner.user, { displayName: 'Anna Keller' });

    expect((await pullMembership(owner)).displayName).toBe('Anna Keller');
  });
});

describe('DELETE /users/me', () => {
  it("returns last_owner for a property's only owner, and keeps the account", async () => {
    const owner = await createPropertyOwner(context);

    const response = await auth.deleteAccount(owner.user);

    expect(response.json().code).toBe('last_owner');
    expect((await auth.getProfile(owner.user)).statusCode).toBe(200);
  });

  it('returns 204 for one of two owners', async () => {
    const owner = await createPropertyOwner(context);
    await createMember(context, owner, { role: 'owner' });

    const response = await auth.deleteAccount(owner.user);

    expect(response.statusCode).toBe(204);
  });

  it("ends the user's other sessions", async () => {
    const user = await createUser(context);
    const secondSession = await auth.signIn(user.email);

    await auth.deleteAccount(user);

    expect((await auth.refreshSession(secondSession)).statusCode).toBe(401);
  });

  it("keeps the user's records with their author's name", async () => {
    const owner = await createPropertyOwner(context);
    const member = await createMember(context, owner, { role: 'trade', trade: 'fire' });
    const measure = await createRecord(member, 'measure');

    await auth.deleteAccount(member.user);

    expect(await owner.pullRecords('measure')).toEqual([measure]);
    expect(await pullMembership(owner, member.user)).toMatchObject({ displayName: 'Test User', email: null });
  });

  it('leaves the e-mail address in no table', async () => {
    const { user } = await createMember(context, await createPropertyOwner(context), { role: 'viewer' });
    await createRecord(await createPropertyOwner(context), 'membership', { email: user.email });
    await auth.requestCode(user.email);
    expect(await listTablesContaining(user.email)).toContain('users');

    await auth.deleteAccount(user);

    expect(await listTablesContaining(user.email)).toEqual([]);
  });

  it("deletes the user's support chat", async () => {
    const user = await createUser(context);
    const client = createSyncClient(context, user, user.id);
    const ticket = await createRecord(client, 'ticket', { kind: 'support' });
    await createRecord(client, 'message', { ticketId: ticket.id, body: 'Private question' });

    await auth.deleteAccount(user);

    expect(await listTablesContaining('Private question')).toEqual([]);
  });

  it('gives the address a new account on its next sign-in', async () => {
    const user = await createUser(context);
    await auth.deleteAccount(user);

    const session = await auth.signIn(user.email);

    expect(session.user.id).not.toBe(user.id);
  });
});
