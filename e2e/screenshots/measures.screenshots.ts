import { expect, test } from './fixtures';
import { waitForCameraPreview } from '../support/page-actions';

test('measure list and detail', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  const { page } = await openDevice(demoUsers.owner);
  await page.getByRole('button', { name: /Block A.*Musterstrasse/ }).click();
  await expect(page.getByRole('img', { name: t('terms.entity.photo') }).nth(2)).toBeVisible();
  await saveScreenshot(page, 'measures-list');

  await page.getByRole('button', { name: t('terms.field.floor'), exact: true }).click();
  await saveScreenshot(page, 'measures-filter-sheet');
  await page.getByRole('dialog').getByRole('button', { name: '1. UG' }).click();
  await page.getByRole('button', { name: 'Cable tray seal EI90' }).click();
  await saveScreenshot(page, 'measure-detail');

  await page.getByRole('button', { name: t('photos.open', { number: 1 }) }).click();
  await saveScreenshot(page, 'measure-photo-viewer');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();

  await page.getByRole('button', { name: t('measures.edit') }).click();
  await saveScreenshot(page, 'measure-edit');
  await page.getByRole('button', { name: t('terms.doorOrComponent') }).click();
  await saveScreenshot(page, 'measure-link-sheet');
});

test('new measure offline', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  const { page, goOffline } = await openDevice(demoUsers.owner);
  await page.getByRole('button', { name: /Block A.*Musterstrasse/ }).click();
  await expect(page.getByRole('img', { name: t('terms.entity.photo') }).nth(2)).toBeVisible();
  await goOffline();

  await page.getByRole('button', { name: t('measures.create') }).click();
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await saveScreenshot(page, 'measure-new-invalid');

  await page.getByRole('button', { name: t('photos.camera') }).click();
  await waitForCameraPreview(page);
  await page.getByRole('button', { name: t('photos.take') }).click();
  await saveScreenshot(page, 'measure-camera');
  await page.getByRole('button', { name: t('common.done') }).click();

  await page.getByRole('textbox', { name: t('terms.field.title') }).fill('Riser seal, shaft B');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await saveScreenshot(page, 'measure-discard-prompt');
  await page.getByRole('button', { name: t('common.keepEditing') }).click();

  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(page.getByRole('button', { name: 'Riser seal, shaft B' })).toBeVisible();
  await saveScreenshot(page, 'measures-offline');
});
