import { writeChanges } from '@/src/application/write-changes';
import { dismissConflictNotice, listConflictNotices } from '@/src/database/repositories/conflict-notices';
import {
  createRow,
  deleteRow,
  findRow,
  listNotSaved,
  listRows,
  restoreRow,
  syncDevices,
  updateRow,
} from '@/test/support/device-actions';
import { getUser, setUpRealServer } from '@/test/support/real-server';
import { runWithClockOffset } from '@/test/support/test-clock';

const { createDevice, createSharedProperty, signInDevice } = setUpRealServer();

/** The member's device is offline afterwards. */
async function createSharedMeasure() {
  const sharedProperty = await createSharedProperty();
  const { owner, member, propertyId } = sharedProperty;
  const id = await createRow(owner, propertyId, 'measure', { title: 'Original', room: '101' });
  await syncDevices(owner, member);
  member.services.network.setOnline(false);
  return { ...sharedProperty, id };
}

async function syncOwnerThenMember(owner, member) {
  await syncDevices(owner);
  member.services.network.setOnline(true);
  await syncDevices(member, owner);
}

async function createTitleConflict() {
  const { owner, member, id } = await createSharedMeasure();
  await updateRow(member, 'measure', id, { title: 'From member' });
  await updateRow(owner, 'measure', id, { title: 'From owner' });
  await syncOwnerThenMember(owner, member);
  return { owner, member, id };
}

it('merges edits of different fields without a notice', async () => {
  const { owner, member, id } = await createSharedMeasure();
  await updateRow(member, 'measure', id, { room: '202' });
  await updateRow(owner, 'measure', id, { title: 'From owner' });

  await syncOwnerThenMember(owner, member);

  expect(await findRow(owner, 'measure', id)).toMatchObject({ title: 'From owner', room: '202' });
  expect(await listConflictNotices(member.database)).toEqual([]);
});

it('keeps the later arrival of one field, and shows the losing value to both authors', async () => {
  const { owner, member, id } = await createTitleConflict();

  for (const device of [owner, member]) {
    expect(await findRow(device, 'measure', id)).toMatchObject({ title: 'From member' });
    expect(await listConflictNotices(device.database, { recordId: id })).toMatchObject([
      { conflictFields: ['title'], previousValues: { title: 'From owner' } },
    ]);
  }
});

it('hides a dismissed notice', async () => {
  const { owner } = await createTitleConflict();
  const [revision] = await listConflictNotices(owner.database);

  await dismissConflictNotice(owner.database, revision.id);

  expect(await listConflictNotices(owner.database)).toEqual([]);
});

it('raises no notice in a first pull', async () => {
  const { owner } = await createTitleConflict();
  const secondDevice = await createDevice();

  await signInDevice(secondDevice, getUser(owner).email);
  await syncDevices(secondDevice);

  expect(await listRows(secondDevice, 'revision')).toHaveLength(2);
  expect(await listConflictNotices(secondDevice.database)).toEqual([]);
});

it('raises no notice for three offline edits on one device', async () => {
  const { owner, member, id } = await createSharedMeasure();
  for (const title of [' First ', 'Tu\u0308r', 'Third']) {
    await updateRow(member, 'measure', id, { title });
  }

  await syncOwnerThenMember(owner, member);

  expect(await findRow(owner, 'measure', id)).toMatchObject({ title: 'Third', version: 4 });
  expect(await listConflictNotices(member.database)).toEqual([]);
});

it('keeps the new value of an untouched field when a record changes while its form is open', async () => {
  const { owner, member, id } = await createSharedMeasure();
  const formValues = { title: 'Original', room: '101' };
  await updateRow(owner, 'measure', id, { room: '202' });
  await syncOwnerThenMember(owner, member);

  await updateRow(member, 'measure', id, { ...formValues, title: 'Edited' }, formValues);
  await syncDevices(member, owner);

  expect(await findRow(owner, 'measure', id)).toMatchObject({ title: 'Edited', room: '202' });
});

it('lets the later arrival win over an edit from a clock that is a year fast', async () => {
  const { owner, member, id } = await createSharedMeasure();
  await updateRow(member, 'measure', id, { title: 'Later arrival' });
  await runWithClockOffset(365, async () => {
    await updateRow(owner, 'measure', id, { title: 'Fast clock' });
    await syncDevices(owner);
  });

  member.services.network.setOnline(true);
  await syncDevices(member);
  await runWithClockOffset(365, () => syncDevices(owner));

  expect(await findRow(owner, 'measure', id)).toMatchObject({ title: 'Later arrival' });
});

it('applies an offline delete and restore in order', async () => {
  const { owner, member, id } = await createSharedMeasure();
  await deleteRow(member, 'measure', id);
  await restoreRow(member, 'measure', id);

  await syncOwnerThenMember(owner, member);

  expect(await findRow(owner, 'measure', id)).toMatchObject({ deletedAt: null, version: 3 });
});

it('edits one record when two devices grant the same locking-plan cell', async () => {
  const { owner, member, propertyId } = await createSharedProperty();
  const zoneId = await createRow(owner, propertyId, 'zone');
  const doorId = await createRow(owner, propertyId, 'door', { zoneId });
  const keyGroupId = await createRow(owner, propertyId, 'keyGroup');
  await syncDevices(owner, member);
  member.services.network.setOnline(false);

  for (const device of [owner, member]) {
    await writeChanges(device, propertyId, (writer) =>
      writer.setKeyGroupAccesses([{ keyGroupId, doorId, granted: true }]),
    );
  }
  await syncOwnerThenMember(owner, member);

  expect(await listRows(member, 'keyGroupAccess')).toMatchObject([{ granted: true, isPending: false }]);
  expect(await listNotSaved(member)).toEqual([]);
});
