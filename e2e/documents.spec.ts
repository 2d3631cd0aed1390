import dayjs from 'dayjs';
import sharp from 'sharp';

import { createDocument } from '@/dev/api/files';
import { pullRecords } from '@/dev/api/records';

import { buildPdfFile, getDrawnPdfPages } from './support/document-files';
import { expect, test } from './support/fixtures';
import { chooseFiles, clickButton, clickItem, fillField, openProperty } from './support/page-actions';

const AMBER = 'rgb(255, 159, 67)';

function formatRelativeDate(dayOffset) {
  return dayjs().add(dayOffset, 'day').format('D.M.YYYY');
}

async function openUploadForm(page, file, sourceName = 'Files') {
  await openProperty(page, 'Documents');
  await clickButton(page, 'Upload');
  await chooseFiles(page, sourceName, file);
  await expect(page.getByText(/^\w+ · \d+ KB$/)).toBeVisible();
}

async function createPlan(owner, property, pdfOptions = {}) {
  const { buffer } = await buildPdfFile('plan.pdf', pdfOptions);
  await createDocument(owner, property.id, { type: 'plan', title: 'Basement plan' }, buffer);
}

async function downloadUploadedFile(owner, property) {
  const getStorageKey = async () => (await pullRecords(owner, property.id, 'document'))[0]?.storageKey;
  await expect.poll(getStorageKey).toBeTruthy();
  return (await owner.client.get(`/files/${await getStorageKey()}`, { responseType: 'arraybuffer' })).data;
}

test('acceptance check 5: a certificate that expires in 30 days has an amber badge', async ({
  openDevice,
  owner,
  property,
}) => {
  const { page } = await openDevice(owner);
  await openUploadForm(page, await buildPdfFile('Steel door EI30.pdf'));

  await fillField(page, 'Issued on', formatRelativeDate(-365));
  await fillField(page, 'Expires on', formatRelativeDate(30));
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Steel door EI30' }).getByText('30 days')).toHaveCSS(
    'color',
    AMBER,
  );
  await expect
    .poll(() => pullRecords(owner, property.id, 'document'))
    .toMatchObject([{ type: 'certificate' }]);
});

test('acceptance check 5: an expiry date before the issue date is rejected', async ({
  openDevice,
  owner,
  property,
}) => {
  const { page } = await openDevice(owner);
  await openUploadForm(page, await buildPdfFile('Steel door EI30.pdf'));

  await fillField(page, 'Issued on', '7.2.2027');
  await fillField(page, 'Expires on', '6.2.2027');
  await clickButton(page, 'Save');

  await expect(page.getByText('The expiry date cannot be before the issue date.')).toBeVisible();
  expect(await pullRecords(owner, property.id, 'document')).toEqual([]);
});

test('uploads a PDF that was added offline, unchanged, after reconnecting', async ({
  openDevice,
  owner,
  property,
}) => {
  const file = await buildPdfFile('Manual.pdf');
  const { page, goOffline, goOnline } = await openDevice(owner);
  await openUploadForm(page, file);
  await goOffline();
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Manual' })).toContainText('Pending');

  await goOnline();

  expect(await downloadUploadedFile(owner, property)).toEqual(file.buffer);
});

test('uploads a gallery photo at full resolution without its metadata', async ({
  openDevice,
  owner,
  property,
}) => {
  const buffer = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'white' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 22/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { page } = await openDevice(owner);
  await openUploadForm(page, { name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer }, 'Gallery');

  await fillField(page, 'Title', 'Type plate');
  await clickButton(page, 'Save');

  const { width, height, exif } = await sharp(await downloadUploadedFile(owner, property)).metadata();
  expect({ width, height, exif }).toEqual({ width: 4000, height: 3000, exif: undefined });
});

test('opens a kept document after a restart with the server unreachable', async ({
  openDevice,
  owner,
  property,
}) => {
  await createPlan(owner, property, { pageCount: 3 });
  const { page, goOffline } = await openDevice(owner);
  await openProperty(page, 'Documents');
  await clickButton(page, 'Offline documents');
  await page.getByRole('switch', { name: 'Keep all offline' }).click();
  await expect(page.getByText('1 of 1 on this phone')).toBeVisible();

  await goOffline();
  await page.reload();
  await clickItem(page, 'Basement plan');

  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await expect(getDrawnPdfPages(page).first()).toBeVisible();
});

test('offers to share a password-protected PDF', async ({ openDevice, owner, property }) => {
  await createPlan(owner, property, { userPassword: 'secret' });
  const { page } = await openDevice(owner);
  await openProperty(page, 'Documents');
  await clickItem(page, 'Basement plan');
  await expect(page.getByText('Password-protected')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Share the file')]);

  expect(download.suggestedFilename()).toBe('Basement plan.pdf');
});
