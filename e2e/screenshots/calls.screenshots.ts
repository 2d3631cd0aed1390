import { expect, test } from './fixtures';
import { clickButton, openProperty, waitForCameraPreview } from '../support/page-actions';

test('conference', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  test.slow();
  const [owner, installer, auditor] = await Promise.all(
    [demoUsers.owner, demoUsers.doorInstaller, demoUsers.viewer].map((user) => openDevice(user)),
  );
  const { page } = owner;
  for (const device of [owner, installer, auditor]) {
    await openProperty(device.page, t('terms.tab.documents'));
  }

  await clickButton(installer.page, t('common.more'));
  await clickButton(installer.page, t('calls.start'));
  await expect(page.getByRole('button', { name: t('calls.join') })).toBeVisible();
  await saveScreenshot(installer.page, 'call-waiting');
  await saveScreenshot(page, 'call-running');

  await clickButton(page, t('calls.join'));
  await clickButton(auditor.page, t('calls.join'));
  await clickButton(auditor.page, t('calls.mute'));
  await expect(page.getByTestId('participant-tile')).toHaveCount(3);
  await saveScreenshot(page, 'call-audio');
  await clickButton(installer.page, t('calls.cameraOn'));
  await waitForCameraPreview(page);
  await saveScreenshot(page, 'call-video');

  await clickButton(page, t('calls.browse'));
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await saveScreenshot(page, 'call-minimized');
  await clickButton(installer.page, t('calls.cameraOff'));
  await clickButton(page, t('calls.return'));
  await clickButton(page, t('calls.participants'));
  await saveScreenshot(page, 'call-participants');

  await clickButton(auditor.page, t('calls.leave'));
  await auditor.goOffline();
  await clickButton(auditor.page, t('common.more'));
  await clickButton(auditor.page, t('calls.start'));
  await saveScreenshot(auditor.page, 'call-offline');
});
