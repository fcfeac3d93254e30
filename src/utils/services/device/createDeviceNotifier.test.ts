import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { getAlertFingerprint } from '../../alerts/alert';
import { createDeviceNotifier } from './createDeviceNotifier';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = {
  id: 'alert-1',
  type: 'dailyQuestions',
  title: 'Title',
  body: 'Body',
  target: { kind: 'dailyQuestions', personId: 'person-1' },
  triggerAt: new Date('2027-01-09T19:00'),
};

let notifier;

beforeEach(async () => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  await AsyncStorage.clear();
  notifier = createDeviceNotifier();
});

function listenAfterLaunch(target) {
  const request = { identifier: 'alert-1', content: { data: { target } } };
  const response = { notification: { date: 1, request } };
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  notifier.addAlertResponseListener(listener);
  return { listener, response };
}

test('an alert is scheduled by date on the channel of its type', async () => {
  await notifier.scheduleAlert(ALERT);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'alert-1',
    content: { title: 'Title', body: 'Body', data: { target: ALERT.target } },
    trigger: { type: 'date', date: ALERT.triggerAt, channelId: 'dailyQuestions' },
  });
});

test('a scheduled alert is read back with its fingerprint', async () => {
  await notifier.scheduleAlert(ALERT);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
  expect(await notifier.getScheduledAlerts()).toEqual([
    { id: 'alert-1', fingerprint: getAlertFingerprint(ALERT) },
  ]);
});

test.each([
  ['android', { channelId: 'dailyQuestions' }],
  ['ios', null],
])('on %s, an immediate alert has the trigger %j', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await notifier.presentAlert(ALERT);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual(expected);
});

test('an alert is shown while the app is open', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('Android’s channels exist before permission is requested', async () => {
  await notifier.requestPermission();
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder.at(-1)).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  ['granted', true, 'granted'],
  ['denied', false, 'denied'],
  ['denied', true, 'undetermined'],
])(
  'before a request, status %s with canAskAgain %s is %s',
  async (status, canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    expect(await notifier.getPermissionStatus()).toBe(expected);
  },
);

test('after a request, a denial counts although Android could ask again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  await notifier.requestPermission();
  expect(await notifier.getPermissionStatus()).toBe('denied');
});

test('the tap that started the app is reported once', () => {
  const { listener, response } = listenAfterLaunch(ALERT.target);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(response);
  expect(listener.mock.calls).toEqual([[ALERT.target]]);
});

test('a reported tap is cleared', () => {
  listenAfterLaunch(ALERT.target);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([undefined, { kind: 'news', url: 'http://example.org' }])(
  'target %j is ignored',
  (target) => {
    expect(listenAfterLaunch(target).listener).not.toHaveBeenCalled();
  },
);
