import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { PULL_PAGE_SIZE } from '../../src/modules/sync/pull.ts';
import { pullResponseSchema } from '../../src/modules/sync/schemas/protocol.ts';
import { WRITABLE_ENTITIES } from '../../src/rules/enums.ts';
import { it } from '../support/property-test.ts';
import { createMember, createRecord, fillPullPage, pullMembership } from '../support/record-factories.ts';
import { createSyncClient } from '../support/sync-client.ts';

const CHILD_ENTITIES = WRITABLE_ENTITIES.filter((entity) => entity !== 'property');

it.for(CHILD_ENTITIES)('returns the same %s as the push result', async (entity, { owner }) => {
  const record = await createRecord(owner, entity);

  expect(await owner.pullRecord(entity, record.id)).toEqual(record);
});

it('returns a response that matches the PullResponse schema', async ({ owner }) => {
  for (const entity of CHILD_ENTITIES) {
    await createRecord(owner, entity);
  }
  await owner.deleteRecord('measure', await createRecord(owner, 'measure'));

  const page = (await owner.pullPage()).json();

  expect(pullResponseSchema.parse(page)).toEqual(page);
});

it('returns quotes, backslashes, line breaks and emoji unchanged', async ({ owner }) => {
  const description = 'Ø 110 "EI 90" \\ \'; --\n\t🔥 </b>';
  await createRecord(owner, 'measure', { description });

  expect(await owner.pullRecords('measure')).toMatchObject([{ description }]);
});

it('returns only the records that changed after the cursor', async ({ owner }) => {
  await createRecord(owner, 'measure', { title: 'First' });
  const { cursor } = (await owner.pullPage()).json();
  await createRecord(owner, 'measure', { title: 'Second' });

  const { changes } = (await owner.pullPage({ since: cursor })).json();

  expect(Object.values(changes).flat()).toMatchObject([{ title: 'Second' }]);
});

it('returns every record once across pages', async ({ owner }) => {
  await fillPullPage(owner);

  const measures = await owner.pullRecords('measure');

  expect(measures.map((measure) => measure.measureNumber)).toEqual(
    Array.from({ length: PULL_PAGE_SIZE }, (_, index) => index + 1),
  );
});

it('returns a record again when it changes between two pages', async ({ owner }) => {
  await fillPullPage(owner);
  const firstPage = (await owner.pullPage()).json();
  const updatedMeasure = await owner.updateRecord('measure', firstPage.changes.measure[0], { room: '1.04' });

  const secondPage = (await owner.pullPage({ since: firstPage.cursor })).json();

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(secondPage.changes.measure.at(-1)).toEqual(updatedMeasure);
});

it('returns earlier records to a new member', async ({ context, owner }) => {
  const measure = await createRecord(owner, 'measure');

  const viewer = await createMember(context, owner, { role: 'viewer' });

  expect(await viewer.pullRecords('measure')).toEqual([measure]);
});

it('returns not_a_member to a non-member', async ({ nonMember }) => {
  const response = await nonMember.pullPage();

  expect([response.statusCode, response.json().code]).toEqual([403, 'not_a_member']);
});

it('returns not_a_member to an invitee who has not accepted', async ({ owner, nonMember }) => {
  await createRecord(owner, 'membership', { email: nonMember.user.email });

  expect((await nonMember.pullPage()).json().code).toBe('not_a_member');
});

it('returns not_a_member to a removed member', async ({ owner, manager }) => {
  await owner.deleteRecord('membership', await pullMembership(manager));

  expect((await manager.pullPage()).json().code).toBe('not_a_member');
});

it('returns not_a_member for an unknown scope', async ({ context, owner }) => {
  const response = await createSyncClient(context, owner.user, randomUUID()).pullPage();

  expect(response.json().code).toBe('not_a_member');
});

it.for([
  [{ since: 'yesterday' }, 400, 'invalid_request'],
  [{ since: '999.999' }, 410, 'cursor_purged'],
  [{ epoch: 'earlier' }, 410, 'epoch_changed'],
])('rejects the query %o with %i %s', async ([query, expectedStatus, expectedCode], { owner }) => {
  const response = await owner.pullPage(query);

  expect([response.statusCode, response.json().code]).toEqual([expectedStatus, expectedCode]);
});

it('accepts the epoch that /sync/scopes returns', async ({ owner }) => {
  const { epoch } = await owner.listScopes();

  expect((await owner.pullPage({ epoch })).statusCode).toBe(200);
});
