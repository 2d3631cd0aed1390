import { createRecord, pullRecords } from '@/dev/api/records';
import { signInUser } from '@/dev/api/users';
import { TEST_LOGINS } from '@/dev/test-logins';

import { expect, test } from './support/fixtures';
import { chooseFiles, clickButton, clickItem, fillField, openProperty } from './support/page-actions';

async function openTicket(openDevice, user) {
  const device = await openDevice(user);
  await openProperty(device.page, 'Tickets');
  await clickItem(device.page, 'Door does not latch');
  return device;
}

async function sendMessage(page, text) {
  await fillField(page, 'Message', text);
  await clickButton(page, 'Send');
}

test.beforeEach(({ owner, property }) =>
  createRecord(owner, property.id, 'ticket', { title: 'Door does not latch' }),
);

test('acceptance check 6: a viewer cannot edit or delete a measure, but can chat', async ({
  openDevice,
  owner,
  property,
  createMember,
}) => {
  await createRecord(owner, property.id, 'measure', { title: 'Cable seal' });
  const { page } = await openDevice(await createMember({ role: 'viewer' }));
  await openProperty(page);

  await clickItem(page, 'Cable seal');
  await expect(page.getByRole('heading', { name: 'Cable seal' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');

  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await clickItem(page, 'Door does not latch');
  await sendMessage(page, 'When is the repair?');
  await expect
    .poll(() => pullRecords(owner, property.id, 'message'))
    .toMatchObject([{ body: 'When is the repair?' }]);
});

test('acceptance check 7: a second member sees a message within 2 s', async ({
  openDevice,
  owner,
  createMember,
}) => {
  const { page } = await openTicket(openDevice, owner);
  const { page: memberPage } = await openTicket(openDevice, await createMember({ role: 'trade' }));

  await sendMessage(page, 'On my way');

  await expect(memberPage.getByText('On my way', { exact: true })).toBeVisible({ timeout: 2000 });
});

test('a photo that is sent offline reaches the other member after reconnecting', async ({
  openDevice,
  owner,
  createMember,
}) => {
  const { page, goOffline, goOnline } = await openTicket(openDevice, await createMember({ role: 'viewer' }));
  const { page: ownerPage } = await openTicket(openDevice, owner);
  await goOffline();

  await clickButton(page, 'Send a photo');
  await chooseFiles(page, 'Gallery', 'dev/seed/illustrations/fire-door.jpg');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await goOnline();

  await expect(ownerPage.getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
});

test('a support expert answers a user who has no property', async ({ openDevice, backend }) => {
  const { page } = await openDevice(await signInUser(backend));
  const { page: expertPage } = await openDevice(await signInUser(backend, TEST_LOGINS.support));
  await clickButton(page, 'Help');
  await clickButton(page, 'Ask a question');
  await fillField(page, 'Subject', 'Joining a property');
  await clickButton(page, 'Send question');

  await clickButton(expertPage, 'Help');
  await clickItem(expertPage, 'Joining a property');
  await sendMessage(expertPage, 'Ask its manager for an invitation.');

  await expect(page.getByText('Ask its manager for an invitation.', { exact: true })).toBeVisible();
});
