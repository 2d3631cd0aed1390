import { getErrorCode } from '@/src/api/errors';
import { loadRecordFile, storeTemporaryFile } from '@/src/application/files';
import { setKeepOfflineMark } from '@/src/database/repositories/file-cache';
import { clearFileCache, getCacheUsage, setCacheLimit } from '@/src/sync/files/file-cache';
import { createFileRow, syncDevices } from '@/test/support/device-actions';
import { buildRecord, TEST_PROPERTY_ID } from '@/test/support/record-factories';
import { runWithClockOffset } from '@/test/support/test-clock';
import { setUpDevices } from '@/test/support/test-devices';
import { buildErrorResponse, stallRequest } from '@/test/support/test-network';
import { waitUntil } from '@/test/support/wait-until';

const { startSignedInDevice } = setUpDevices();

const plan = buildRecord('document', { storageKey: 'plan' });
const certificate = buildRecord('document', { storageKey: 'cert' });

/** The content of each downloaded file is its storage key and query string. */
async function startDeviceWithDocuments() {
  const device = await startSignedInDevice({ document: [plan, certificate] });
  device.services.network.interceptRoute('GET /files/', ({ route }) => ({
    data: route.replace('GET /files/', ''),
  }));
  return device;
}

function openDocument(device, { id }, signal?) {
  return loadRecordFile(device, { entity: 'document', recordId: id, variant: 'original', signal });
}

function listStoredContents(device) {
  return [...device.services.fileStorage.contentsByFileName.values()].map(String);
}

function addServerPhoto(device, storageKey, createdAt) {
  device.services.server.saveRecord(
    'photo',
    buildRecord('photo', { parentId: 'measure-id', storageKey, createdAt }),
  );
}

describe('opening a file', () => {
  it('downloads it once, and then opens it offline', async () => {
    const device = await startDeviceWithDocuments();
    const downloadedFile = await openDocument(device, plan);

    device.services.network.setOnline(false);

    expect(await openDocument(device, plan)).toEqual(downloadedFile);
    expect(downloadedFile).toMatchObject({ sizeBytes: 4, uri: expect.stringMatching(/\.pdf$/) });
  });

  it('keeps one copy when it is opened twice at once', async () => {
    const device = await startDeviceWithDocuments();

    await Promise.all([openDocument(device, plan), openDocument(device, plan)]);

    expect(listStoredContents(device)).toEqual(['plan']);
  });

  it('fails with unreachable when it is not on an offline device', async () => {
    const device = await startDeviceWithDocuments();
    device.services.network.setOnline(false);

    expect(await openDocument(device, plan).catch(getErrorCode)).toBe('unreachable');
  });

  it('returns null while its author has not uploaded it', async () => {
    const document = buildRecord('document');
    const device = await startSignedInDevice({ document: [document] });

    expect(await openDocument(device, document)).toBeNull();
  });

  it('refreshes an expired token', async () => {
    const device = await startDeviceWithDocuments();
    const { network } = device.services;
    network.interceptRoute('GET /files/', () => buildErrorResponse(401, 'unauthenticated'), { times: 1 });
    network.interceptRoute('POST /auth/refresh', () => ({
      data: { sessionToken: 'new', refreshToken: 'next' },
    }));

    await openDocument(device, plan);

    expect(network.listRequests('GET /files/').at(-1).headers.Authorization).toBe('Bearer new');
  });

  it('fails with cancelled when its signal aborts', async () => {
    const device = await startDeviceWithDocuments();
    const controller = new AbortController();
    device.services.network.interceptRoute('GET /files/', stallRequest);
    const errorCode = openDocument(device, plan, controller.signal).catch(getErrorCode);
    await waitUntil(() => expect(device.services.network.listRequests('GET /files/')).toHaveLength(1));

    controller.abort();

    expect(await errorCode).toBe('cancelled');
  });
});

describe('background downloads', () => {
  it('fetches thumbnails after a pull, newest first', async () => {
    const device = await startDeviceWithDocuments();
    addServerPhoto(device, 'old', '2027-01-01T00:00:00.000Z');
    addServerPhoto(device, 'new', '2027-01-02T00:00:00.000Z');

    await syncDevices(device);

    expect(listStoredContents(device)).toEqual(['new?size=thumbnail', 'old?size=thumbnail']);
  });

  it('continues after a file that the server cannot find', async () => {
    const device = await startDeviceWithDocuments();
    addServerPhoto(device, 'old', '2027-01-01T00:00:00.000Z');
    addServerPhoto(device, 'new', '2027-01-02T00:00:00.000Z');
    device.services.network.interceptRoute('GET /files/new', () => buildErrorResponse(404, 'not_found'));

    await syncDevices(device);

    expect(listStoredContents(device)).toEqual(['old?size=thumbnail']);
  });

  it('fetches a document that was marked "keep offline" without a connection', async () => {
    const device = await startDeviceWithDocuments();
    device.services.network.setOnline(false);
    await setKeepOfflineMark(device.database, plan.id, true);
    await device.syncEngine.waitUntilIdle();

    device.services.network.setOnline(true);
    await device.syncEngine.waitUntilIdle();

    expect(listStoredContents(device)).toEqual(['plan']);
  });

  it('fetches the present and later documents of a property that is marked "keep offline"', async () => {
    const device = await startDeviceWithDocuments();
    await setKeepOfflineMark(device.database, TEST_PROPERTY_ID, true);
    await device.syncEngine.waitUntilIdle();

    device.services.server.saveRecord('document', buildRecord('document', { storageKey: 'later' }));
    await syncDevices(device);

    expect(listStoredContents(device).sort()).toEqual(['cert', 'later', 'plan']);
  });
});

describe('eviction', () => {
  it('removes the least recently used file when the cache exceeds its limit', async () => {
    const device = await startDeviceWithDocuments();
    await runWithClockOffset(-2, () => openDocument(device, plan));
    await runWithClockOffset(-1, () => openDocument(device, certificate));
    await openDocument(device, plan);

    await setCacheLimit(device, 4);

    expect(listStoredContents(device)).toEqual(['plan']);
  });

  it('keeps "keep offline", unsynced and draft files when the cache is cleared', async () => {
    const device = await startDeviceWithDocuments();
    await openDocument(device, plan);
    await openDocument(device, certificate);
    await setKeepOfflineMark(device.database, plan.id, true);
    await createFileRow(device, TEST_PROPERTY_ID, 'document', {}, 'unsynced');
    await storeTemporaryFile(device, device.services.fileStorage.addTemporaryFile('draft'), 'image/jpeg');
    await syncDevices(device);

    await clearFileCache(device);

    expect(listStoredContents(device)).toEqual(['plan', 'unsynced', 'draft']);
    expect(await getCacheUsage(device.database)).toMatchObject({
      cachedBytes: 0,
      keptOfflineBytes: 4,
      unsyncedBytes: 8,
    });
  });
});
