import dayjs from 'dayjs';

import {
  createRow,
  findRow,
  getStatus,
  listNotSaved,
  listRows,
  syncDevices,
  updateRow,
} from '@/test/support/device-actions';
import { buildRecord, TEST_PROPERTY_ID, TEST_USER } from '@/test/support/record-factories';
import { runWithClockOffset } from '@/test/support/test-clock';
import { setUpDevices } from '@/test/support/test-devices';
import { dropRequest, stallRequest } from '@/test/support/test-network';
import { waitUntil } from '@/test/support/wait-until';

const { restartDevice, startSignedInDevice } = setUpDevices();

const measure = buildRecord('measure', { title: 'Original' });

describe('a forced push failure', () => {
  async function pushEdit(forcedFailure) {
    const device = await startSignedInDevice({ measure: [measure] });
    device.services.server.forcedFailure = forcedFailure;
    await updateRow(device, 'measure', measure.id, { title: 'Edited' });
    await device.syncEngine.waitUntilIdle();
    return device;
  }

  it.each([
    ['timeout', 'unreachable'],
    [409, 'version_conflict'],
  ])('%s keeps the edit and reports %s', async (forcedFailure, errorCode) => {
    const device = await pushEdit(forcedFailure);

    expect(await findRow(device, 'measure', measure.id)).toMatchObject({ title: 'Edited', isPending: true });
    expect(getStatus(device)).toMatchObject({ state: 'failed', errorCode, pendingChangeCount: 1 });
  });

  it('403 reverts the row and lists the edit under "Not saved"', async () => {
    const device = await pushEdit(403);

    expect(await findRow(device, 'measure', measure.id)).toMatchObject({
      title: 'Original',
      isPending: false,
    });
    expect(await listNotSaved(device)).toMatchObject([{ code: 'forbidden', snapshot: { title: 'Edited' } }]);
  });

  it('shows a pulled change under the pending edit', async () => {
    const device = await pushEdit('timeout');

    device.services.server.saveRecord('measure', { ...measure, room: '202', version: 2 });
    await syncDevices(device);

    expect(await findRow(device, 'measure', measure.id)).toMatchObject({ title: 'Edited', room: '202' });
  });
});

it('keeps an entry that the push response does not name', async () => {
  const device = await startSignedInDevice();
  device.services.network.interceptRoute('POST /sync/push', () => ({ data: { results: [] } }));

  await createRow(device, TEST_PROPERTY_ID, 'measure');
  await device.syncEngine.waitUntilIdle();

  expect(getStatus(device)).toMatchObject({ errorCode: 'invalid_response', pendingChangeCount: 1 });
});

it('drains the outbox through a proxy that refuses more than 100 entries', async () => {
  const device = await startSignedInDevice();
  await device.stop();
  for (let index = 0; index < 150; index += 1) {
    await createRow(device, TEST_PROPERTY_ID, 'measure');
  }
  device.services.network.interceptRoute('POST /sync/push', ({ body, forwardRequest }) =>
    body.entries.length > 100 ? { status: 413 } : forwardRequest(),
  );

  const restartedDevice = await restartDevice(device);
  await syncDevices(...Array(4).fill(restartedDevice));

  expect(getStatus(restartedDevice).state).toBe('synced');
});

it.each([
  [
    'data:changed',
    ({ fakeSocket }) =>
      fakeSocket.replayEvent('data:changed', { scopeId: TEST_PROPERTY_ID, lastChangeSeq: 2 }),
  ],
  [
    'message:new',
    ({ fakeSocket }) =>
      fakeSocket.replayEvent('message:new', buildRecord('message', { ticketId: measure.id })),
  ],
  ['a socket connection', ({ fakeSocket }) => fakeSocket.connect()],
  ['a network change', ({ network }) => network.setOnline(true)],
  ['entering the foreground', (services) => services.enterForeground()],
])('pulls after %s', async (_trigger, runTrigger) => {
  const device = await startSignedInDevice();
  device.services.server.saveRecord('measure', measure);

  runTrigger(device.services);
  await device.syncEngine.waitUntilIdle();

  expect(await listRows(device, 'measure')).toHaveLength(1);
});

describe('a first download in pages', () => {
  const property = buildRecord('property', { id: '11111111-1111-4111-8111-111111111111' });

  async function startPagedPull(handleSecondPage) {
    const device = await startSignedInDevice();
    const firstPage = { changes: { property: [property] }, cursor: '1', lastChangeSeq: 4, hasMore: true };
    device.services.server.saveRecord('property', property);
    device.services.network.interceptRoute('GET /sync/pull', ({ params }) =>
      params.since ? handleSecondPage() : { data: firstPage },
    );
    device.syncEngine.requestSync();
    return device;
  }

  it('reports its progress', async () => {
    const device = await startPagedPull(stallRequest);

    await waitUntil(() => expect(getStatus(device).pullProgressByScopeId).toEqual({ [property.id]: 0.25 }));
  });

  it('resumes after the last stored page', async () => {
    const device = await startPagedPull(dropRequest);
    await device.syncEngine.waitUntilIdle();

    await syncDevices(device);

    const cursors = device.services.network.listRequests('GET /sync/pull').map(({ params }) => params.since);
    expect(cursors.slice(0, 3)).toEqual([undefined, '1', '1']);
  });
});

describe('rooms', () => {
  it('stores the online count until the socket disconnects', async () => {
    const { services, presenceStore } = await startSignedInDevice();

    services.fakeSocket.replayEvent('presence:update', {
      propertyId: TEST_PROPERTY_ID,
      onlineCount: 1,
      userIds: [TEST_USER.id],
    });
    expect(presenceStore.getState().presenceByPropertyId[TEST_PROPERTY_ID].onlineCount).toBe(1);

    services.network.setOnline(false);
    expect(presenceStore.getState()).toEqual({
      isSocketConnected: false,
      presenceByPropertyId: {},
      callParticipantsByPropertyId: {},
    });
  });

  it('rejoins the property and the open ticket after the server closes the socket', async () => {
    const { services, syncEngine } = await startSignedInDevice();
    syncEngine.joinTicketRoom('open-ticket');
    const leaveRoom = syncEngine.joinTicketRoom('closed-ticket');
    leaveRoom();
    await syncEngine.synchronize();
    await syncEngine.waitUntilIdle();
    services.fakeSocket.emittedEvents = [];

    services.fakeSocket.disconnect('io server disconnect');

    await waitUntil(() =>
      expect(services.fakeSocket.emittedEvents).toEqual([
        { event: 'property:join', payload: { propertyId: TEST_PROPERTY_ID } },
        { event: 'ticket:join', payload: { ticketId: 'open-ticket' } },
      ]),
    );
  });
});

describe('the local purge', () => {
  function startDeviceWithDeletedMeasure(ageDays) {
    return startSignedInDevice({
      measure: [{ ...measure, deletedAt: dayjs().subtract(ageDays, 'day').toISOString() }],
      photo: [buildRecord('photo', { parentId: measure.id })],
      revision: [buildRecord('revision', { recordId: measure.id })],
    });
  }

  it.each([
    [29, 1],
    [32, 0],
  ])(
    '%i days after a deletion leaves %i of the measure, its photo and its revision',
    async (ageDays, expectedCount) => {
      const device = await startDeviceWithDeletedMeasure(ageDays);

      for (const entity of ['measure', 'photo', 'revision']) {
        expect(await listRows(device, entity)).toHaveLength(expectedCount);
      }
    },
  );

  it('ignores a device clock that is a year fast', async () => {
    const device = await startDeviceWithDeletedMeasure(1);
    const serverTime = dayjs().add(1, 'day').toISOString();
    device.services.network.interceptRoute('GET /sync/scopes', async ({ forwardRequest }) => ({
      data: { ...(await forwardRequest()).data, serverTime },
    }));

    await runWithClockOffset(365, () => syncDevices(device));

    expect(await listRows(device, 'measure')).toHaveLength(1);
  });
});
