import { describe, expect } from 'vitest';

import { purgeDeletedRecords } from '../../src/jobs/purge.ts';
import { buildImage, countStoredFiles, uploadFile } from '../support/files.ts';
import { it } from '../support/property-test.ts';
import {
  createRecord,
  deleteProperty,
  fillPullPage,
  prepareCreateEntry,
} from '../support/record-factories.ts';

const HOUR_MS = 60 * 60 * 1000;
const RETENTION_MS = 30 * 24 * HOUR_MS;

async function purgeAfter(context, elapsedMs) {
  context.clock.advanceTime(elapsedMs);
  await purgeDeletedRecords(context);
}

async function deleteAndPurge(context, client, entity, record) {
  await client.deleteRecord(entity, record);
  await purgeAfter(context, RETENTION_MS);
}

describe('records', () => {
  it('keeps a record until 30 days have passed', async ({ context, owner }) => {
    const measure = await owner.deleteRecord('measure', await createRecord(owner, 'measure'));

    await purgeAfter(context, RETENTION_MS - HOUR_MS);

    expect(await owner.pullRecords('measure')).toEqual([measure]);
  });

  it('removes a measure with its photos, revisions and files', async ({ context, owner }) => {
    const initialFileCount = await countStoredFiles(context);
    const measure = await createRecord(owner, 'measure');
    const photo = await createRecord(owner, 'photo', { parentId: measure.id });
    await uploadFile(context, owner, 'photo', photo, await buildImage());

    await deleteAndPurge(context, owner, 'measure', measure);

    expect((await owner.pullPage()).json().changes).toMatchObject({ measure: [], photo: [], revision: [] });
    expect(await countStoredFiles(context)).toBe(initialFileCount);
  });

  it("keeps another measure's photo", async ({ context, owner }) => {
    const photo = await createRecord(owner, 'photo');

    await deleteAndPurge(context, owner, 'measure', await createRecord(owner, 'measure'));

    expect(await owner.pullRecords('photo')).toEqual([photo]);
  });

  it("removes a ticket's messages and their photos", async ({ context, owner }) => {
    const message = await createRecord(owner, 'message');
    await createRecord(owner, 'photo', { parentType: 'message', parentId: message.id });

    await deleteAndPurge(context, owner, 'ticket', await owner.pullRecord('ticket', message.ticketId));

    expect((await owner.pullPage()).json().changes).toMatchObject({ ticket: [], message: [], photo: [] });
  });

  it("removes a door's locking-plan cells", async ({ context, owner }) => {
    const door = await createRecord(owner, 'door');
    await createRecord(owner, 'keyGroupAccess', { doorId: door.id });

    await deleteAndPurge(context, owner, 'door', door);

    expect(await owner.pullRecords('keyGroupAccess')).toEqual([]);
  });

  it('removes a property with its scope and files', async ({ context, owner }) => {
    const initialFileCount = await countStoredFiles(context);
    await uploadFile(context, owner, 'document', await createRecord(owner, 'document'), await buildImage());
    await deleteProperty(owner);

    await purgeAfter(context, RETENTION_MS);

    expect(await owner.listScopeIds()).not.toContain(owner.scopeId);
    expect(await countStoredFiles(context)).toBe(initialFileCount);
  });

  it.for(['pushDelete', 'pushRestore'])(
    'returns record_deleted from %s for a purged record',
    async (method, { context, owner }) => {
      const measure = await createRecord(owner, 'measure');
      await deleteAndPurge(context, owner, 'measure', measure);

      expect(await owner[method]('measure', measure)).toMatchObject({ code: 'record_deleted', record: null });
    },
  );

  it('does not recreate a purged record from a repeated create', async ({ context, owner }) => {
    const entry = await prepareCreateEntry(owner, 'measure');
    await deleteAndPurge(context, owner, 'measure', (await owner.pushEntry(entry)).record);

    expect(await owner.pushEntry(entry)).toMatchObject({ status: 200, record: null });
  });
});

describe('references', () => {
  it('delivers the cleared references to a purged door as changes', async ({ context, owner }) => {
    const door = await createRecord(owner, 'door');
    await createRecord(owner, 'measure', { doorId: door.id });
    await createRecord(owner, 'inspection', { targetType: 'door', targetId: door.id, result: 'fail' });
    await owner.deleteRecord('door', door);
    const { cursor } = (await owner.pullPage()).json();

    await purgeAfter(context, RETENTION_MS);

    expect((await owner.pullPage({ since: cursor })).json().changes).toMatchObject({
      measure: [{ doorId: null }],
      inspection: [{ targetType: 'none', targetId: null }],
      ticket: [{ linkedType: null, linkedId: null }],
    });
  });

  it('clears two references of one record in one purge', async ({ context, owner }) => {
    const door = await createRecord(owner, 'door');
    const component = await createRecord(owner, 'component');
    await createRecord(owner, 'measure', { doorId: door.id, componentId: component.id });
    await owner.deleteRecord('component', component);

    await deleteAndPurge(context, owner, 'door', door);

    expect(await owner.pullRecords('measure')).toMatchObject([{ doorId: null, componentId: null }]);
  });

  it('removes an expired record that references another expired record', async ({ context, owner }) => {
    const certificate = await createRecord(owner, 'document');
    await owner.deleteRecord('door', await createRecord(owner, 'door', { certificateId: certificate.id }));

    await deleteAndPurge(context, owner, 'document', certificate);

    expect(await owner.pullRecords('door')).toEqual([]);
  });
});

describe('cursors', () => {
  it('returns cursor_purged to a client that missed a purged deletion', async ({ context, owner }) => {
    const measure = await createRecord(owner, 'measure');
    const { cursor } = (await owner.pullPage()).json();

    await deleteAndPurge(context, owner, 'measure', measure);

    expect((await owner.pullPage({ since: cursor })).json().code).toBe('cursor_purged');
  });

  it('keeps a current cursor valid when purged records reference each other', async ({ context, owner }) => {
    const certificate = await owner.deleteRecord('document', await createRecord(owner, 'document'));
    await owner.deleteRecord('door', await createRecord(owner, 'door', { certificateId: certificate.id }));
    const { cursor } = (await owner.pullPage()).json();

    await purgeAfter(context, RETENTION_MS);

    expect((await owner.pullPage({ since: cursor })).statusCode).toBe(200);
  });

  it('serves the second page of a first pull that begins after a purge', async ({ context, owner }) => {
    await fillPullPage(owner);
    await deleteAndPurge(context, owner, 'measure', await createRecord(owner, 'measure'));
    const { cursor } = (await owner.pullPage()).json();

    expect((await owner.pullPage({ since: cursor })).statusCode).toBe(200);
  });
});
