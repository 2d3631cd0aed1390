import { createRecord, createRecords } from '@/dev/api/records';

import { expect, test } from './support/fixtures';
import { clickButton, fillField, openProperty } from './support/page-actions';

test('acceptance check 9: a zone with the color of another zone shows a validation error', async ({
  owner,
  property,
  openDevice,
}) => {
  await createRecord(owner, property.id, 'zone', { name: 'Offices', colorHex: '#5B9DFF' });
  const { page } = await openDevice(owner);
  await openProperty(page, 'Zones');
  await clickButton(page, 'New zone');

  await fillField(page, 'Name', 'Stores');
  await page.getByRole('radio', { name: '#5B9DFF' }).click();
  await clickButton(page, 'Save');

  await expect(page.getByText('“Offices” already has this colour.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'New zone' })).toBeVisible();
});

test('keeps the header row and the door column of the locking plan fixed while it scrolls', async ({
  owner,
  property,
  openDevice,
}) => {
  const zone = await createRecord(owner, property.id, 'zone', { name: 'Offices', colorHex: '#5B9DFF' });
  const doors = Array.from({ length: 200 }, (_, index) => ({ label: `T${index + 1}`, zoneId: zone.id }));
  const keyGroups = Array.from({ length: 60 }, (_, index) => ({
    name: `K${index + 1}`,
    colorHex: '#2FD0C5',
  }));
  await createRecords(owner, property.id, 'door', doors);
  await createRecords(owner, property.id, 'keyGroup', keyGroups);
  const { page } = await openDevice(owner);
  await openProperty(page, 'Zones');
  await page.getByRole('radio', { name: 'Locking plan' }).click();
  await page.getByRole('img', { name: 'K1 does not open T1', exact: true }).hover();

  await page.getByTestId('matrix-columns').evaluate((element) => (element.scrollLeft = element.scrollWidth));
  await page.mouse.wheel(0, 4700);

  await expect(page.getByRole('img', { name: 'K60 does not open T100' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'K60' })).toBeInViewport();
  await expect(page.getByRole('button', { name: 'T100' })).toBeInViewport();
});
