import { expect, test } from '@playwright/test';

import { pullRecords } from '@/dev/api/records';
import { startTemporaryBackend } from '@/dev/backend/temporary-backend';
import { seedDemoData } from '@/dev/seed/demo-data';
import { BLOCK_A_ID } from '@/dev/seed/demo-ids';
import { getRelativeDate } from '@/dev/seed/relative-dates';
import { ENTITIES, FILE_ENTITIES } from '@/server/src/rules/enums';

let backend;
let users;

test.beforeAll(async () => {
  backend = await startTemporaryBackend();
  users = await seedDemoData(backend);
});

test.afterAll(() => backend.close());

function pullBlockA(entity) {
  return pullRecords(users.owner, BLOCK_A_ID, entity);
}

for (const entity of ENTITIES) {
  test(`creates ${entity} records`, async () => {
    expect(await pullBlockA(entity)).not.toHaveLength(0);
  });
}

for (const entity of FILE_ENTITIES) {
  test(`uploads the file of every ${entity}`, async () => {
    const records = await pullBlockA(entity);

    expect(records.filter((record) => record.storageKey === null)).toEqual([]);
  });
}

for (const role of ['owner', 'manager', 'trade', 'viewer']) {
  test(`gives the ${role} login that role`, async () => {
    expect(await pullBlockA('membership')).toContainEqual(
      expect.objectContaining({ userId: users[role].id, role }),
    );
  });
}

test('leaves two reminders overdue', async () => {
  const reminders = await pullBlockA('reminder');

  expect(reminders.filter((reminder) => reminder.nextDue < getRelativeDate(0))).toHaveLength(2);
});

test('records one title conflict', async () => {
  const revisions = await pullBlockA('revision');

  expect(revisions.flatMap((revision) => revision.conflictFields)).toEqual(['title']);
});

test('adds nothing on a second run', async () => {
  await seedDemoData(backend);

  expect(await pullBlockA('reminder')).toHaveLength(48);
});
