import { createFileRow, getStatus, syncDevices } from '@/test/support/device-actions';
import { TEST_PROPERTY_ID } from '@/test/support/record-factories';
import { setUpDevices } from '@/test/support/test-devices';
import { stallRequest } from '@/test/support/test-network';

const { restartDevice, startSignedInDevice } = setUpDevices();

jest.useFakeTimers();

/** The in-memory server has no upload route, so every attempt fails. */
async function startFailingUpload() {
  const device = await startSignedInDevice();
  await createFileRow(device, TEST_PROPERTY_ID, 'document', {}, 'pdf');
  await device.syncEngine.waitUntilIdle();
  return device;
}

async function countAttemptsAfter(device, delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  await device.syncEngine.waitUntilIdle();
  return device.services.network.listRequests('POST /files').length;
}

function acceptUploads(device) {
  device.services.network.interceptRoute('POST /files', () => ({ data: { storageKey: 'key' } }));
}

it.each([
  [4999, 1],
  [5000, 2],
  [34_999, 2],
  [35_000, 3],
  [334_999, 3],
  [335_000, 4],
  [1_000_000, 4],
])('after %i ms has made %i attempts', async (delayMs, expectedCount) => {
  const device = await startFailingUpload();

  expect(await countAttemptsAfter(device, delayMs)).toBe(expectedCount);
});

it('reports failed after the fourth attempt', async () => {
  const device = await startFailingUpload();

  await countAttemptsAfter(device, 335_000);

  expect(getStatus(device)).toMatchObject({ state: 'failed', failedUploadCount: 1, pendingUploadCount: 0 });
});

it('uploads a failed file on retry', async () => {
  const device = await startFailingUpload();
  await countAttemptsAfter(device, 335_000);
  acceptUploads(device);

  await device.syncEngine.retryUploads();
  await device.syncEngine.waitUntilIdle();

  expect(getStatus(device).state).toBe('synced');
});

it('keeps the schedule across a restart', async () => {
  const device = await startFailingUpload();
  await countAttemptsAfter(device, 5000);

  const restartedDevice = await restartDevice(device);

  expect(await countAttemptsAfter(restartedDevice, 29_999)).toBe(2);
  expect(await countAttemptsAfter(restartedDevice, 1)).toBe(3);
});

it('does not count attempts without a connection', async () => {
  const device = await startFailingUpload();
  device.services.network.setOnline(false);
  await countAttemptsAfter(device, 1_000_000);
  acceptUploads(device);

  device.services.network.setOnline(true);
  await device.syncEngine.waitUntilIdle();

  expect(getStatus(device).state).toBe('synced');
});

it('retries at once when the device clock is set back by a year', async () => {
  const device = await startFailingUpload();
  acceptUploads(device);

  jest.setSystemTime(Date.now() - 365 * 24 * 60 * 60 * 1000);
  await syncDevices(device);

  expect(getStatus(device).state).toBe('synced');
});

it('reports progress only while the upload runs', async () => {
  const device = await startSignedInDevice();
  device.services.network.interceptRoute('POST /files', stallRequest);

  const recordId = await createFileRow(device, TEST_PROPERTY_ID, 'document', {}, 'pdf');
  await jest.advanceTimersByTimeAsync(0);
  expect(getStatus(device).uploadProgressByRecordId).toEqual({ [recordId]: 0 });

  await device.stop();
  expect(getStatus(device).uploadProgressByRecordId).toEqual({});
});
