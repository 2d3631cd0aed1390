import { createRecord, pullRecords } from '@/dev/api/records';

import { expect, test } from './support/fixtures';
import { clickButton, clickItem, openProperty } from './support/page-actions';
import { createDoor } from './support/records';

async function createDoorReminder(owner, property) {
  const door = await createDoor(owner, property, { label: 'T-U1.04' });
  await createRecord(owner, property.id, 'reminder', {
    title: 'Fire door check',
    targetType: 'door',
    targetId: door.id,
    intervalUnit: 'month',
    intervalCount: 6,
    nextDue: '2027-03-01',
    checklist: ['Latches', 'Seals intact'],
  });
}

test('acceptance check 3: passing on 10 March a check that was due on 1 March makes it due on 1 September', async ({
  openDevice,
  owner,
  property,
}) => {
  await createDoorReminder(owner, property);
  const { page } = await openDevice(owner);
  await page.clock.setSystemTime(new Date('2027-03-10T10:00'));
  await openProperty(page, 'Reminders');
  await expect(page.getByText('9 days overdue')).toBeVisible();

  await clickItem(page, 'Mark done: Fire door check');
  await clickButton(page, 'All in order');
  await clickButton(page, 'Mark done');

  await expect(page.getByText('Due on 1 Sep 2027')).toBeVisible();
  await expect
    .poll(() => pullRecords(owner, property.id, 'reminder'))
    .toMatchObject([{ nextDue: '2027-09-01' }]);
});

test('acceptance check 4: a check that fails offline opens a high-priority ticket linked to the door', async ({
  openDevice,
  owner,
  property,
  createMember,
}) => {
  await createDoorReminder(owner, property);
  const { page, goOffline, goOnline } = await openDevice(await createMember({ role: 'trade' }));
  await openProperty(page, 'Reminders');
  await goOffline();

  await clickItem(page, 'Mark done: Fire door check');
  await clickButton(page, 'Latches: Defect');
  await clickButton(page, 'Rest in order');
  await clickButton(page, 'Mark done');
  await page.getByRole('tab', { name: 'Tickets' }).click();

  await expect(page.getByRole('button', { name: /Fire door check.*T-U1.04.*High/ })).toBeVisible();
  await goOnline();
  await expect
    .poll(() => pullRecords(owner, property.id, 'ticket'))
    .toMatchObject([{ priority: 'high', linkedType: 'door' }]);
});
