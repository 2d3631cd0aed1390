import sharp from 'sharp';

import { pullRecords } from '@/dev/api/records';

import { expect, test } from './support/fixtures';
import {
  chooseFiles,
  clickButton,
  clickItem,
  fillField,
  openProperty,
  waitForCameraPreview,
} from './support/page-actions';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } }).jpeg();
}

async function openNewMeasure(page) {
  await openProperty(page);
  await clickButton(page, 'New measure');
  await fillField(page, 'Title', 'Cable seal');
}

/** Saves a measure with `image` from the gallery, and returns the metadata of the file that the server stores. */
async function uploadGalleryImage(page, owner, property, image) {
  await openNewMeasure(page);
  await chooseFiles(page, 'Gallery', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await image.toBuffer(),
  });
  await clickButton(page, 'Save');

  const findStorageKey = async () => (await pullRecords(owner, property.id, 'photo'))[0]?.storageKey;
  await expect.poll(findStorageKey).toBeTruthy();
  const { data } = await owner.client.get(`/files/${await findStorageKey()}`, {
    responseType: 'arraybuffer',
  });
  return sharp(data).metadata();
}

test('acceptance check 2: an offline measure with two photos reaches a second member', async ({
  openDevice,
  owner,
  createMember,
}) => {
  const { page, goOffline, goOnline } = await openDevice(await createMember({ role: 'trade' }));
  const { page: ownerPage } = await openDevice(owner);
  await openProperty(ownerPage);
  await expect(page.getByText('Block A')).toBeVisible();
  await goOffline();

  await openNewMeasure(page);
  await clickButton(page, 'Camera');
  await waitForCameraPreview(page);
  await clickButton(page, 'Take photo');
  await expect(page.getByRole('dialog')).toContainText('1 of 20');
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Cable seal' })).toContainText('Pending');
  await goOnline();

  await test.step(
    'the second member sees both photos within 10 s',
    async () => {
      await clickItem(ownerPage, 'Cable seal');
      await expect(
        ownerPage.getByRole('button', { name: /^Open photo/ }).filter({ has: ownerPage.locator('img') }),
      ).toHaveCount(2);
    },
    { timeout: 10_000 },
  );
  await expect(page.getByRole('button', { name: 'Cable seal' })).not.toContainText('Pending');
});

test('a large photo is reduced to 2048 px on its long edge', async ({ openDevice, owner, property }) => {
  const { page } = await openDevice(owner);

  const metadata = await uploadGalleryImage(page, owner, property, createImage(1500, 3000));

  expect(metadata).toMatchObject({ format: 'jpeg', width: 1024, height: 2048 });
});

test('a rotated photo with a location is stored upright and without metadata', async ({
  openDevice,
  owner,
  property,
}) => {
  const { page } = await openDevice(owner);
  const image = createImage(600, 400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 22/1 0/1' } })
    .withMetadata({ orientation: 6 });

  const { width, height, exif } = await uploadGalleryImage(page, owner, property, image);

  expect({ width, height, exif }).toEqual({ width: 400, height: 600, exif: undefined });
});

test('an undecodable image gives a message and leaves the draft intact', async ({
  openDevice,
  createMember,
}) => {
  const { page } = await openDevice(await createMember({ role: 'trade' }));
  await openNewMeasure(page);

  await chooseFiles(page, 'Gallery', {
    name: 'photo.heic',
    mimeType: 'image/heic',
    buffer: Buffer.from('ftypheic'),
  });

  await expect(page.getByRole('alertdialog')).toContainText('This picture cannot be read');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Cable seal');
});
