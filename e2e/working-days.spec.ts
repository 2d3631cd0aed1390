import { readFile } from 'node:fs/promises';

import { createDocument } from '@/dev/api/files';
import { createRecord, pullRecords } from '@/dev/api/records';

import { buildPdfFile, buildTextFile } from './support/document-files';
import { expect, test } from './support/fixtures';
import {
  chooseFiles,
  clickButton,
  clickItem,
  fillField,
  openProperty,
  waitForCameraPreview,
} from './support/page-actions';
import { createDoor } from './support/records';
import { getSyncStatusButton } from './support/sync-status';

async function importSpreadsheet(page, kindLabel, headingLine, buildLine) {
  const lines = [headingLine, ...Array.from({ length: 300 }, (_, index) => buildLine(index + 1))];
  await clickButton(page, 'More');
  await clickButton(page, 'Import a spreadsheet');
  await page.getByRole('radio', { name: kindLabel }).click();
  await chooseFiles(page, 'Choose a file', buildTextFile('list.csv', lines));
  await clickButton(page, 'Import 300 rows');
  await clickButton(page, 'Done');
}

async function readPdfText(filePath) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(await readFile(filePath)) }).promise;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  return items.map((item) => item.str).join(' ');
}

test('a manager sets up 300 doors with their locking plan and recurring checks', async ({
  openDevice,
  owner,
  property,
}) => {
  const { page } = await openDevice(owner);
  await openProperty(page);

  await importSpreadsheet(
    page,
    'Door list',
    'Tür-Nr.;Zone;Feuerwiderstand',
    (number) => `T${number};Zone ${number % 3};EI30`,
  );
  await importSpreadsheet(
    page,
    'Locking plan',
    'Tür;GHS;Reinigung',
    (number) => `T${number};X;${number <= 100 ? 'x' : '.'}`,
  );
  await expect(page.getByRole('img', { name: 'GHS opens T3', exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await clickButton(page, 'New reminder');
  await clickButton(page, 'Fire door check');
  await page.getByRole('radio', { name: 'Many doors' }).click();
  await clickButton(page, 'Create 300 reminders');

  await expect.poll(() => pullRecords(owner, property.id, 'reminder')).toHaveLength(300);
  expect(await pullRecords(owner, property.id, 'zone')).toHaveLength(3);
  expect(await pullRecords(owner, property.id, 'door')).toHaveLength(300);
  expect(await pullRecords(owner, property.id, 'keyGroupAccess')).toHaveLength(400);
});

test('an installer records 60 seals offline, each with two photos in four taps', async ({
  openDevice,
  owner,
  property,
  createMember,
}) => {
  test.setTimeout(600_000);
  const { page, goOffline, goOnline } = await openDevice(
    await createMember({ role: 'trade', trade: 'fire' }),
  );
  await openProperty(page);
  await goOffline();
  await clickButton(page, 'New measure');
  await fillField(page, 'Title', 'Cable seal');
  await fillField(page, 'Floor', '2. UG');
  await clickButton(page, 'Camera');

  for (let sealNumber = 1; sealNumber <= 60; sealNumber += 1) {
    await waitForCameraPreview(page);
    await clickButton(page, 'Take photo');
    await expect(page.getByRole('dialog')).toContainText('1 of 20');
    await clickButton(page, 'Take photo');
    await clickButton(page, 'Done');
    await clickButton(page, sealNumber < 60 ? 'Save and add next' : 'Save');
  }
  await expect(page.getByText('60 measures')).toBeVisible();
  await goOnline();

  await expect(getSyncStatusButton(page)).toContainText('Synced', { timeout: 180_000 });
  expect(await pullRecords(owner, property.id, 'measure')).toMatchObject(
    Array(60).fill({ title: 'Cable seal', floor: '2. UG' }),
  );
  expect(await pullRecords(owner, property.id, 'photo')).toMatchObject(
    Array(120).fill({ storageKey: expect.any(String) }),
  );
});

test('an auditor finds a door, sees its certificate, checks and defects, and shares its report', async ({
  openDevice,
  owner,
  property,
  createMember,
}) => {
  const { buffer } = await buildPdfFile('certificate.pdf');
  const certificate = await createDocument(
    owner,
    property.id,
    { type: 'certificate', title: 'Steel door', certificateNo: '27351' },
    buffer,
  );
  const door = await createDoor(owner, property, {
    label: 'T-U1.04',
    cylinderNo: 'Z-1044',
    certificateId: certificate.id,
  });
  await createRecord(owner, property.id, 'inspection', {
    title: 'Fire door check',
    targetType: 'door',
    targetId: door.id,
    result: 'fail',
    note: 'Does not latch',
  });
  const { page } = await openDevice(await createMember({ role: 'viewer' }));
  await openProperty(page);

  await clickButton(page, 'Search');
  await page.getByRole('searchbox').fill('z-1044');
  await clickItem(page, 'T-U1.04');
  for (const name of ['VKF 27351', 'Failed on', 'High priority']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Share: Door report'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^[\d-]{10} Door report T-U1\.04\.pdf$/);
  expect(await readPdfText(await download.path())).toMatch(/Door T-U1\.04.*27351.*Does not latch/);
});
