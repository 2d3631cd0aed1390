import { expect, test } from './support/fixtures';
import { clickButton, clickItem } from './support/page-actions';
import { addVirtualAuthenticator } from './support/virtual-authenticator';

async function registerPasskey(device) {
  await addVirtualAuthenticator(device);
  await clickButton(device.page, 'Settings');
  await clickItem(device.page, 'Passkeys');
  await clickButton(device.page, 'Add a passkey');
  await expect(device.page.getByRole('button', { name: 'Remove passkey' })).toBeVisible();
}

async function signOutFromPasskeyList(page) {
  await clickButton(page, 'Back');
  await clickButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

test('a registered passkey signs in', async ({ openDevice, owner, property }) => {
  const device = await openDevice(owner);
  await registerPasskey(device);
  await signOutFromPasskeyList(device.page);

  await clickButton(device.page, 'Use a passkey');

  await expect(device.page.getByText(property.name)).toBeVisible();
});

test('a removed passkey is refused', async ({ openDevice, owner }) => {
  const device = await openDevice(owner);
  const { page } = device;
  await registerPasskey(device);
  await clickButton(page, 'Remove passkey');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove passkey' }).click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await signOutFromPasskeyList(page);

  await clickButton(page, 'Use a passkey');

  await expect(page.getByRole('alertdialog')).toContainText('This passkey was not accepted');
});
