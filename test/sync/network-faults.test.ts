import { randomUUID } from 'node:crypto';

import { loadRecordFile } from '@/src/application/files';
import { outboxEntries } from '@/src/database/schema/outbox';
import {
  createFileRow,
  createRow,
  findRow,
  getStatus,
  listRows,
  syncDevices,
  updateRow,
} from '@/test/support/device-actions';
import { createJpeg, setUpRealServer } from '@/test/support/real-server';
import { dropRequest, dropResponse, stallRequest } from '@/test/support/test-network';
import { waitUntil } from '@/test/support/wait-until';

const { createDevice, createSharedProperty, restartDevice } = setUpRealServer();

it('delivers a measure and its photo that were saved offline before a restart', async () => {
  const { owner, member, propertyId } = await createSharedProperty('trade');
  const jpeg = await createJpeg();
  member.services.network.setOnline(false);
  const parentId = await createRow(member, propertyId, 'measure', { title: 'Pipe collar' });
  const recordId = await createFileRow(member, propertyId, 'photo', { parentId }, jpeg);
  const restartedMember = await restartDevice(member);

  member.services.network.setOnline(true);
  await syncDevices(restartedMember, owner);

  const file = await loadRecordFile(owner, { entity: 'photo', recordId, variant: 'original' });
  expect(await findRow(owner, 'measure', parentId)).toMatchObject({ title: 'Pipe collar', measureNumber: 1 });
  expect(owner.services.fileStorage.readFile(file.fileName)).toEqual(jpeg);
  expect(getStatus(restartedMember).state).toBe('synced');
});

it('stores one record when the server commits and the response is lost', async () => {
  const { owner, member, propertyId } = await createSharedProperty();
  member.services.network.interceptRoute('POST /sync/push', dropResponse, { times: 1 });

  await createRow(member, propertyId, 'measure');
  await syncDevices(member, member, owner);

  expect(member.services.network.listRequests('POST /sync/push')).toHaveLength(2);
  expect(await listRows(owner, 'measure')).toMatchObject([{ version: 1, measureNumber: 1 }]);
  expect(await listRows(member, 'measure')).toMatchObject([{ isPending: false }]);
});

it("keeps another member's later edit when an edit is repeated after a lost response", async () => {
  const { owner, member, propertyId } = await createSharedProperty();
  const id = await createRow(member, propertyId, 'measure');
  await syncDevices(member);
  member.services.network.interceptRoute('POST /sync/push', dropResponse);
  await updateRow(member, 'measure', id, { title: 'First' });
  await syncDevices(member, owner);
  await updateRow(owner, 'measure', id, { title: 'Second' });

  member.services.network.removeInterceptors();
  await syncDevices(owner, member);

  expect(await findRow(member, 'measure', id)).toMatchObject({ title: 'Second', version: 3 });
});

it.each([200, 401, 403])(
  'keeps the entries and the photo when a proxy answers %i with HTML',
  async (status) => {
    const { owner, member, propertyId } = await createSharedProperty();
    member.services.network.interceptRoute('POST', () => ({ status, data: '<html>Blocked</html>' }));
    const parentId = await createRow(member, propertyId, 'measure');
    await createFileRow(member, propertyId, 'photo', { parentId }, await createJpeg());

    await syncDevices(member);
    expect(getStatus(member)).toMatchObject({
      errorCode: 'invalid_response',
      pendingChangeCount: 1,
      pendingUploadCount: 1,
      rejectedChangeCount: 0,
    });

    member.services.network.removeInterceptors();
    await syncDevices(member, owner);
    expect(await listRows(owner, 'photo')).toMatchObject([{ parentId, storageKey: expect.any(String) }]);
  },
);

it.each([
  ['times out', dropRequest],
  ['stalls', stallRequest],
])(
  'syncs records and other photos, and does not report synced, while one upload %s',
  async (_fault, failUpload) => {
    const { owner, propertyId } = await createSharedProperty();
    const parentId = await createRow(owner, propertyId, 'measure');
    owner.services.network.setOnline(false);
    const failingId = await createFileRow(owner, propertyId, 'photo', { parentId }, await createJpeg());
    owner.services.network.interceptRoute('POST /files', ({ body, forwardRequest }) =>
      body.get('recordId') === failingId ? failUpload() : forwardRequest(),
    );
    owner.services.network.setOnline(true);

    const otherId = await createFileRow(owner, propertyId, 'photo', { parentId }, await createJpeg());
    const laterId = await createRow(owner, propertyId, 'measure');

    await waitUntil(async () => {
      expect(await findRow(owner, 'photo', otherId)).toMatchObject({ storageKey: expect.any(String) });
      expect(await findRow(owner, 'measure', laterId)).toMatchObject({ isPending: false });
    });
    expect(getStatus(owner)).toMatchObject({ state: 'syncing', pendingUploadCount: 1 });
  },
);

it('drains the outbox when one push fails and nothing else happens', async () => {
  const device = await createDevice();
  device.services.network.interceptRoute('POST /sync/push', dropRequest, { times: 1 });

  const id = await createRow(device, randomUUID(), 'property');

  await waitUntil(async () => expect(await findRow(device, 'property', id)).toMatchObject({ version: 1 }));
  expect(device.services.network.listRequests('POST /sync/push')).toHaveLength(2);
});

it('keeps a property created offline when its push times out and the scope list lacks it', async () => {
  const device = await createDevice();
  device.services.network.interceptRoute('POST /sync/push', dropRequest);

  const id = await createRow(device, randomUUID(), 'property');
  await device.syncEngine.waitUntilIdle();

  expect(await findRow(device, 'property', id)).toMatchObject({ name: 'Block A', isPending: true });
  expect(await device.database.select().from(outboxEntries)).toMatchObject([
    { attempts: 1, lastError: 'unreachable' },
  ]);
  expect(getStatus(device).state).toBe('failed');
});

it('syncs the other scopes while the push of one scope fails', async () => {
  const device = await createDevice();
  const failingId = '00000000-0000-4000-8000-000000000000';
  device.services.network.interceptRoute('POST /sync/push', ({ body, forwardRequest }) =>
    body.scopeId === failingId ? dropRequest() : forwardRequest(),
  );

  await createRow(device, failingId, 'property');
  const propertyId = await createRow(device, randomUUID(), 'property');
  await syncDevices(device);

  expect(await listRows(device, 'membership')).toMatchObject([{ propertyId, role: 'owner' }]);
});
