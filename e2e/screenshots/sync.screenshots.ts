import { createRecord, deleteRecord, pullRecords, updateRecord } from '@/dev/api/records';

import { expect, test } from './fixtures';
import { chooseFiles, clickButton, clickItem, fillField, openProperty } from '../support/page-actions';
import { getSyncStatusButton } from '../support/sync-status';

test('sync states and rejected changes', async ({
  openDevice,
  owner,
  property,
  createMember,
  t,
  saveScreenshot,
}) => {
  const { page, goOffline, goOnline } = await openDevice(await createMember({ role: 'trade' }));
  await openProperty(page);
  await goOffline();
  await clickButton(page, t('measures.create'));
  await chooseFiles(page, t('photos.gallery'), 'dev/seed/illustrations/cable-seal.jpg');
  await fillField(page, t('terms.field.title'), 'Cable tray seal EI90');
  await fillField(page, t('terms.field.room'), 'Plant room');
  await clickButton(page, t('common.save'));
  await getSyncStatusButton(page).click();
  await saveScreenshot(page, 'sync-sheet');
  await page.reload();

  await page.route('**/sync/push', (route) => route.abort());
  await goOnline();
  await expect(page.getByText(t('errors.unreachable')).last()).toBeVisible();
  await saveScreenshot(page, 'sync-failed');

  const memberships = await pullRecords(owner, property.id, 'membership');
  await updateRecord(
    owner,
    'membership',
    memberships.find(({ role }) => role === 'trade'),
    { role: 'viewer' },
  );
  await page.unroute('**/sync/push');
  await expect(page.getByRole('alertdialog')).toBeVisible({ timeout: 60_000 });
  await saveScreenshot(page, 'sync-rejected');
  await clickButton(page, t('sync.notSaved.review'));
  await saveScreenshot(page, 'sync-not-saved');
});

test('conflict, history and recently deleted', async ({ openDevice, owner, property, t, saveScreenshot }) => {
  const measure = await createRecord(owner, property.id, 'measure', {
    title: 'Cable seal',
    room: 'Plant room',
  });
  await deleteRecord(
    owner,
    'measure',
    await createRecord(owner, property.id, 'measure', { title: 'Pipe collar' }),
  );
  const { page, goOffline, goOnline } = await openDevice(owner);
  await openProperty(page);
  await clickButton(page, t('common.more'));
  await clickButton(page, t('history.deleted.title'));
  await saveScreenshot(page, 'sync-recently-deleted');
  await clickButton(page, t('common.back'));

  await clickItem(page, 'Cable seal');
  await goOffline();
  await updateRecord(owner, 'measure', measure, { title: 'Seal, plant room' });
  await clickButton(page, t('measures.edit'));
  await fillField(page, t('terms.field.title'), 'Cable tray seal EI90');
  await clickButton(page, t('common.save'));
  await goOnline();
  await expect(page.getByRole('button', { name: t('history.conflict.view') })).toBeVisible();
  await saveScreenshot(page, 'sync-conflict');
  await clickButton(page, t('history.conflict.view'));
  await saveScreenshot(page, 'sync-conflict-sheet');

  await page.goto(`/properties/${property.id}/doors/${measure.id}`);
  await expect(page.getByText(t('common.notFoundTitle'))).toBeVisible();
  await saveScreenshot(page, 'sync-not-found');
});
