import fc from 'fast-check';

import { writeChanges } from '@/src/application/write-changes';
import { outboxEntries } from '@/src/database/schema/outbox';
import { createFileRow, listRows, syncDevices } from '@/test/support/device-actions';
import { createJpeg } from '@/test/support/real-server';
import { buildPayload } from '@/test/support/record-factories';
import { dropRequest, dropResponse } from '@/test/support/test-network';

export const DEVICE_COUNT = 3;

/** Few colours, so that two devices often choose the same one. */
const ZONE_COLORS = ['#DC2626', '#16A34A', '#9333EA'];
const FAULTY_ROUTES = ['POST /sync/push', 'POST /sync/push', 'POST /sync/push', 'POST /files', 'GET /sync/'];

async function duplicateRequest({ forwardRequest }) {
  const [response] = await Promise.all([forwardRequest(), forwardRequest()]);
  return response;
}

function selectItem(items, choice) {
  return items[choice % items.length];
}

/** Runs a write and logs its entry ids. `marker` is a unique text that the write contains. */
async function runLoggedWrite({ device, deviceIndex, history }, marker, callback) {
  await writeChanges(device, history.propertyId, async (writer) => {
    const previousCount = await writer.transaction.$count(outboxEntries);
    await callback(writer);
    const entries = await writer.transaction.select().from(outboxEntries).orderBy(outboxEntries.sequence);
    const entryIds = entries.slice(previousCount).map((entry) => entry.id);
    history.writes.push({ deviceIndex, marker, entryIds });
  });
}

function createRecord(step, entity, values) {
  return runLoggedWrite(step, step.marker, (writer) =>
    writer.createRecord(entity, buildPayload(entity, values)),
  );
}

/** Returns an action that runs `callback` with one of the device's rows, or does nothing when it has none. */
function defineRowAction(entity, callback, isCandidate = (row) => row.deletedAt === null) {
  return async (step) => {
    const rows = (await listRows(step.device, entity)).filter(isCandidate);
    rows.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
    // Half of the steps take the oldest row, so that devices often edit the same record.
    const row = step.choice % 2 === 0 ? rows[0] : selectItem(rows, step.variant);
    return row && callback(step, row);
  };
}

function defineEditAction(entity, field) {
  return defineRowAction(entity, (step, { id }) =>
    runLoggedWrite(step, step.marker, (writer) => writer.updateRecord(entity, id, { [field]: step.marker })),
  );
}

function defineFaultAction(handler) {
  return ({ device, choice, variant }) =>
    device.services.network.interceptRoute(selectItem(FAULTY_ROUTES, choice), handler, {
      times: 1 + (variant % 6),
    });
}

const ACTIONS = {
  createMeasure: (step) => createRecord(step, 'measure', { title: step.marker }),
  editTitle: defineEditAction('measure', 'title'),
  editRoom: defineEditAction('measure', 'room'),
  deleteMeasure: defineRowAction('measure', (step, { id }) =>
    runLoggedWrite(step, null, (writer) => writer.deleteRecord('measure', id)),
  ),
  restoreMeasure: defineRowAction(
    'measure',
    (step, { id }) => runLoggedWrite(step, null, (writer) => writer.restoreRecord('measure', id)),
    (row) => row.deletedAt !== null,
  ),
  addPhoto: defineRowAction('measure', async ({ device, deviceIndex, history }, { id: parentId }) => {
    const content = await createJpeg(history.photos.length + 1);
    const id = await createFileRow(device, history.propertyId, 'photo', { parentId }, content);
    history.photos.push({ deviceIndex, id, parentId, content });
  }),
  createZone: (step) =>
    createRecord(step, 'zone', { name: step.marker, colorHex: selectItem(ZONE_COLORS, step.choice) }),
  createDoor: defineRowAction('zone', (step, { id }) =>
    createRecord(step, 'door', { label: step.marker, zoneId: id }),
  ),
  editDoor: defineEditAction('door', 'label'),
  createComponent: (step) => createRecord(step, 'component', { name: step.marker }),
  createDocument: (step) => createRecord(step, 'document', { title: step.marker }),
  editTicket: defineEditAction('ticket', 'description'),
  editKeyGroup: defineEditAction('keyGroup', 'name'),
  setAccess: defineRowAction('door', async (step, { id: doorId }) => {
    const [{ id: keyGroupId }] = await listRows(step.device, 'keyGroup');
    await runLoggedWrite(step, null, (writer) =>
      writer.setKeyGroupAccesses([{ doorId, keyGroupId, granted: step.variant % 3 > 0 }]),
    );
  }),
  recordInspection: defineRowAction('reminder', (step, { id, nextDue }) =>
    createRecord(step, 'inspection', {
      title: step.marker,
      reminderId: id,
      dueOn: nextDue,
      result: selectItem(['pass', 'fail'], step.variant),
    }),
  ),
  sendMessage: defineRowAction('ticket', (step, { id }) =>
    createRecord(step, 'message', { ticketId: id, body: step.marker }),
  ),
  changeRole: defineRowAction(
    'membership',
    (step, { id }) => {
      const role = selectItem(['manager', 'trade', 'viewer'], step.variant);
      return runLoggedWrite(step, null, (writer) => writer.updateRecord('membership', id, { role }));
    },
    (row) => row.role !== 'owner',
  ),

  dropRequests: defineFaultAction(dropRequest),
  dropResponses: defineFaultAction(dropResponse),
  duplicateRequests: defineFaultAction(duplicateRequest),
  setConnectivity: ({ device, choice }) => device.services.network.setOnline(choice % 2 === 0),
  restartApp: ({ deviceIndex, history }) => history.restartDevice(deviceIndex),
};

const WEIGHTS_BY_ACTION = { editTitle: 6, addPhoto: 2, dropResponses: 3 };

export const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map((action) => ({
      arbitrary: fc.constant(action),
      weight: WEIGHTS_BY_ACTION[action] ?? 1,
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choice: fc.nat(59),
  variant: fc.nat(59),
  // Otherwise the next step overlaps with the cycle that this one requested.
  waitsForSync: fc.boolean(),
});

export async function runSteps(history, steps) {
  for (const [index, step] of steps.entries()) {
    const device = history.devices[step.deviceIndex];
    await ACTIONS[step.action]({ ...step, history, device, marker: `<step ${index}>` });
    if (step.waitsForSync) {
      await syncDevices(history.devices[step.deviceIndex]);
    }
  }
}
