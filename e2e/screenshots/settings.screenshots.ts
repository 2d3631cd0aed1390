import { expect, test } from './fixtures';
import { clickButton, clickItem } from '../support/page-actions';
import { addVirtualAuthenticator } from '../support/virtual-authenticator';

test('settings', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  const device = await openDevice(demoUsers.viewer);
  const { page } = device;
  await addVirtualAuthenticator(device);
  await clickButton(page, t('settings.title'));
  await expect(page.getByText(t('settings.cacheLimit'))).toBeVisible();
  await saveScreenshot(page, 'settings');

  await clickItem(page, t('settings.passkeys.title'));
  await expect(page.getByText(t('settings.passkeys.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'settings-passkeys-empty');
  await clickButton(page, t('settings.passkeys.add'));
  await expect(page.getByRole('button', { name: t('settings.passkeys.remove') })).toBeVisible();
  await saveScreenshot(page, 'settings-passkeys');
  await clickButton(page, t('common.back'));

  await clickButton(page, t('settings.deleteAccount'));
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot(page, 'settings-delete-account');
});
