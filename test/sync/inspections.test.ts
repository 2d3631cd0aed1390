import { recordInspection } from '@/src/application/inspections';
import { findReminder } from '@/src/database/repositories/reminders';
import { countOpenTickets } from '@/src/database/repositories/tickets';
import { buildReminderSubject } from '@/src/domain/inspection-form';

import {
  createRow,
  deleteRow,
  findRow,
  listNotSaved,
  listRows,
  syncDevices,
  updateRow,
} from '../support/device-actions';
import { setUpRealServer } from '../support/real-server';
import { runWithClockOffset } from '../support/test-clock';
import { dropRequest } from '../support/test-network';

const { createSharedProperty } = setUpRealServer();

/** By default the reminder is due on 1 March 2027 and repeats every 6 months. */
async function createSharedReminder(values = {}) {
  const { owner, member, propertyId, membershipId } = await createSharedProperty('trade');
  const id = await createRow(owner, propertyId, 'reminder', values);
  await syncDevices(owner, member);
  return { owner, member, membershipId, reminder: { id, propertyId } };
}

async function getNextDue(device, { id, propertyId }) {
  return (await findReminder(device.database, propertyId, id)).nextDue;
}

async function markDoneOffline(device, { id, propertyId }, { result = 'pass', note = '' } = {}) {
  device.services.network.setOnline(false);
  const subject = buildReminderSubject(await findReminder(device.database, propertyId, id));
  const photoChanges = { added: [], removedIds: [] };
  await recordInspection(device, propertyId, subject, {
    answers: { checklist: [], result },
    note,
    photoChanges,
  });
}

async function reconnectDevices(...devices) {
  for (const device of devices) {
    device.services.network.setOnline(true);
    await syncDevices(device);
  }
}

it('derives the next due date offline without storing it', async () => {
  const { member, reminder } = await createSharedReminder();

  await markDoneOffline(member, reminder);

  expect(await getNextDue(member, reminder)).toBe('2027-09-01');
  expect(await findRow(member, 'reminder', reminder.id)).toMatchObject({
    nextDue: '2027-03-01',
    isPending: false,
  });
});

it('derives the same date as the server after two offline occurrences from 31 January', async () => {
  const { owner, member, reminder } = await createSharedReminder({ nextDue: '2027-01-31', intervalCount: 1 });
  await markDoneOffline(member, reminder);
  await markDoneOffline(member, reminder);
  const derivedNextDue = await getNextDue(member, reminder);

  await reconnectDevices(member, owner);

  expect([derivedNextDue, await getNextDue(owner, reminder)]).toEqual(['2027-03-31', '2027-03-31']);
});

it('advances once when two devices complete one occurrence offline', async () => {
  const { owner, member, reminder } = await createSharedReminder();
  await markDoneOffline(owner, reminder);
  await markDoneOffline(member, reminder);

  await reconnectDevices(owner, member, owner);

  for (const device of [owner, member]) {
    expect(await listRows(device, 'inspection')).toHaveLength(2);
    expect(await getNextDue(device, reminder)).toBe('2027-09-01');
  }
});

it('keeps the advanced date when the push succeeds and the pull fails', async () => {
  const { member, reminder } = await createSharedReminder();
  await markDoneOffline(member, reminder);
  member.services.network.interceptRoute('GET /sync/pull', dropRequest);

  await reconnectDevices(member);

  expect(await listRows(member, 'inspection')).toMatchObject([{ isPending: false }]);
  expect(await findRow(member, 'reminder', reminder.id)).toMatchObject({ nextDue: '2027-03-01' });
  expect(await getNextDue(member, reminder)).toBe('2027-09-01');
});

it('leaves no trace of a rejected inspection outside "Not saved"', async () => {
  const { owner, member, membershipId, reminder } = await createSharedReminder();
  await markDoneOffline(member, reminder, { result: 'fail', note: 'Does not latch' });
  await updateRow(owner, 'membership', membershipId, { role: 'viewer' });

  await reconnectDevices(owner, member);

  expect(await getNextDue(member, reminder)).toBe('2027-03-01');
  expect(await listRows(member, 'inspection')).toEqual([]);
  expect(await countOpenTickets(member.database)).toEqual(new Map());
  expect(await listNotSaved(member)).toMatchObject([{ snapshot: { note: 'Does not latch' } }]);
});

it('shows the date of a completed occurrence again when a manager sets it back', async () => {
  const { owner, member, reminder } = await createSharedReminder();
  await markDoneOffline(member, reminder);
  await reconnectDevices(member, owner);

  await updateRow(owner, 'reminder', reminder.id, { nextDue: '2027-03-01' });
  await syncDevices(owner, member);

  expect(await getNextDue(member, reminder)).toBe('2027-03-01');
});

it('prefers a later offline edit of the due date to a pending inspection', async () => {
  const { owner, reminder } = await createSharedReminder();
  await runWithClockOffset(-1, () => markDoneOffline(owner, reminder));

  await updateRow(owner, 'reminder', reminder.id, { nextDue: '2027-03-01' }, { nextDue: '2027-09-01' });

  expect(await getNextDue(owner, reminder)).toBe('2027-03-01');
});

it('keeps an offline inspection whose reminder was deleted meanwhile', async () => {
  const { owner, member, reminder } = await createSharedReminder();
  await markDoneOffline(member, reminder, { note: 'Closer adjusted' });
  await deleteRow(owner, 'reminder', reminder.id);

  await reconnectDevices(owner, member, owner);

  expect(await listRows(owner, 'inspection')).toMatchObject([
    { title: 'Fire door check', note: 'Closer adjusted' },
  ]);
});
