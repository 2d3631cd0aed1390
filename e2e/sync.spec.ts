import { createRecord, deleteRecord, pullRecords, updateRecord } from '@/dev/api/records';

import { expect, test } from './support/fixtures';
import { chooseFiles, clickButton, clickItem, fillField, openProperty } from './support/page-actions';
import { getSyncStatusButton } from './support/sync-status';

const PHOTO_PATH = 'dev/seed/illustrations/cable-seal.jpg';

async function renameMeasureOffline({ page, goOffline }, title) {
  await openProperty(page);
  await clickItem(page, 'Cable seal');
  await goOffline();
  await clickButton(page, 'Edit measure');
  await fillField(page, 'Title', title);
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await clickButton(page, 'Back');
}

async function createMeasureOffline({ page, goOffline }) {
  await openProperty(page);
  await goOffline();
  await clickButton(page, 'New measure');
  await chooseFiles(page, 'Gallery', [PHOTO_PATH]);
  await expect(page.getByRole('button', { name: 'Open photo 1' })).toBeVisible();
  await fillField(page, 'Title', 'Seal 1/2');
  await clickButton(page, 'Save');
  await expect(getSyncStatusButton(page)).toContainText('waiting');
}

async function findMembership(owner, property, member) {
  const memberships = await pullRecords(owner, property.id, 'membership');
  return memberships.find((membership) => membership.userId === member.id);
}

test('acceptance check 10: a title edited offline on two devices keeps one value, with the other in the history and a notice', async ({
  openDevice,
  owner,
  property,
  createMember,
}) => {
  await createRecord(owner, property.id, 'measure', { title: 'Cable seal' });
  const firstDevice = await openDevice(owner);
  const secondDevice = await openDevice(await createMember({ role: 'manager', displayName: 'Marc Favre' }));
  await renameMeasureOffline(firstDevice, 'Seal, plant room');
  await renameMeasureOffline(secondDevice, 'Tray seal EI90');

  for (const { page, goOnline } of [firstDevice, secondDevice]) {
    await goOnline();
    await expect(getSyncStatusButton(page)).toContainText('Synced');
  }

  expect(await pullRecords(owner, property.id, 'measure')).toMatchObject([{ title: 'Tray seal EI90' }]);
  for (const { page } of [firstDevice, secondDevice]) {
    await expect(page.getByRole('alert')).toContainText(['“Tray seal EI90” was changed on two devices.']);
    await clickButton(page, 'View');
    await expect(page.getByRole('heading', { name: 'Tray seal EI90' })).toBeVisible();
    await expect(page.getByText('Changed on two devices: Title.')).toBeVisible();
    await expect(page.getByTestId('history-row').first()).toContainText(
      /Title replaced.*Seal, plant room.*Tray seal EI90.*Marc Favre/,
    );
  }
});

test('a demoted member delivers the rejected measure and its photo once the role is back', async ({
  openDevice,
  owner,
  property,
  createMember,
}) => {
  const member = await createMember({ role: 'trade', trade: 'fire' });
  const device = await openDevice(member);
  await createMeasureOffline(device);
  const membership = await updateRecord(owner, 'membership', await findMembership(owner, property, member), {
    role: 'viewer',
  });
  await device.goOnline();
  await expect(device.page.getByRole('alertdialog')).toContainText('Your role does not allow this.');
  await clickButton(device.page, 'Review');

  await updateRecord(owner, 'membership', membership, { role: 'trade' });
  await clickButton(device.page, 'Retry');

  await expect
    .poll(() => pullRecords(owner, property.id, 'photo'))
    .toMatchObject([{ storageKey: expect.any(String) }]);
  expect(await pullRecords(owner, property.id, 'measure')).toMatchObject([{ title: 'Seal 1/2' }]);
});

test('a removed member reaches "Not saved" from the property list and shares the photo', async ({
  openDevice,
  owner,
  property,
  createMember,
}) => {
  const member = await createMember({ role: 'trade', trade: 'fire' });
  const device = await openDevice(member);
  const { page } = device;
  await createMeasureOffline(device);
  await deleteRecord(owner, 'membership', await findMembership(owner, property, member));
  await device.goOnline();
  await clickButton(page, 'Later');
  await clickButton(page, 'Go back');
  await expect(page.getByText('No properties yet')).toBeVisible();

  await clickButton(page, 'Review');
  await clickButton(page, 'Share');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('dialog').getByText('Photo 1').click(),
  ]);

  expect(download.suggestedFilename()).toBe('Photo 1 - Seal 1 2.jpg');
});

test('an owner restores a deleted property with its records', async ({ openDevice, owner, property }) => {
  await createRecord(owner, property.id, 'measure', { title: 'Cable seal' });
  await deleteRecord(owner, 'property', property);
  const { page } = await openDevice(owner);

  await clickItem(page, 'Recently deleted');
  await clickButton(page, 'Restore Block A');
  await clickButton(page, 'Go back');
  await openProperty(page);

  await expect(page.getByText('Cable seal')).toBeVisible();
  await expect.poll(() => pullRecords(owner, property.id, 'property')).toMatchObject([{ deletedAt: null }]);
});
