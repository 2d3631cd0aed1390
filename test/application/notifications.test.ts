import { FakePushService } from '@/dev/stand-ins/push-service';
import { addDays } from '@/server/src/rules/calendar-date';
import { listNotifiedReminders, replaceNotifications } from '@/src/application/notifications';
import { planNotifications } from '@/src/domain/notification-plan';

import { buildOtherMember } from '../support/member-factories';
import { buildRecord, TEST_USER } from '../support/record-factories';
import { setUpDevices } from '../support/test-devices';

const NOW = new Date('2027-01-08T12:00');

const { startSignedInDevice } = setUpDevices();

function listPlannedDates(dueDates, now = NOW) {
  const reminders = dueDates.map((nextDue) => ({ propertyId: 'a', nextDue }));
  return planNotifications(reminders, now).map((group) => group.date);
}

it('notifies 7 days before the due date, on it, and weekly afterwards', () => {
  expect(listPlannedDates(['2027-03-01']).slice(0, 4)).toEqual([
    '2027-02-22',
    '2027-03-01',
    '2027-03-08',
    '2027-03-15',
  ]);
});

it('keeps notifying weekly about a reminder that is years overdue', () => {
  expect(listPlannedDates(['2020-01-06']).slice(0, 2)).toEqual(['2027-01-11', '2027-01-18']);
});

it.each([
  ['07:59', '2027-01-08'],
  ['08:00', '2027-01-15'],
])('at %s on the due date, plans the next notification for %s', (time, expectedDate) => {
  expect(listPlannedDates(['2027-01-08'], new Date(`2027-01-08T${time}`))[0]).toBe(expectedDate);
});

it('plans one notification per property for 300 reminders with one due date', () => {
  const reminders = Array.from({ length: 300 }, (_, index) => ({
    propertyId: index < 280 ? 'a' : 'b',
    nextDue: '2027-03-01',
  }));

  const groups = planNotifications(reminders, NOW).filter((group) => group.date === '2027-03-01');

  expect(groups.map((group) => group.reminders.length)).toEqual([280, 20]);
});

it('plans only the nearest 60 notifications for 300 different due dates', () => {
  const dueDates = Array.from({ length: 300 }, (_, index) => addDays('2027-01-09', 299 - index));

  const plannedDates = listPlannedDates(dueDates);

  expect(plannedDates).toHaveLength(60);
  expect([plannedDates[0], plannedDates[59]]).toEqual(['2027-01-09', '2027-03-09']);
});

it.each([
  ['manager', ['Assigned to user', 'Assigned to a former member', 'Unassigned']],
  ['trade', ['Assigned to user']],
])('notifies the role %s about %j', async (role, expectedTitles) => {
  const [member, formerMember] = [buildOtherMember(), buildOtherMember({ endedAt: NOW.toISOString() })];
  const { database } = await startSignedInDevice({
    membership: [buildRecord('membership', { role }), member, formerMember],
    reminder: [
      { title: 'Assigned to user', assigneeId: TEST_USER.id },
      { title: 'Assigned to another member', assigneeId: member.userId },
      { title: 'Assigned to a former member', assigneeId: formerMember.userId },
      { title: 'Paused', assigneeId: TEST_USER.id, active: false },
      { title: 'Unassigned' },
    ].map((values, index) => buildRecord('reminder', { ...values, nextDue: addDays('2027-03-01', index) })),
  });

  const reminders = await listNotifiedReminders(database, TEST_USER.id);

  expect(reminders.map((reminder) => reminder.title)).toEqual(expectedTitles);
});

it('keeps only the last notifications when two replacements overlap', async () => {
  const pushService = new FakePushService();

  await Promise.all([
    replaceNotifications(pushService, [{ title: 'First' }, { title: 'Second' }]),
    replaceNotifications(pushService, [{ title: 'Third' }]),
  ]);

  expect(pushService.scheduledNotifications).toEqual([{ title: 'Third' }]);
});
