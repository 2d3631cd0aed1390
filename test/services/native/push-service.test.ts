import * as Notifications from 'expo-notifications';

import { createNativePushService } from '@/src/services/native/push-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const pushService = createNativePushService();

it("creates Android's channel before it asks for the permission", async () => {
  await pushService.register();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('maps a denial with canAskAgain %s to %s', async (canAskAgain, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

  expect(await pushService.getPermission()).toBe(expectedPermission);
});

it('schedules with a typed date trigger', async () => {
  await pushService.schedule({ triggerAt: '2027-03-01T07:00:00.000Z' });

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toMatchObject({
    type: 'date',
    date: new Date('2027-03-01T07:00:00.000Z'),
  });
});

it('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { propertyId: 'a' } } } },
  });
  const listener = jest.fn();

  pushService.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('a');
});
