import { discardRejectedChanges } from '@/src/application/rejected-changes';
import { writeChanges } from '@/src/application/write-changes';
import { markRejectedChangesExplained } from '@/src/database/repositories/rejected-changes';
import {
  createFileRow,
  createRow,
  deleteRow,
  findRow,
  getStatus,
  listNotSaved,
  listRows,
  restoreRow,
  retryNotSaved,
  syncDevices,
  updateRow,
} from '@/test/support/device-actions';
import { createJpeg, inviteMember, setUpRealServer } from '@/test/support/real-server';
import { dropRequest } from '@/test/support/test-network';

const { createSharedProperty } = setUpRealServer();

async function reconnectDevice(device) {
  device.services.network.setOnline(true);
  await syncDevices(device);
}

it('delivers the first and third entry when the second is invalid', async () => {
  const { owner, member, propertyId } = await createSharedProperty();
  member.services.network.setOnline(false);
  for (const title of ['First', '', 'Third']) {
    await createRow(member, propertyId, 'measure', { title, room: '101' });
  }

  await reconnectDevice(member);
  await syncDevices(owner);

  expect(await listRows(owner, 'measure')).toMatchObject([{ title: 'First' }, { title: 'Third' }]);
  expect(await listNotSaved(member)).toMatchObject([{ code: 'invalid_payload', snapshot: { room: '101' } }]);
});

it('raises no conflict for an edit that was based on a rejected edit', async () => {
  const { member, propertyId } = await createSharedProperty();
  const id = await createRow(member, propertyId, 'measure');
  member.services.network.setOnline(false);
  await updateRow(member, 'measure', id, { title: '' });
  await updateRow(member, 'measure', id, { title: 'Valid' });

  await reconnectDevice(member);

  expect(await listRows(member, 'revision')).toMatchObject([
    { newValues: { title: 'Valid' }, conflictFields: [] },
  ]);
});

describe('a member with 60 unsynced measures is demoted', () => {
  async function demoteMember() {
    const { owner, member, propertyId, membershipId } = await createSharedProperty('trade');
    member.services.network.setOnline(false);
    for (let index = 0; index < 60; index += 1) {
      const parentId = await createRow(member, propertyId, 'measure', { title: `Seal ${index}` });
      await createFileRow(member, propertyId, 'photo', { parentId }, await createJpeg(index + 1));
    }
    await updateRow(owner, 'membership', membershipId, { role: 'viewer' });
    await syncDevices(owner);
    await reconnectDevice(member);
    return { owner, member, membershipId };
  }

  it('lists each measure with its photo as one item', async () => {
    const { member } = await demoteMember();

    const changes = await listNotSaved(member);

    expect(changes).toHaveLength(60);
    expect(changes[0]).toMatchObject({
      entity: 'measure',
      propertyName: 'Block A',
      snapshot: { title: 'Seal 59' },
      fileContents: [await createJpeg(60)],
    });
    expect(await listRows(member, 'measure')).toEqual([]);
  });

  it('needs one explanation', async () => {
    const { member } = await demoteMember();
    const changes = await listNotSaved(member);

    await markRejectedChangesExplained(
      member.database,
      changes.map((change) => change.recordId),
    );
    await syncDevices(member);

    expect(new Set(changes.map((change) => change.code))).toEqual(new Set(['forbidden']));
    expect((await listNotSaved(member)).filter((change) => !change.isExplained)).toEqual([]);
  });

  it('delivers all of them on retry once the role is back', async () => {
    const { owner, member, membershipId } = await demoteMember();
    await updateRow(owner, 'membership', membershipId, { role: 'trade' });
    await syncDevices(owner);

    await retryNotSaved(member);
    await syncDevices(member, owner);

    expect(await listRows(owner, 'measure')).toHaveLength(60);
    expect((await listRows(owner, 'photo')).filter((photo) => photo.storageKey)).toHaveLength(60);
    expect(await listNotSaved(member)).toEqual([]);
  });
});

describe('a member is removed after a measure synced but before its photo uploaded', () => {
  async function removeMember() {
    const { owner, member, propertyId, membershipId } = await createSharedProperty('trade');
    member.services.network.interceptRoute('POST /files', dropRequest);
    const parentId = await createRow(member, propertyId, 'measure', { title: 'Pipe collar' });
    await createFileRow(member, propertyId, 'photo', { parentId }, await createJpeg());
    await syncDevices(member);
    await deleteRow(owner, 'membership', membershipId);
    await syncDevices(owner, member);
    member.services.network.removeInterceptors();
    const expectedChange = {
      code: 'not_a_member',
      propertyName: 'Block A',
      snapshot: { title: 'Pipe collar' },
      fileContents: [await createJpeg()],
    };
    return { owner, member, propertyId, parentId, expectedChange };
  }

  it('removes the property and keeps the photo in "Not saved"', async () => {
    const { member, expectedChange } = await removeMember();

    expect(await listRows(member, 'property')).toEqual([]);
    expect(await listRows(member, 'measure')).toEqual([]);
    expect(await listNotSaved(member)).toMatchObject([expectedChange]);
  });

  it('keeps the text and the photo when a retry is rejected again', async () => {
    const { member, expectedChange } = await removeMember();

    await retryNotSaved(member);
    await syncDevices(member);

    expect(await listNotSaved(member)).toMatchObject([expectedChange]);
  });

  it('uploads the photo on retry after a new invitation', async () => {
    const { owner, member, propertyId } = await removeMember();
    await inviteMember(owner, propertyId, member, 'trade');

    await retryNotSaved(member);
    await syncDevices(member, owner);

    expect(await listRows(owner, 'photo')).toMatchObject([{ storageKey: expect.any(String) }]);
  });

  it('adds the edit of a form that was still open', async () => {
    const { member, propertyId, parentId } = await removeMember();

    await writeChanges(member, propertyId, (writer) =>
      writer.updateRecord('measure', parentId, { room: '202' }, { room: '' }),
    );

    expect(await listNotSaved(member)).toMatchObject([{ snapshot: { title: 'Pipe collar', room: '202' } }]);
  });

  it('deletes the file when the item is discarded', async () => {
    const { member, parentId } = await removeMember();

    await discardRejectedChanges(member, [parentId]);

    expect(await listNotSaved(member)).toEqual([]);
    expect(member.services.fileStorage.contentsByFileName.size).toBe(0);
  });
});

it('keeps an offline edit of a measure that another member deleted', async () => {
  const { owner, member, propertyId } = await createSharedProperty();
  const id = await createRow(owner, propertyId, 'measure');
  await syncDevices(owner, member);
  member.services.network.setOnline(false);
  await updateRow(member, 'measure', id, { description: 'Sealed on both sides' });
  await deleteRow(owner, 'measure', id);
  await syncDevices(owner);

  await reconnectDevice(member);

  expect(await listNotSaved(member)).toMatchObject([
    { code: 'record_deleted', snapshot: { description: 'Sealed on both sides' } },
  ]);
  expect(await findRow(member, 'measure', id)).toMatchObject({ description: '', isPending: false });
});

it('keeps a file that the server refuses with 415', async () => {
  const { member, propertyId } = await createSharedProperty();

  await createFileRow(member, propertyId, 'document', { title: 'Plan' }, 'plain text');
  await syncDevices(member);

  expect(await listNotSaved(member)).toMatchObject([
    { code: 'unsupported_file_type', snapshot: { title: 'Plan' }, fileContents: [Buffer.from('plain text')] },
  ]);
});

describe('the author deletes a measure before its photo uploaded', () => {
  async function deleteMeasureOffline() {
    const { member, propertyId } = await createSharedProperty();
    member.services.network.setOnline(false);
    const parentId = await createRow(member, propertyId, 'measure');
    await createFileRow(member, propertyId, 'photo', { parentId }, await createJpeg());
    await deleteRow(member, 'measure', parentId);
    await reconnectDevice(member);
    return { member, parentId };
  }

  it('reports synced and nothing under "Not saved"', async () => {
    const { member } = await deleteMeasureOffline();

    expect(getStatus(member)).toMatchObject({ state: 'synced', rejectedChangeCount: 0 });
  });

  it('uploads the photo when the measure is restored', async () => {
    const { member, parentId } = await deleteMeasureOffline();

    await restoreRow(member, 'measure', parentId);
    await syncDevices(member);

    expect(await listRows(member, 'photo')).toMatchObject([{ storageKey: expect.any(String) }]);
  });
});
