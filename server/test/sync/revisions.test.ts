import { expect } from 'vitest';

import { it } from '../support/property-test.ts';
import { createRecord } from '../support/record-factories.ts';
import { buildUpdateEntry } from '../support/sync-client.ts';

async function pushConflictingTitle(client, measure) {
  await client.pushEntry({
    ...buildUpdateEntry('measure', measure, { title: 'Last write' }),
    conflictFields: ['title'],
  });
  return (await client.pullRecords('revision')).at(-1);
}

it('stores the author and only the changed fields of an update', async ({ owner, manager }) => {
  const measure = await createRecord(owner, 'measure', { title: 'Seal', room: '1.04' });

  await manager.updateRecord('measure', measure, { title: 'Collar', room: '1.04' });

  expect(await owner.pullRecords('revision')).toEqual([
    expect.objectContaining({
      entity: 'measure',
      recordId: measure.id,
      recordVersion: 2,
      authorId: manager.user.id,
      previousValues: { title: 'Seal' },
      newValues: { title: 'Collar' },
      conflictFields: [],
    }),
  ]);
});

it('writes nothing for an update that changes no field', async ({ owner }) => {
  const measure = await createRecord(owner, 'measure');

  expect(await owner.updateRecord('measure', measure, { title: measure.title })).toEqual(measure);
  expect(await owner.pullRecords('revision')).toEqual([]);
});

it('stores a revision for a delete and for a restore', async ({ owner }) => {
  const measure = await owner.deleteRecord('measure', await createRecord(owner, 'measure'));
  await owner.pushRestore('measure', measure);

  expect(await owner.pullRecords('revision')).toMatchObject([
    { newValues: { deletedAt: measure.deletedAt } },
    { newValues: { deletedAt: null } },
  ]);
});

it.for(['message', 'membership'])('stores no revision for a %s', async (entity, { owner }) => {
  await owner.deleteRecord(entity, await createRecord(owner, entity));

  expect(await owner.pullRecords('revision')).toEqual([]);
});

it('keeps the overwritten value and names the user who last wrote that field', async ({
  owner,
  manager,
  tradeMember,
}) => {
  let measure = await createRecord(tradeMember, 'measure');
  measure = await owner.updateRecord('measure', measure, { title: 'Earlier write' });
  measure = await manager.updateRecord('measure', measure, { title: 'Overwritten' });
  measure = await owner.updateRecord('measure', measure, { room: '1.04' });

  const revision = await pushConflictingTitle(tradeMember, measure);

  expect(revision).toMatchObject({
    previousValues: { title: 'Overwritten' },
    conflictFields: ['title'],
    overwrittenAuthorIds: [manager.user.id],
  });
});

it("names the record's author when no revision wrote the conflicting field", async ({
  owner,
  tradeMember,
}) => {
  const revision = await pushConflictingTitle(owner, await createRecord(tradeMember, 'measure'));

  expect(revision.overwrittenAuthorIds).toEqual([tradeMember.user.id]);
});
