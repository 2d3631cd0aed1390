import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { it } from '../support/property-test.ts';
import { createMember, createRecord, pullMembership } from '../support/record-factories.ts';
import { buildCreateEntry, createSyncClient } from '../support/sync-client.ts';

function runConcurrently(count, runTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}

function listSortedStatuses(results) {
  return results.map((result) => result.status).sort();
}

it('accepts one of three concurrent updates of one version', async ({ owner }) => {
  const measure = await createRecord(owner, 'measure');

  const results = await runConcurrently(3, (index) =>
    owner.pushUpdate('measure', measure, { room: `${index}` }),
  );

  expect(listSortedStatuses(results)).toEqual([200, 409, 409]);
});

it('creates one owner when a property entry is pushed concurrently', async ({ context, owner }) => {
  const client = createSyncClient(context, owner.user, randomUUID());
  const entry = buildCreateEntry('property', { name: 'Block B' }, client.scopeId);

  const results = await runConcurrently(3, () => client.pushEntry(entry));

  expect(listSortedStatuses(results)).toEqual([200, 200, 200]);
  expect(await client.pullRecords('membership')).toHaveLength(1);
});

it('accepts one of three concurrent zones with one color', async ({ owner }) => {
  const results = await runConcurrently(3, () =>
    owner.pushCreate('zone', { name: 'Lobby', colorHex: '#5B9DFF' }),
  );

  expect(listSortedStatuses(results)).toEqual([200, 422, 422]);
});

it('keeps one owner when both leave concurrently', async ({ context, owner }) => {
  const owners = [owner, await createMember(context, owner, { role: 'owner' })];
  const memberships = await Promise.all(owners.map((client) => pullMembership(client)));

  const results = await runConcurrently(2, (index) =>
    owners[index].pushDelete('membership', memberships[index]),
  );

  expect(listSortedStatuses(results)).toEqual([200, 422]);
});

it('delivers every measure in order to a client that pulls during concurrent pushes', async ({ owner }) => {
  const measureNumbers = [];
  let { cursor } = (await owner.pullPage()).json();
  async function pullNextPage() {
    const page = (await owner.pullPage({ since: cursor })).json();
    measureNumbers.push(...page.changes.measure.map((measure) => measure.measureNumber));
    cursor = page.cursor;
  }
  let isPushing = true;
  const pushes = runConcurrently(8, async () => {
    for (let index = 0; index < 10; index += 1) {
      await createRecord(owner, 'measure');
    }
  }).finally(() => {
    isPushing = false;
  });

  while (isPushing) {
    await pullNextPage();
  }
  await pushes;
  await pullNextPage();

  expect(measureNumbers).toEqual(Array.from({ length: 80 }, (_, index) => index + 1));
});
