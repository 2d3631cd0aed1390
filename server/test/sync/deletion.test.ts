import { describe, expect } from 'vitest';

import { it } from '../support/property-test.ts';
import { createRecord, deleteProperty, prepareCreateEntry } from '../support/record-factories.ts';

it('returns record_deleted with the server copy for an update of a deleted record', async ({ owner }) => {
  const measure = await createRecord(owner, 'measure');
  const deletedMeasure = await owner.deleteRecord('measure', measure);

  const result = await owner.pushUpdate('measure', measure, { room: '1.04' });

  expect(result).toMatchObject({ status: 410, code: 'record_deleted', record: deletedMeasure });
});

it('leaves a record unchanged when it is deleted again', async ({ owner }) => {
  const deletedMeasure = await owner.deleteRecord('measure', await createRecord(owner, 'measure'));

  expect(await owner.deleteRecord('measure', deletedMeasure)).toEqual(deletedMeasure);
});

it('restores a deleted record', async ({ tradeMember }) => {
  const measure = await tradeMember.deleteRecord('measure', await createRecord(tradeMember, 'measure'));

  expect((await tradeMember.pushRestore('measure', measure)).record.deletedAt).toBeNull();
});

it.for(['message', 'membership'])('does not restore a %s', async (entity, { owner }) => {
  const record = await owner.deleteRecord(entity, await createRecord(owner, entity));

  expect((await owner.pushRestore(entity, record)).code).toBe('record_deleted');
});

it.for([
  ['photo', 'measure', 'parentId'],
  ['message', 'ticket', 'ticketId'],
  ['door', 'zone', 'zoneId'],
  ['keyGroupAccess', 'door', 'doorId'],
])(
  'returns parent_deleted for a new %s of a deleted %s',
  async ([entity, parentEntity, field], { owner }) => {
    const parent = await owner.deleteRecord(parentEntity, await createRecord(owner, parentEntity));

    const result = await owner.pushEntry(await prepareCreateEntry(owner, entity, { [field]: parent.id }));

    expect(result.code).toBe('parent_deleted');
  },
);

it('accepts a measure that links a deleted door and keeps the link', async ({ owner }) => {
  const door = await owner.deleteRecord('door', await createRecord(owner, 'door'));

  expect((await createRecord(owner, 'measure', { doorId: door.id })).doorId).toBe(door.id);
});

describe('deleted property', () => {
  it('stays listed only for its owners', async ({ owner, manager }) => {
    await deleteProperty(owner);

    expect(await owner.listScopeIds()).toContain(owner.scopeId);
    expect(await manager.listScopeIds()).not.toContain(owner.scopeId);
  });

  it('cannot be pulled by a manager', async ({ owner, manager }) => {
    await deleteProperty(owner);

    expect((await manager.pullPage()).statusCode).toBe(403);
  });

  it('rejects a new record with parent_deleted', async ({ owner, manager }) => {
    await deleteProperty(owner);

    expect((await manager.pushCreate('measure', { title: 'Seal' })).code).toBe('parent_deleted');
  });

  it('returns to its members when it is restored', async ({ owner, viewer }) => {
    const measure = await createRecord(owner, 'measure');

    await owner.pushRestore('property', await deleteProperty(owner));

    expect(await viewer.pullRecords('measure')).toEqual([measure]);
  });
});
