import { randomUUID } from 'node:crypto';

import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { FakePushService } from '@/dev/stand-ins/push-service';

import { fireDoor, offices, plainDoor } from '../support/building-records';
import { buildRecord, TEST_PROPERTY_ID, TEST_USER } from '../support/record-factories';
import { pressButton, pressButtons, renderApp, renderPropertyScreen } from '../support/render-app';
import { createSignedInSyncServices } from '../support/test-sync-services';

const reminder = buildRecord('reminder', {
  nextDue: '2020-03-01',
  targetType: 'door',
  targetId: plainDoor.id,
  checklist: ['Latches', 'Seals intact'],
});
const records = { zone: [offices], door: [plainDoor], reminder: [reminder] };

function renderOffline(subpath, options) {
  return renderPropertyScreen(subpath, { role: 'trade', records, isOnline: false, ...options });
}

describe('marking a reminder done', () => {
  it('shows the next due date before saving', async () => {
    await renderOffline('reminders');

    await pressButton(/^Mark done:/);

    expect(await screen.findByText('The next check is due on 1 September 2020.')).toBeOnTheScreen();
  });

  it('asks for every checklist item', async () => {
    await renderOffline('reminders');

    await pressButtons(/^Mark done:/, 'Latches: In order', 'Mark done');

    expect(await screen.findByText('Answer every point.')).toBeOnTheScreen();
  });

  it('shows the failure and its ticket on the door while offline', async () => {
    await renderOffline(`doors/${plainDoor.id}`);
    await screen.findByRole('button', { name: 'Check door', busy: false });

    await pressButtons('Check door', 'Latches: Defect', 'Rest in order', 'Mark done');

    expect(await screen.findByText('Check failed')).toBeOnTheScreen();
    expect(await screen.findByText('High priority · Open')).toBeOnTheScreen();
  });

  it('is not offered to a viewer', async () => {
    await renderOffline('reminders', { role: 'viewer' });

    await screen.findByText('Fire door check');

    expect(screen.queryByRole('button', { name: /^Mark done/ })).not.toBeOnTheScreen();
  });
});

it.each([
  ['its author', TEST_USER.id, 1],
  ['another trade member', randomUUID(), 0],
])(
  'gives %s of an inspection the expected number of edit buttons',
  async (_description, doneBy, expectedCount) => {
    const inspection = buildRecord('inspection', { doneBy });
    await renderOffline(`inspections/${inspection.id}`, { records: { inspection: [inspection] } });

    await screen.findByText(/^Passed on/);

    expect(screen.queryAllByRole('button', { name: 'Edit check' })).toHaveLength(expectedCount);
  },
);

it('skips the doors that already have the reminder', async () => {
  await renderOffline('reminders/new', {
    role: 'manager',
    records: { ...records, door: [plainDoor, fireDoor] },
  });

  await pressButton('Fire door check');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Many doors' }));
  await pressButton('Create 1 reminder');

  expect(await screen.findByText('1 reminder created.')).toBeOnTheScreen();
});

describe('notifications', () => {
  it('schedules at most 60 for 300 reminders, and counts them in the text', async () => {
    const manyReminders = Array.from({ length: 300 }, () => buildRecord('reminder'));

    const { services } = await renderOffline('measures', {
      role: 'owner',
      records: { reminder: manyReminders },
    });

    await waitFor(() => expect(services.push.scheduledNotifications).toHaveLength(60));
    expect(services.push.scheduledNotifications[0].body).toMatch(/and 299 more checks$/);
  });

  it('names the door in the text', async () => {
    const { services } = await renderOffline('measures', { role: 'owner' });

    await waitFor(() =>
      expect(services.push.scheduledNotifications[0].body).toMatch(/^Fire door check · T10 · /),
    );
  });

  it('opens the reminders when one is tapped', async () => {
    const { services } = await renderOffline('measures');
    await screen.findByText('No measures yet');

    await act(async () => services.push.tapNotification({ propertyId: TEST_PROPERTY_ID }));

    expect(await screen.findByText('0 of 1 check on time')).toBeOnTheScreen();
  });

  it('shows the tab badge when the permission is denied', async () => {
    await renderOffline('measures', { services: { push: new FakePushService('denied') } });

    expect(await screen.findByRole('tab', { name: 'Reminders, 1' })).toBeOnTheScreen();
  });

  it('are cancelled at sign-out', async () => {
    const syncServices = await createSignedInSyncServices({
      records: { property: [buildRecord('property')], ...records },
    });
    const { services } = renderApp(syncServices, '/settings');
    await waitFor(() => expect(services.push.scheduledNotifications).toHaveLength(60));

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    await waitFor(() => expect(services.push.scheduledNotifications).toEqual([]));
  });
});
