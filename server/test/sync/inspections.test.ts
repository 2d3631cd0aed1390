import { describe, expect } from 'vitest';

import { it } from '../support/property-test.ts';
import { createRecord, prepareCreateEntry } from '../support/record-factories.ts';

/** Records an inspection of the reminder's `nextDue`, and returns the stored reminder. */
async function completeOccurrence(client, reminder, overrides) {
  await createRecord(client, 'inspection', {
    reminderId: reminder.id,
    dueOn: reminder.nextDue,
    ...overrides,
  });
  return client.pullRecord('reminder', reminder.id);
}

describe('schedule', () => {
  it('advances 1 March to 1 September when a trade member inspects on 10 March', async ({
    owner,
    tradeMember,
  }) => {
    const reminder = await createRecord(owner, 'reminder', { nextDue: '2027-03-01', intervalCount: 6 });

    const { nextDue } = await completeOccurrence(tradeMember, reminder, { doneAt: '2027-03-10T09:00:00Z' });

    expect(nextDue).toBe('2027-09-01');
  });

  it('advances once for two concurrent inspections of one occurrence', async ({ owner, tradeMember }) => {
    const reminder = await createRecord(owner, 'reminder', { nextDue: '2027-03-01', intervalCount: 6 });

    await Promise.all([completeOccurrence(owner, reminder), completeOccurrence(tradeMember, reminder)]);

    expect(await owner.pullRecords('inspection')).toHaveLength(2);
    expect(await owner.pullRecords('reminder')).toMatchObject([{ nextDue: '2027-09-01' }]);
  });

  it('returns to the 31st after February, also after an edit of the title', async ({ owner }) => {
    let reminder = await createRecord(owner, 'reminder', { nextDue: '2027-01-31', intervalCount: 1 });
    reminder = await completeOccurrence(owner, reminder);
    reminder = await owner.updateRecord('reminder', reminder, { title: 'Monthly check' });

    expect((await completeOccurrence(owner, reminder)).nextDue).toBe('2027-03-31');
  });

  it('takes anchorDay from a due date that a manager sets', async ({ owner }) => {
    const reminder = await owner.updateRecord('reminder', await createRecord(owner, 'reminder'), {
      nextDue: '2027-04-15',
    });

    expect(reminder.anchorDay).toBe(15);
  });

  it('accepts an inspection of a deleted reminder without advancing it', async ({ owner }) => {
    const reminder = await owner.deleteRecord('reminder', await createRecord(owner, 'reminder'));

    expect(await completeOccurrence(owner, reminder)).toEqual(reminder);
  });

  it('does not advance past the year 9999', async ({ owner }) => {
    const reminder = await createRecord(owner, 'reminder', { nextDue: '9999-12-01' });

    expect((await completeOccurrence(owner, reminder)).nextDue).toBe('9999-12-01');
  });
});

describe('failure ticket', () => {
  it("creates a high-priority ticket for the door of a trade member's failed inspection", async ({
    owner,
    tradeMember,
  }) => {
    const door = await createRecord(owner, 'door');

    const inspection = await createRecord(tradeMember, 'inspection', {
      result: 'fail',
      note: 'Closer is broken',
      targetType: 'door',
      targetId: door.id,
    });

    expect(await owner.pullRecords('ticket')).toMatchObject([
      {
        id: inspection.ticketId,
        inspectionId: inspection.id,
        priority: 'high',
        description: 'Closer is broken',
        linkedType: 'door',
        linkedId: door.id,
      },
    ]);
  });

  it('creates no ticket for a pass', async ({ owner }) => {
    await createRecord(owner, 'inspection', { result: 'pass' });

    expect(await owner.pullRecords('ticket')).toEqual([]);
  });

  it('fails an inspection that has a failed checklist item', async ({ owner }) => {
    const checklist = [
      { label: 'Closes', passed: true },
      { label: 'Latches', passed: false },
    ];

    expect((await createRecord(owner, 'inspection', { result: 'pass', checklist })).result).toBe('fail');
  });

  it('creates one ticket when the result changes to fail twice', async ({ owner }) => {
    let inspection = await createRecord(owner, 'inspection', { result: 'pass' });

    for (const result of ['fail', 'pass', 'fail']) {
      inspection = await owner.updateRecord('inspection', inspection, { result });
    }

    expect(await owner.pullRecords('ticket')).toMatchObject([{ id: inspection.ticketId, version: 1 }]);
  });

  it('rejects the id of an existing ticket', async ({ owner }) => {
    const ticket = await createRecord(owner, 'ticket');

    const result = await owner.pushEntry(
      await prepareCreateEntry(owner, 'inspection', { result: 'fail', ticketId: ticket.id }),
    );

    expect(result.code).toBe('invalid_reference');
  });
});
