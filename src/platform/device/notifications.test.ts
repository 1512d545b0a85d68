import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

// jest-expo lacks the library's Android modules, so it cannot be loaded for an automatic mock.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function createResponse(request: object): Notifications.NotificationResponse {
  return { notification: { request } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  jest.resetAllMocks();
});

it('creates the channel on Android only', async () => {
  await notifications.configureChannel('Reminders');

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('returns the native token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'native-token' });

  expect(await notifications.getPushToken()).toEqual({
    token: 'native-token',
    platform: Platform.OS,
  });
});

it('returns no token in a build without push', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized.'));

  expect(await notifications.getPushToken()).toBeNull();
});

it('cancels the scheduled notifications when replacing them', async () => {
  await notifications.replaceScheduled([]);

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('schedules a notification for its date, on the channel', async () => {
  const deliverAt = new Date('2031-05-01T05:00:00Z');

  await notifications.replaceScheduled([
    { title: 'Due today', body: '500 birr', data: {}, deliverAt },
  ]);

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    type: 'date',
    date: deliverAt,
    channelId: 'default',
  });
});

it.each([
  ['content', { trigger: null, content: { data: { roundId: '1' } } }],
  [
    'APNs payload',
    { trigger: { type: 'push', payload: { roundId: '1' } }, content: { data: null } },
  ],
])('reports the tap that launched the app, with the data of its %s', (_source, request) => {
  library.getLastNotificationResponse.mockReturnValue(createResponse(request));
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ roundId: '1' });
});

it('clears a reported tap, so that a later subscriber does not repeat it', () => {
  notifications.subscribeToTaps(jest.fn());

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](
    createResponse({ trigger: null, content: { data: {} } }),
  );

  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
