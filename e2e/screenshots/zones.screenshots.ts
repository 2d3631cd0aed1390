import { createProperty } from '@/dev/api/properties';

import { test } from './fixtures';
import { clickButton, clickItem, openProperty } from '../support/page-actions';

test('zones, doors, locking plan and components', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  test.slow();
  const { page } = await openDevice(demoUsers.owner);
  const selectSegment = (segment) => page.getByRole('radio', { name: t(`zones.segment.${segment}`) }).click();
  await openProperty(page, t('terms.tab.zones'));
  await page.getByText('Building services').waitFor();
  await saveScreenshot(page, 'zones-list');

  await clickItem(page, 'Building services');
  await saveScreenshot(page, 'zone-detail');
  await clickButton(page, t('common.more'));
  await clickButton(page, t('zones.delete'));
  await saveScreenshot(page, 'zone-in-use');
  await clickButton(page, t('common.ok'));
  await clickButton(page, t('zones.edit'));
  await page.getByRole('radio', { name: '#5B9DFF' }).click();
  await saveScreenshot(page, 'zone-color-taken');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('common.discard'));

  await clickItem(page, 'T-U1.04');
  await saveScreenshot(page, 'door-detail');
  await clickButton(page, t('doors.edit'));
  await saveScreenshot(page, 'door-edit');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('common.back'));
  await clickButton(page, t('common.back'));

  await selectSegment('doors');
  await saveScreenshot(page, 'doors-list');
  await clickButton(page, t('doors.selection.start'));
  await clickItem(page, 'T-0.01');
  await saveScreenshot(page, 'doors-selection');
  await clickButton(page, t('doors.selection.end'));

  await selectSegment('lockingPlan');
  await saveScreenshot(page, 'locking-plan');
  await clickButton(page, t('zones.lockingPlan.edit'));
  await saveScreenshot(page, 'locking-plan-edit');
  await clickButton(page, t('zones.keyGroups.title'));
  await saveScreenshot(page, 'key-groups-list');
  await clickItem(page, 'Technical');
  await saveScreenshot(page, 'key-group-detail');
  await clickButton(page, t('common.back'));
  await clickButton(page, t('common.back'));

  await selectSegment('components');
  await saveScreenshot(page, 'components-list');
  await clickItem(page, 'FD-2');
  await saveScreenshot(page, 'component-detail');
  await clickButton(page, t('doors.components.edit'));
  await saveScreenshot(page, 'component-edit');
});

test('empty zones and doors', async ({ openDevice, owner, t, saveScreenshot }, { project }) => {
  await owner.client.patch('/users/me', { locale: project.name });
  await createProperty(owner);
  const { page } = await openDevice(owner);
  await openProperty(page, t('terms.tab.zones'));
  await saveScreenshot(page, 'zones-empty');

  await page.getByRole('radio', { name: t('zones.segment.doors') }).click();
  await saveScreenshot(page, 'doors-empty');
  await clickButton(page, t('zones.create'));
  await saveScreenshot(page, 'zone-new');
});
