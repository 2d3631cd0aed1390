import { buildCheckFailedCondition } from '@/src/database/repositories/inspections';
import { countReminders, listReminders } from '@/src/database/repositories/reminders';
import { doors } from '@/src/database/schema/records';
import { calculateOnTimePercent } from '@/src/domain/reminder-status';

import { createRow } from '../support/device-actions';
import { buildRecord, TEST_PROPERTY_ID } from '../support/record-factories';
import { setUpDevices } from '../support/test-devices';

const FILTER = { propertyIds: [TEST_PROPERTY_ID] };
const DELETED_AT = '2099-01-01T00:00:00.000Z';

const { startSignedInDevice } = setUpDevices();
const zone = buildRecord('zone');

function buildDoor(values = {}) {
  return buildRecord('door', { zoneId: zone.id, ...values });
}

function buildDoorReminder(door) {
  return buildRecord('reminder', { targetType: 'door', targetId: door.id });
}

describe('with a pending inspection of the overdue reminder', () => {
  async function startDevice() {
    const overdueReminder = buildRecord('reminder', { title: 'Completed', nextDue: '2027-03-01' });
    const device = await startSignedInDevice({
      reminder: [
        overdueReminder,
        buildRecord('reminder', { title: 'Due', nextDue: '2027-03-12' }),
        buildRecord('reminder', { title: 'Paused', nextDue: '2027-01-01', active: false }),
        buildRecord('reminder', { title: 'Deleted', deletedAt: DELETED_AT }),
      ],
    });
    device.services.network.setOnline(false);
    await createRow(device, TEST_PROPERTY_ID, 'inspection', {
      reminderId: overdueReminder.id,
      dueOn: '2027-03-01',
    });
    return device;
  }

  it('sorts by the derived due date, with paused reminders last', async () => {
    const { database } = await startDevice();

    const reminders = await listReminders(database, FILTER);

    expect(reminders.map((reminder) => reminder.title)).toEqual(['Due', 'Completed', 'Paused']);
  });

  it('counts by the derived due date', async () => {
    const { database } = await startDevice();

    expect(await countReminders(database, FILTER, '2027-03-10')).toEqual({
      overdue: 0,
      due: 1,
      upcoming: 1,
      paused: 1,
    });
  });
});

it('sorts reminders of one date by door label, T2 before T10', async () => {
  const doorRecords = ['T10', 'T2', 'T1'].map((label) => buildDoor({ label }));
  const { database } = await startSignedInDevice({
    door: doorRecords,
    reminder: doorRecords.map(buildDoorReminder),
  });

  const reminders = await listReminders(database, FILTER);

  expect(reminders.map((reminder) => reminder.targetLabel)).toEqual(['T1', 'T2', 'T10']);
});

it('returns a null targetLabel for a deleted door', async () => {
  const door = buildDoor({ deletedAt: DELETED_AT });
  const { database } = await startSignedInDevice({ door: [door], reminder: [buildDoorReminder(door)] });

  expect(await listReminders(database, FILTER)).toMatchObject([{ targetLabel: null }]);
});

it.each([
  ['no inspection', false, []],
  ['a pass, then a fail', true, [{ result: 'pass' }, { result: 'fail' }]],
  ['a fail, then a pass', false, [{ result: 'fail' }, { result: 'pass' }]],
  ['a fail, then a deleted pass', true, [{ result: 'fail' }, { result: 'pass', deletedAt: DELETED_AT }]],
])('evaluates the check-failed condition of a door with %s to %s', async (_, expected, inspections) => {
  const door = buildDoor();
  const { database } = await startSignedInDevice({
    door: [door],
    inspection: inspections.map((values, index) =>
      buildRecord('inspection', {
        targetType: 'door',
        targetId: door.id,
        doneAt: `2027-01-0${index + 1}T08:00:00.000Z`,
        ...values,
      }),
    ),
  });

  const rows = await database.select({ isFailed: buildCheckFailedCondition(doors.id) }).from(doors);

  expect(rows).toEqual([{ isFailed: expected }]);
});

it.each([
  [96, 2, 46],
  [99, 1, 999],
  [100, 0, 5],
  [0, 3, 0],
])(
  'calculates %i percent on time for %i overdue and %i upcoming reminders',
  (expected, overdue, upcoming) => {
    expect(calculateOnTimePercent({ overdue, due: 0, upcoming, paused: 7 })).toBe(expected);
  },
);
