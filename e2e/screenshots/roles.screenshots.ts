import { test } from './fixtures';
import { clickButton, clickItem, openProperty } from '../support/page-actions';

for (const role of ['trade', 'viewer']) {
  test(`tabs and records as a ${role} member`, async ({ openDevice, demoUsers, t, saveScreenshot }) => {
    const { page } = await openDevice(demoUsers[role]);
    await page.getByText('Block A', { exact: true }).waitFor();
    await saveScreenshot(page, `${role}-properties`);
    await openProperty(page);
    await clickItem(page, 'Cable tray seal EI90');
    await saveScreenshot(page, `${role}-measure`);
    await clickButton(page, t('common.back'));

    for (const tab of ['measures', 'documents', 'zones', 'reminders', 'tickets']) {
      await page.getByRole('tab', { name: t(`terms.tab.${tab}`) }).click();
      await saveScreenshot(page, `${role}-${tab}`);
    }
    await clickItem(page, 'Door does not latch');
    await saveScreenshot(page, `${role}-ticket`);
    await clickButton(page, 'T-U1.04');
    await saveScreenshot(page, `${role}-door`);
  });
}

test('empty tabs', async ({ openDevice, createMember, t, saveScreenshot }) => {
  const { page } = await openDevice(await createMember({ role: 'manager' }));
  await openProperty(page);

  for (const tab of ['reminders', 'tickets']) {
    await page.getByRole('tab', { name: t(`terms.tab.${tab}`) }).click();
    await saveScreenshot(page, `${tab}-empty`);
  }
});
