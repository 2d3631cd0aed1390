import { expect, test } from './support/fixtures';
import { clickButton, clickItem, fillField, openProperty } from './support/page-actions';

test('acceptance check 1: a new account sees the empty state and owns the property it creates', async ({
  openDevice,
}) => {
  const { page, signUp } = await openDevice();
  await signUp({ email: `${test.info().testId}@emberproof.test`, displayName: 'Nina Keller' });
  await expect(page.getByText('No properties yet')).toBeVisible();

  await clickButton(page, 'New property');
  await fillField(page, 'Name', 'Block A');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Block A' })).toContainText('Owner');
  await expect(page.getByRole('button', { name: 'Block A' })).not.toContainText('Pending');
});

test('acceptance check 11: the only owner cannot leave', async ({ openDevice, owner, property }) => {
  const { page } = await openDevice(owner);
  await openProperty(page, 'Measures', property.name);

  await clickButton(page, 'More');
  await clickItem(page, 'Leave property');

  await expect(page.getByRole('alertdialog')).toContainText('Make another member an owner first');
});

test('an invited member sees the property after accepting', async ({ openDevice, owner, property }) => {
  const email = `${test.info().testId}@emberproof.test`;
  const { page } = await openDevice(owner);
  await openProperty(page, 'Measures', property.name);
  await clickButton(page, 'More');
  await clickItem(page, 'Members');
  await clickButton(page, 'Invite member');
  await fillField(page, 'E-mail address', email);
  await clickButton(page, 'Send invitation');

  const invitee = await openDevice();
  await invitee.signUp({ email, displayName: 'Elena Lüthi' });
  await clickButton(invitee.page, 'Accept');

  await expect(invitee.page.getByRole('button', { name: property.name })).toContainText('Trade');
});

test('a cached session opens its data while the server is unreachable', async ({
  openDevice,
  owner,
  property,
}) => {
  const { page, goOffline } = await openDevice(owner);
  await expect(page.getByText(property.name)).toBeVisible();

  await goOffline();
  await page.reload();

  await expect(page.getByText(property.name)).toBeVisible();
});
