import { describe, expect } from 'vitest';

import { it } from '../support/property-test.ts';
import {
  createMember,
  createRecord,
  prepareCreateEntry,
  pullMembership,
} from '../support/record-factories.ts';

const UPDATE_PAYLOADS = {
  membership: { trade: 'fire' },
  measure: { title: 'Changed' },
  photo: {},
  document: { title: 'Changed' },
  component: { name: 'Changed' },
  zone: { name: 'Changed' },
  door: { label: 'Changed' },
  keyGroup: { name: 'Changed' },
  keyGroupAccess: { granted: false },
  reminder: { title: 'Changed' },
  inspection: { note: 'Changed' },
  ticket: { title: 'Changed' },
  message: { body: 'Changed' },
};
const ENTITIES = Object.keys(UPDATE_PAYLOADS);
const TRADE_ENTITIES = ['measure', 'document', 'inspection', 'message'];

/** The entities that each role may write when the record, or its parent, is the owner's. */
const ROLE_TABLE = [
  {
    role: 'manager',
    creatable: ENTITIES,
    updatable: ENTITIES.filter((entity) => entity !== 'message'),
    deletable: ENTITIES.filter((entity) => entity !== 'keyGroupAccess'),
  },
  { role: 'trade', creatable: TRADE_ENTITIES, updatable: [], deletable: [] },
  { role: 'viewer', creatable: ['message'], updatable: [], deletable: [] },
];

function listExpectedStatuses(allowedEntities) {
  return ENTITIES.map((entity) => [allowedEntities.includes(entity) ? 200 : 403, entity]);
}

describe.for(ROLE_TABLE)('role $role', ({ role, creatable, updatable, deletable }) => {
  it.for(listExpectedStatuses(creatable))(
    'returns %i for a %s create',
    async ([status, entity], { context, owner }) => {
      const member = await createMember(context, owner, { role });

      const result = await member.pushEntry(await prepareCreateEntry(owner, entity));

      expect(result.status).toBe(status);
    },
  );

  it.for(listExpectedStatuses(updatable))(
    'returns %i for a %s update',
    async ([status, entity], { context, owner }) => {
      const member = await createMember(context, owner, { role });

      const result = await member.pushUpdate(
        entity,
        await createRecord(owner, entity),
        UPDATE_PAYLOADS[entity],
      );

      expect(result.status).toBe(status);
    },
  );

  it.for(listExpectedStatuses(deletable))(
    'returns %i for a %s delete',
    async ([status, entity], { context, owner }) => {
      const member = await createMember(context, owner, { role });

      const result = await member.pushDelete(entity, await createRecord(owner, entity));

      expect(result.status).toBe(status);
    },
  );
});

describe('non-member', () => {
  it.for(ENTITIES)('gets no record from a %s update', async (entity, { owner, nonMember }) => {
    const result = await nonMember.pushUpdate(
      entity,
      await createRecord(owner, entity),
      UPDATE_PAYLOADS[entity],
    );

    expect(result).toMatchObject({ status: 403, code: 'not_a_member', record: null });
  });

  it('cannot create a property in an existing scope', async ({ nonMember }) => {
    const result = await nonMember.pushCreate('property', { name: 'Block B' }, nonMember.scopeId);

    expect(result).toMatchObject({ code: 'not_a_member', record: null });
  });
});

describe('authors and assignees', () => {
  it.for(TRADE_ENTITIES)(
    'lets a trade member update their own %s',
    async (entity, { owner, tradeMember }) => {
      const { record } = await tradeMember.pushEntry(await prepareCreateEntry(owner, entity));

      expect((await tradeMember.pushUpdate(entity, record, UPDATE_PAYLOADS[entity])).status).toBe(200);
    },
  );

  it.for(TRADE_ENTITIES)(
    'lets a trade member delete their own %s',
    async (entity, { owner, tradeMember }) => {
      const { record } = await tradeMember.pushEntry(await prepareCreateEntry(owner, entity));

      expect((await tradeMember.pushDelete(entity, record)).status).toBe(200);
    },
  );

  it("lets a trade member delete another user's photo of their measure", async ({ owner, tradeMember }) => {
    const measure = await createRecord(tradeMember, 'measure');
    const photo = await createRecord(owner, 'photo', { parentId: measure.id });

    expect((await tradeMember.pushDelete('photo', photo)).status).toBe(200);
  });

  it('lets a trade member update an assigned ticket', async ({ owner, tradeMember }) => {
    const ticket = await createRecord(owner, 'ticket', { assigneeId: tradeMember.user.id });

    expect((await tradeMember.pushUpdate('ticket', ticket, { state: 'resolved' })).status).toBe(200);
  });

  it('forbids a trade member to delete an assigned ticket', async ({ owner, tradeMember }) => {
    const ticket = await createRecord(owner, 'ticket', { assigneeId: tradeMember.user.id });

    expect((await tradeMember.pushDelete('ticket', ticket)).code).toBe('forbidden');
  });

  it('forbids an author who became a viewer to update their measure', async ({ owner, tradeMember }) => {
    const measure = await createRecord(tradeMember, 'measure');
    await owner.updateRecord('membership', await pullMembership(tradeMember), { role: 'viewer' });

    expect((await tradeMember.pushUpdate('measure', measure, { room: '1.04' })).code).toBe('forbidden');
  });

  it("forbids a trade member to restore another author's measure", async ({ owner, tradeMember }) => {
    const measure = await owner.deleteRecord('measure', await createRecord(owner, 'measure'));

    expect((await tradeMember.pushRestore('measure', measure)).code).toBe('forbidden');
  });

  it("forbids a manager to edit another author's message through a restore", async ({ owner, manager }) => {
    const message = await createRecord(owner, 'message');

    const result = await manager.pushUpdate('message', message, { deletedAt: null, body: 'Changed' });

    expect(result.code).toBe('forbidden');
  });
});

describe('property', () => {
  it.for([
    [200, 'manager'],
    [403, 'trade'],
    [403, 'viewer'],
  ])('returns %i for an update by role %s', async ([status, role], { context, owner }) => {
    const member = await createMember(context, owner, { role });
    const [property] = await member.pullRecords('property');

    expect((await member.pushUpdate('property', property, { name: 'Block B' })).status).toBe(status);
  });

  it.for([
    [200, 'owner'],
    [403, 'manager'],
  ])('returns %i for a delete by role %s', async ([status, role], { context, owner }) => {
    const member = await createMember(context, owner, { role });
    const [property] = await member.pullRecords('property');

    expect((await member.pushDelete('property', property)).status).toBe(status);
  });
});
