import {
  createFileRow,
  createRow,
  deleteRow,
  findRow,
  getStatus,
  listNotSaved,
  listRows,
  retryNotSaved,
  syncDevices,
  updateRow,
} from '@/test/support/device-actions';
import { createJpeg, setUpRealServer } from '@/test/support/real-server';
import { runWithClockOffset } from '@/test/support/test-clock';
import { dropRequest } from '@/test/support/test-network';
import { waitUntil } from '@/test/support/wait-until';

const { createSharedProperty, queryServer } = setUpRealServer();

describe('a device returns after 45 days', () => {
  /** The member's device is offline while the measure is deleted and purged. */
  async function purgeSharedMeasure() {
    const { owner, member, propertyId } = await createSharedProperty();
    const purgedId = await createRow(owner, propertyId, 'measure', { title: 'Purged' });
    await syncDevices(owner, member);
    member.services.network.setOnline(false);
    await deleteRow(owner, 'measure', purgedId);
    await syncDevices(owner);
    await queryServer(`update measures set deleted_at = now() - interval '45 days' where id = $1`, [
      purgedId,
    ]);
    await queryServer(`select graphile_worker.add_job('purge_deleted_records')`);
    await waitUntil(async () =>
      expect(await queryServer('select from measures where id = $1', [purgedId])).toEqual([]),
    );
    return { member, propertyId, purgedId };
  }

  function reconnectAfter45Days(device) {
    device.services.network.setOnline(true);
    return runWithClockOffset(45, () => syncDevices(device));
  }

  it('deletes the purged record and delivers its new measure', async () => {
    const { member, propertyId } = await purgeSharedMeasure();
    await createRow(member, propertyId, 'measure', { title: 'New' });

    await reconnectAfter45Days(member);

    expect(await listRows(member, 'measure')).toMatchObject([{ title: 'New', isPending: false }]);
    expect(await queryServer('select title from measures where scope_id = $1', [propertyId])).toEqual([
      { title: 'New' },
    ]);
  });

  it('keeps its edit and photo of the purged record in "Not saved"', async () => {
    const { member, propertyId, purgedId } = await purgeSharedMeasure();
    await updateRow(member, 'measure', purgedId, { room: '202' });
    await createFileRow(member, propertyId, 'photo', { parentId: purgedId }, await createJpeg());

    await reconnectAfter45Days(member);

    expect(await listRows(member, 'measure')).toEqual([]);
    expect(await listNotSaved(member)).toMatchObject([
      { snapshot: { title: 'Purged', room: '202' }, fileContents: [await createJpeg()] },
    ]);
  });

  it('keeps a pending measure visible through the full pull', async () => {
    const { member, propertyId } = await purgeSharedMeasure();
    await createRow(member, propertyId, 'measure', { title: 'New' });
    member.services.network.interceptRoute('POST /sync/push', dropRequest);

    await reconnectAfter45Days(member);

    expect(await listRows(member, 'measure')).toMatchObject([{ title: 'New', isPending: true }]);
  });
});

describe('the server is restored from a backup', () => {
  const TABLE_NAMES = ['scopes', 'measures', 'photos', 'revisions', 'applied_entries'];

  /** Returns the function that restores. Like pg_restore, it replaces the tables, which changes the epoch. */
  async function backUpServer() {
    for (const name of TABLE_NAMES) {
      await queryServer(
        `create table backup_${name} (like ${name} including all); insert into backup_${name} table ${name}`,
      );
    }
    return () =>
      queryServer(
        TABLE_NAMES.map(
          (name) => `drop table ${name} cascade; alter table backup_${name} rename to ${name}`,
        ).join(';'),
      );
  }

  it('returns the lost record, edit and photo to the server', async () => {
    const { owner, member, propertyId } = await createSharedProperty();
    const editedId = await createRow(member, propertyId, 'measure', { title: 'In backup' });
    await syncDevices(member);
    const restoreServer = await backUpServer();
    await updateRow(member, 'measure', editedId, { title: 'Edited' });
    const parentId = await createRow(member, propertyId, 'measure', { title: 'After backup' });
    await createFileRow(member, propertyId, 'photo', { parentId }, await createJpeg());
    await syncDevices(member);

    await restoreServer();
    await syncDevices(member, owner);

    expect(await listRows(owner, 'measure')).toMatchObject([
      { title: 'Edited', version: 2 },
      { title: 'After backup', version: 1 },
    ]);
    expect(await listRows(owner, 'photo')).toMatchObject([{ storageKey: expect.any(String) }]);
    expect(getStatus(member)).toMatchObject({ state: 'synced', rejectedChangeCount: 0 });
  });

  it("delivers the edit of another member's lost record on retry, once that member has synced", async () => {
    const { owner, member, propertyId } = await createSharedProperty();
    const restoreServer = await backUpServer();
    const id = await createRow(owner, propertyId, 'measure');
    await syncDevices(owner, member);
    await updateRow(member, 'measure', id, { room: '202' });
    await syncDevices(member);

    await restoreServer();
    await syncDevices(member, owner);
    await retryNotSaved(member);
    await syncDevices(member, owner);

    expect(await findRow(owner, 'measure', id)).toMatchObject({ room: '202' });
  });
});
