import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePush } from './nativePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const system = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const isAndroid = Platform.OS === 'android';
const target = { carId: 'car-1', chargeId: 'charge-1' };
const alert = { ...target, id: 'alert-1', category: 'security', title: 'Title', body: 'Body', showAt: null } as const;

beforeEach(() => {
  jest.resetAllMocks();
  system.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('register declares an Android channel or an iOS category for each alert category', async () => {
  await nativePush.register();

  const declare = isAndroid ? system.setNotificationChannelAsync : system.setNotificationCategoryAsync;
  expect(declare.mock.calls.map(([id]) => id)).toEqual(['charge', 'security', 'tires', 'battery', 'software']);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('register with canAskAgain %s resolves to %s', async (canAskAgain, expectedPermission) => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  system.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await nativePush.register()).toBe(expectedPermission);
});

test('a notification has the id, text, category and target of its alert', async () => {
  await nativePush.schedule(alert);

  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert-1',
    content: expect.objectContaining({ title: 'Title', body: 'Body', categoryIdentifier: 'security', data: target }),
    trigger: { channelId: 'security' },
  });
});

test('a deferred alert has a date trigger', async () => {
  const showAt = new Date('2026-10-03T05:00:00Z');

  await nativePush.schedule({ ...alert, showAt });

  const [[{ trigger }]] = system.scheduleNotificationAsync.mock.calls;
  expect(trigger).toEqual({ type: 'date', date: showAt, channelId: 'security' });
});

test('an alert is refused without permission', async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await nativePush.schedule(alert)).toBe(false);
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a channel that the user turned off refuses its alerts on Android only', async () => {
  system.setNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });

  expect(await nativePush.schedule(alert)).toBe(!isAndroid);
});

test('the tap that launched the app is reported and cleared', () => {
  system.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data: target } } } });
  const listener = jest.fn();

  nativePush.onOpen(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});
