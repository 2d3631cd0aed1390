import { expect, test } from './fixtures';
import { chooseFiles, clickButton, clickItem, fillField, openProperty } from '../support/page-actions';

test('reminders and inspections', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  const { page, goOffline } = await openDevice(demoUsers.owner);
  await openProperty(page, t('terms.tab.reminders'));
  await expect(page.getByRole('heading', { name: t('reminders.status.overdue') })).toBeVisible();
  await saveScreenshot(page, 'reminders-list');

  await clickButton(page, t('reminders.create'));
  await clickButton(page, t('reminders.preset.fireDoor'));
  await page.getByRole('radio', { name: t('reminders.form.manyDoors') }).click();
  await saveScreenshot(page, 'reminder-new');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('common.discard'));

  await page.getByRole('button', { name: 'T-U1.04' }).first().click();
  await saveScreenshot(page, 'reminder-detail');
  await goOffline();
  await clickButton(page, t('reminders.inspection.markDone'));
  await saveScreenshot(page, 'inspection-new');
  await page
    .getByRole('button', { name: `: ${t('reminders.inspection.itemFailed')}` })
    .first()
    .click();
  await clickButton(page, t('reminders.inspection.restInOrder'));
  await fillField(page, t('terms.field.note'), 'Stops 2 cm before the latch.');
  await chooseFiles(page, t('photos.gallery'), 'dev/seed/illustrations/fire-door.jpg');
  await expect(page.getByRole('button', { name: t('photos.open', { number: 1 }) })).toBeVisible();
  await saveScreenshot(page, 'inspection-failed');
  await clickButton(page, t('reminders.inspection.markDone'));

  await clickItem(page, t('common.pending'));
  await saveScreenshot(page, 'inspection-detail');
  await clickButton(page, t('reminders.inspection.edit'));
  await saveScreenshot(page, 'inspection-edit');
});
