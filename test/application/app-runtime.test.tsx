import { createAppRuntime } from '@/src/application/app-runtime';
import { storeTemporaryFile } from '@/src/application/files';
import { writeChanges } from '@/src/application/write-changes';
import { getSyncState } from '@/src/stores/sync-status-store';
import { buildPayload, buildRecord, TEST_PROPERTY_ID } from '@/test/support/record-factories';
import { createSignedInSyncServices } from '@/test/support/test-sync-services';

it("syncs a measure and its photo with React Native's globals", async () => {
  jest.useFakeTimers();
  const services = await createSignedInSyncServices({ records: { property: [buildRecord('property')] } });
  services.network.interceptRoute('POST /files', () => ({ data: { storageKey: 'key' } }));
  const runtime = await createAppRuntime(services);
  const file = await storeTemporaryFile(runtime, services.fileStorage.addTemporaryFile('jpeg'), 'image/jpeg');

  const measureId = await writeChanges(runtime, TEST_PROPERTY_ID, async (writer) => {
    const parentId = await writer.createRecord('measure', buildPayload('measure', { title: 'Pipe collar' }));
    await writer.attachFile(
      'photo',
      await writer.createRecord('photo', buildPayload('photo', { parentId })),
      file,
    );
    return parentId;
  });
  await runtime.syncEngine.waitUntilIdle();
  await runtime.stop();

  expect(services.server.findRecord(measureId)).toMatchObject({ title: 'Pipe collar', version: 1 });
  expect(services.network.listRequests('POST /files')).toHaveLength(1);
  expect(getSyncState(runtime.syncStatusStore.getState())).toBe('synced');
});
