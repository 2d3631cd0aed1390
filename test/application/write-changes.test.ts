import { randomUUID } from 'node:crypto';

import { writeChanges } from '@/src/application/write-changes';
import { outboxEntries } from '@/src/database/schema/outbox';
import {
  createRow,
  deleteRow,
  findRow,
  listNotSaved,
  listRows,
  updateRow,
} from '@/test/support/device-actions';
import { buildPayload, buildRecord, TEST_PROPERTY_ID, TEST_USER } from '@/test/support/record-factories';
import { setUpDevices } from '@/test/support/test-devices';

const { startSignedInDevice } = setUpDevices();

const measure = buildRecord('measure', { title: 'Original', room: '101' });

async function startOfflineDevice(records = {}) {
  const device = await startSignedInDevice(records);
  device.services.network.setOnline(false);
  return device;
}

function listEntries(device) {
  return device.database.select().from(outboxEntries);
}

it.each([
  [
    'membership',
    { email: ' Ben@Example.test ' },
    { email: 'ben@example.test', userId: null, acceptedAt: null },
  ],
  ['measure', { title: ' Tu\u0308r\0 ' }, { title: 'Tür', authorId: TEST_USER.id, measureNumber: null }],
  ['photo', { parentId: measure.id }, { authorId: TEST_USER.id, storageKey: null }],
  ['document', {}, { uploadedBy: TEST_USER.id, propertyId: TEST_PROPERTY_ID }],
  ['component', { name: '007', kind: '[1]' }, { name: '007', kind: '[1]' }],
  ['zone', { colorHex: '#aabbcc' }, { colorHex: '#AABBCC' }],
  ['door', { label: 'T2', zoneId: measure.id }, { sortKey: 't0000000002' }],
  [
    'reminder',
    { nextDue: '2027-01-31', checklist: [' Seal '] },
    { anchorDay: 31, active: true, checklist: ['Seal'] },
  ],
  ['inspection', {}, { doneBy: TEST_USER.id }],
  ['ticket', {}, { createdBy: TEST_USER.id, propertyId: TEST_PROPERTY_ID }],
  ['message', { ticketId: measure.id }, { authorId: TEST_USER.id, messageSeq: null }],
])('shows a new %s at once, as the server will store it', async (entity, values, expectedFields) => {
  const device = await startOfflineDevice();

  const id = await createRow(device, TEST_PROPERTY_ID, entity, values);

  expect(await findRow(device, entity, id)).toMatchObject({ ...expectedFields, version: 0, isPending: true });
});

it('enqueues only the changed fields', async () => {
  const device = await startOfflineDevice({ measure: [measure] });

  await updateRow(device, 'measure', measure.id, { title: 'Edited', room: '101' });

  const [{ payload, baseValues }] = await listEntries(device);
  expect({ payload, baseValues }).toEqual({
    payload: { title: 'Edited' },
    baseValues: { title: 'Original' },
  });
});

it('skips unchanged and deleted records in a bulk update', async () => {
  const otherMeasures = [{ room: '202' }, { deletedAt: new Date().toISOString() }].map((values) =>
    buildRecord('measure', values),
  );
  const device = await startOfflineDevice({ measure: [measure, ...otherMeasures] });
  const updates = [measure, ...otherMeasures].map(({ id }) => ({ id, values: { room: '202' } }));

  await writeChanges(device, TEST_PROPERTY_ID, (writer) => writer.updateRecords('measure', updates));

  expect(await listEntries(device)).toMatchObject([{ recordId: measure.id, payload: { room: '202' } }]);
});

it('enqueues nothing for an edit that only adds whitespace', async () => {
  const device = await startOfflineDevice({ measure: [measure] });

  await updateRow(device, 'measure', measure.id, { title: 'Original ' });

  expect(await listEntries(device)).toEqual([]);
});

it.each([
  ['membership', {}, { deletedAt: null, endedAt: expect.any(String) }],
  ['message', { ticketId: measure.id }, { deletedAt: expect.any(String), body: '' }],
])('shows a deleted %s as the server will store it', async (entity, values, expectedFields) => {
  const record = buildRecord(entity, values);
  const device = await startOfflineDevice({ [entity]: [record] });

  await deleteRow(device, entity, record.id);

  expect(await findRow(device, entity, record.id)).toMatchObject(expectedFields);
});

it('moves the edit of a record that left the device to "Not saved"', async () => {
  const device = await startOfflineDevice();

  await writeChanges(device, TEST_PROPERTY_ID, (writer) =>
    writer.updateRecord(
      'measure',
      measure.id,
      { title: 'Original', room: '202' },
      { title: 'Original', room: '101' },
    ),
  );

  expect(await listNotSaved(device)).toMatchObject([
    { code: 'record_deleted', propertyName: 'Block A', snapshot: { title: 'Original', room: '202' } },
  ]);
});

it('stores neither row nor entry when the callback throws', async () => {
  const device = await startOfflineDevice();

  const write = writeChanges(device, TEST_PROPERTY_ID, async (writer) => {
    await writer.createRecord('measure', buildPayload('measure'));
    throw new Error('Rule violated');
  });

  await expect(write).rejects.toThrow('Rule violated');
  expect(await listRows(device, 'measure')).toEqual([]);
  expect(await listEntries(device)).toEqual([]);
});

it('pushes 1,200 imported records in order, in batches of at most 500', async () => {
  const device = await startSignedInDevice();
  const records = Array.from({ length: 1200 }, () => ({
    id: randomUUID(),
    payload: buildPayload('component'),
  }));

  await writeChanges(device, TEST_PROPERTY_ID, (writer) => writer.createRecords('component', records));
  await device.syncEngine.waitUntilIdle();

  const batches = device.services.network.listRequests('POST /sync/push').map(({ body }) => body.entries);
  expect(batches.map((entries) => entries.length)).toEqual([500, 500, 200]);
  expect(batches.flat().map((entry) => entry.recordId)).toEqual(records.map((record) => record.id));
});
