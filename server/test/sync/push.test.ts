import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { scopes } from '../../src/database/schema/scopes.ts';
import { it } from '../support/property-test.ts';
import {
  createPropertyOwner,
  createRecord,
  prepareCreateEntry,
  pullMembership,
} from '../support/record-factories.ts';
import { buildCreateEntry, buildUpdateEntry, createSyncClient } from '../support/sync-client.ts';

function buildMeasureEntry(title = 'Seal') {
  return buildCreateEntry('measure', { title });
}

function listStatuses(response) {
  return response.json().results.map((result) => result.status);
}

describe('deduplication', () => {
  it('stores one record when a create is pushed twice', async ({ owner }) => {
    const entry = buildMeasureEntry();
    const firstResult = await owner.pushEntry(entry);

    expect(await owner.pushEntry(entry)).toEqual(firstResult);
    expect(await owner.pullRecords('measure')).toHaveLength(1);
  });

  it('does not reapply an update after a later one', async ({ owner }) => {
    const entry = buildUpdateEntry('measure', await createRecord(owner, 'measure'), { title: 'First' });
    await owner.updateRecord('measure', (await owner.pushEntry(entry)).record, { title: 'Second' });

    expect(await owner.pushEntry(entry)).toMatchObject({ status: 200, record: { title: 'Second' } });
  });

  it("acknowledges a removed member's applied entry without the record", async ({ owner, manager }) => {
    const entry = buildMeasureEntry();
    await manager.pushEntry(entry);
    await owner.deleteRecord('membership', await pullMembership(manager));

    expect(await manager.pushEntry(entry)).toMatchObject({ status: 200, record: null });
  });

  it('applies a rejected entry on retry once the role permits it', async ({ owner, viewer }) => {
    const entry = buildMeasureEntry();
    await viewer.pushEntry(entry);
    await owner.updateRecord('membership', await pullMembership(viewer), { role: 'trade' });

    await viewer.pushEntry(entry);

    expect(await owner.pullRecords('measure')).toMatchObject([{ id: entry.recordId }]);
  });
});

describe('batches', () => {
  it('applies the entries before and after an invalid one', async ({ owner }) => {
    const response = await owner.pushEntries(['First', '', 'Third'].map((title) => buildMeasureEntry(title)));

    expect([response.statusCode, listStatuses(response)]).toEqual([422, [200, 422, 200]]);
    expect(await owner.pullRecords('measure')).toMatchObject([
      { title: 'First', measureNumber: 1 },
      { title: 'Third', measureNumber: 2 },
    ]);
  });

  it('stops at a version conflict and returns the server copy', async ({ owner }) => {
    const measure = await createRecord(owner, 'measure');
    const serverCopy = await owner.updateRecord('measure', measure, { room: '1.04' });

    const response = await owner.pushEntries([
      buildUpdateEntry('measure', measure, { room: '2.01' }),
      buildMeasureEntry(),
    ]);

    expect(response.statusCode).toBe(409);
    expect(response.json().results).toMatchObject([{ code: 'version_conflict', record: serverCopy }]);
    expect(await owner.pullRecords('measure')).toEqual([serverCopy]);
  });

  it('creates a property, a measure and its photo in one batch', async ({ context, owner }) => {
    const client = createSyncClient(context, owner.user, randomUUID());
    const measureEntry = buildMeasureEntry();

    const response = await client.pushEntries([
      buildCreateEntry('property', { name: 'Block B' }, client.scopeId),
      measureEntry,
      await prepareCreateEntry(client, 'photo', { parentId: measureEntry.recordId }),
    ]);

    expect(listStatuses(response)).toEqual([200, 200, 200]);
  });

  it('accepts 500 entries of the largest payload', async ({ owner }) => {
    const checklist = Array.from({ length: 30 }, () => ({ label: '防'.repeat(120), passed: true }));
    const payload = { title: '防'.repeat(200), note: '防'.repeat(4000), result: 'pass', checklist };

    const response = await owner.pushEntries(
      Array.from({ length: 500 }, () => buildCreateEntry('inspection', payload)),
    );

    expect(response.statusCode).toBe(200);
  });

  it('returns invalid_request for 501 entries', async ({ owner }) => {
    const response = await owner.pushEntries(Array.from({ length: 501 }, () => buildMeasureEntry()));

    expect(response.json().code).toBe('invalid_request');
  });

  it('returns epoch_changed and stores nothing for another epoch', async ({ owner }) => {
    const response = await owner.pushEntries([buildMeasureEntry()], { epoch: 'earlier' });

    expect([response.statusCode, response.json().code]).toEqual([410, 'epoch_changed']);
    expect(await owner.pullRecords('measure')).toEqual([]);
  });
});

describe('payloads', () => {
  it.for([
    ['measure', { title: '   ' }],
    ['measure', { status: 'finished' }],
    ['measure', { doorId: 'T1' }],
    ['measure', { recordedAt: 'yesterday' }],
    ['photo', { parentId: 'M1' }],
    ['photo', { width: 2 ** 31 }],
    ['membership', { email: 'anna' }],
    ['document', { sizeBytes: 25 * 1024 * 1024 + 1 }],
    ['component', { installedOn: '0000-01-01' }],
    ['zone', { colorHex: 'red' }],
    ['keyGroup', { name: 'x'.repeat(121) }],
    ['reminder', { nextDue: '2027-02-31' }],
    ['reminder', { intervalCount: 0 }],
    ['reminder', { intervalCount: 61 }],
    ['ticket', { kind: 'support' }],
    ['message', { body: '' }],
    ['message', { body: 'x'.repeat(4001) }],
  ])('rejects a %s with %o and stores nothing', async ([entity, overrides], { owner }) => {
    const entry = await prepareCreateEntry(owner, entity, overrides);
    const initialPage = (await owner.pullPage()).json();

    expect(await owner.pushEntry(entry)).toMatchObject({ status: 422, code: 'invalid_payload' });
    expect((await owner.pullPage()).json()).toEqual(initialPage);
  });

  it('stores no scope for an invalid property', async ({ context, owner }) => {
    const client = createSyncClient(context, owner.user, randomUUID());

    await client.pushCreate('property', { name: '' }, client.scopeId);

    expect(await context.database.$count(scopes, eq(scopes.id, client.scopeId))).toBe(0);
  });

  it.for([
    ['membership', { email: 'other@emberproof.test' }],
    ['measure', { recordedAt: '2020-01-01T00:00:00Z' }],
    ['photo', { capturedAt: '2020-01-01T00:00:00Z' }],
    ['document', { mimeType: 'image/png' }],
    ['inspection', { dueOn: '2020-01-01' }],
    ['message', { photoId: '8d1d8a0e-5d0b-4c57-9a55-0c5f3f6f2a10' }],
  ])('rejects an update of the immutable %s field %o', async ([entity, payload], { owner }) => {
    const result = await owner.pushUpdate(entity, await createRecord(owner, entity), payload);

    expect(result.code).toBe('invalid_payload');
  });

  it('ignores fields that the server sets', async ({ owner }) => {
    const id = randomUUID();

    const measure = await createRecord(owner, 'measure', {
      authorId: id,
      scopeId: id,
      measureNumber: 7,
      version: 7,
    });

    expect(measure).toMatchObject({
      authorId: owner.user.id,
      scopeId: owner.scopeId,
      measureNumber: 1,
      version: 1,
    });
  });

  it('normalizes text that PostgreSQL would reject', async ({ owner }) => {
    const measure = await createRecord(owner, 'measure', { title: ' Tu\u0308r\0 1\uD800 ' });

    expect(measure.title).toBe('Tür 1');
  });

  it('normalizes a timestamp to milliseconds', async ({ owner }) => {
    const measure = await createRecord(owner, 'measure', { recordedAt: '2027-01-05T08:30:00Z' });

    expect(measure.recordedAt).toBe('2027-01-05T08:30:00.000Z');
  });

  it("defaults a measure's trade to the member's trade", async ({ tradeMember }) => {
    expect((await createRecord(tradeMember, 'measure')).trade).toBe('electrical');
  });
});

describe('ids of another scope', () => {
  it('rejects a create and leaves the record unchanged', async ({ context, owner }) => {
    const measure = await createRecord(owner, 'measure');
    const otherOwner = await createPropertyOwner(context);

    const result = await otherOwner.pushCreate('measure', { title: 'Other' }, measure.id);

    expect(result).toMatchObject({ status: 403, record: null });
    expect(await owner.pullRecords('measure')).toEqual([measure]);
  });

  it('rejects an update without the record', async ({ context, owner }) => {
    const otherOwner = await createPropertyOwner(context);

    const result = await otherOwner.pushUpdate('measure', await createRecord(owner, 'measure'), {
      title: 'Other',
    });

    expect(result).toMatchObject({ status: 410, record: null });
  });

  it('clears an optional reference', async ({ context, owner }) => {
    const otherDoor = await createRecord(await createPropertyOwner(context), 'door');

    const ticket = await createRecord(owner, 'ticket', { linkedType: 'door', linkedId: otherDoor.id });

    expect(ticket).toMatchObject({ linkedType: null, linkedId: null });
  });

  it('clears an assignee who is not a member', async ({ owner, nonMember }) => {
    expect((await createRecord(owner, 'ticket', { assigneeId: nonMember.user.id })).assigneeId).toBeNull();
  });

  it('rejects a required parent', async ({ context, owner }) => {
    const otherTicket = await createRecord(await createPropertyOwner(context), 'ticket');

    const result = await owner.pushCreate('message', { ticketId: otherTicket.id, body: 'Hello' });

    expect(result.code).toBe('parent_deleted');
  });
});
