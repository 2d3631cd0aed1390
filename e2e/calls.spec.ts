import { createDocument } from '@/dev/api/files';
import { createRecord, deleteRecord, pullRecords } from '@/dev/api/records';

import { expectIncomingAudio, recordPeerConnections } from './support/call-statistics';
import { buildPdfFile, getDrawnPdfPages } from './support/document-files';
import { expect, test } from './support/fixtures';
import { clickButton, clickItem, openProperty, waitForCameraPreview } from './support/page-actions';
import { getSyncStatusButton } from './support/sync-status';

async function openCallDevice(openDevice, user) {
  const device = await openDevice(user);
  await recordPeerConnections(device.page);
  await openProperty(device.page);
  await expect(getSyncStatusButton(device.page)).toContainText('online');
  return device;
}

/** Returns the devices of `users` once each receives audio from every other. The guests join simultaneously. */
async function connectCall(openDevice, users) {
  const [host, ...guests] = await Promise.all(users.map((user) => openCallDevice(openDevice, user)));
  await clickButton(host.page, 'More');
  await clickButton(host.page, 'Start call');
  await Promise.all(guests.map(({ page }) => clickButton(page, 'Join call')));
  await Promise.all([host, ...guests].map(({ page }) => expectIncomingAudio(page, guests.length)));
  return [host, ...guests];
}

function countVideoFrames(page) {
  return page
    .getByTestId('participant-tile')
    .locator('video')
    .evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
}

test('acceptance check 8: two members hear each other while one opens a document', async ({
  openDevice,
  owner,
  property,
  createMember,
}) => {
  await createRecord(owner, property.id, 'ticket', { title: 'Door does not latch' });
  const { buffer } = await buildPdfFile('plan.pdf');
  await createDocument(owner, property.id, { type: 'plan', title: 'Basement plan' }, buffer);
  const { page } = await openCallDevice(openDevice, owner);
  const { page: memberPage } = await openCallDevice(openDevice, await createMember({ role: 'trade' }));

  await page.getByRole('tab', { name: 'Tickets' }).click();
  await clickItem(page, 'Door does not latch');
  await clickButton(page, 'Start call');
  await clickButton(memberPage, 'Join call');
  await clickButton(memberPage, 'Browse the property');
  await memberPage.getByRole('tab', { name: 'Documents' }).click();
  await clickItem(memberPage, 'Basement plan');

  await expect(getDrawnPdfPages(memberPage)).toHaveCount(1);
  await expect(memberPage.getByTestId('picture-in-picture')).toBeVisible();
  await expectIncomingAudio(page);
  await expectIncomingAudio(memberPage);
});

test('three members each receive the audio of the other two', async ({ openDevice, owner, createMember }) => {
  const users = [owner, await createMember({ role: 'trade' }), await createMember({ role: 'viewer' })];

  const [host] = await connectCall(openDevice, users);

  await expect(host.page.getByTestId('participant-tile')).toHaveCount(3);
});

test('video pauses while its sender takes a photo, and then resumes', async ({
  openDevice,
  owner,
  createMember,
}) => {
  const [host, guest] = await connectCall(openDevice, [owner, await createMember({ role: 'trade' })]);
  await clickButton(host.page, 'Turn camera on');
  await expect.poll(() => countVideoFrames(guest.page)).toBeGreaterThan(0);

  await clickButton(host.page, 'Browse the property');
  await clickButton(host.page, 'New measure');
  await clickButton(host.page, 'Camera');
  await expect(guest.page.locator('video')).toHaveCount(0);
  await waitForCameraPreview(host.page);
  await clickButton(host.page, 'Take photo');
  await clickButton(host.page, 'Done');

  await expect(host.page.getByRole('button', { name: 'Open photo 1' })).toBeVisible();
  await expect.poll(() => countVideoFrames(guest.page)).toBeGreaterThan(1);
});

test('audio resumes after a dropped connection', async ({ openDevice, owner, createMember }) => {
  const [host, guest] = await connectCall(openDevice, [owner, await createMember({ role: 'trade' })]);

  await guest.goOffline();
  await expect(guest.page.getByText('Reconnecting…')).toBeVisible();
  await guest.goOnline();

  await expectIncomingAudio(guest.page);
  await expectIncomingAudio(host.page);
});

test('a removed member leaves the call at once', async ({ openDevice, owner, property, createMember }) => {
  const [host, guest] = await connectCall(openDevice, [owner, await createMember({ role: 'trade' })]);
  const memberships = await pullRecords(owner, property.id, 'membership');

  await deleteRecord(
    owner,
    'membership',
    memberships.find(({ role }) => role === 'trade'),
  );

  await expect(guest.page.getByRole('alertdialog')).toContainText('You no longer have access');
  await expect(host.page.getByTestId('participant-tile')).toHaveCount(1);
});

test('the minimized call follows a drag', async ({ openDevice, createMember }) => {
  const [{ page }] = await connectCall(openDevice, [await createMember({ role: 'viewer' })]);
  await clickButton(page, 'Minimise');
  const callWindow = page.getByTestId('picture-in-picture');

  await callWindow.hover();
  await page.mouse.down();
  await page.mouse.move(0, 0, { steps: 20 });
  await page.mouse.up();

  await expect.poll(() => callWindow.boundingBox()).toMatchObject({ x: 12, y: 12 });
});
