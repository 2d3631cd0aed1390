import { pullRecords } from '@/dev/api/records';
import { startTemporaryBackend } from '@/dev/backend/temporary-backend';
import { seedDemoData } from '@/dev/seed/demo-data';
import { BLOCK_A_ID } from '@/dev/seed/demo-ids';
import { getRelativeDate } from '@/dev/seed/relative-dates';
import { ENTITIES, FILE_ENTITIES } from '@/server/src/rules/enums';

let backend;
let users;

beforeAll(async () => {
  backend = await startTemporaryBackend();
  users = await seedDemoData(backend);
});

afterAll(() => backend.close());

function pullBlockA(entity) {
  return pullRecords(users.owner, BLOCK_A_ID, entity);
}

it.each(ENTITIES)('creates %s records', async (entity) => {
  expect(await pullBlockA(entity)).not.toHaveLength(0);
});

it.each(FILE_ENTITIES)('uploads the file of every %s', async (entity) => {
  const records = await pullBlockA(entity);

  expect(records.filter((record) => record.storageKey === null)).toEqual([]);
});

it.each(['owner', 'manager', 'trade', 'viewer'])('gives the %s login that role', async (role) => {
  expect(await pullBlockA('membership')).toContainEqual(
    expect.objectContaining({ userId: users[role].id, role }),
  );
});

it('leaves two reminders overdue', async () => {
  const reminders = await pullBlockA('reminder');

  expect(reminders.filter((reminder) => reminder.nextDue < getRelativeDate(0))).toHaveLength(2);
});

it('records one title conflict', async () => {
  const revisions = await pullBlockA('revision');

  expect(revisions.flatMap((revision) => revision.conflictFields)).toEqual(['title']);
});

it('adds nothing on a second run', async () => {
  await seedDemoData(backend);

  expect(await pullBlockA('reminder')).toHaveLength(48);
});
