import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from '../../src/platform/notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FIRE_AT = Date.UTC(2027, 0, 8, 12, 25);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

beforeEach(jest.clearAllMocks);

test.each([
  [GRANTED, 'granted'],
  [DENIED, 'denied'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
])('reads the response %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().permission()).toBe(expected);
});

test('schedules a dated notification under the given id', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);

  await createNotifier().schedule('budget-alarm', FIRE_AT, '5 minutes left for Reading today.');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'budget-alarm',
    content: { title: 'Daywell', body: '5 minutes left for Reading today.', sound: true },
    trigger: { type: 'date', date: FIRE_AT, channelId: 'budget-alarms' },
  });
});

test('returns "denied" and schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED);

  expect(await createNotifier().schedule('budget-alarm', FIRE_AT, 'text')).toBe('denied');
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('creates a channel for the permission prompt on Android only', async () => {
  await createNotifier().requestPermission();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);

  expect(channelIds).toEqual(Platform.select({ android: ['budget-alarms'], ios: [] }));
});

test('shows an alarm while the app is in the foreground', async () => {
  createNotifier();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});
