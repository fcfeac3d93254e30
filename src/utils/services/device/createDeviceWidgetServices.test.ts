import { ExtensionStorage } from '@bacons/apple-targets';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { createDeviceWidgetServices } from './createDeviceWidgetServices';

jest.mock('@bacons/apple-targets');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SNAPSHOT = { days: [] };

function createServices(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceWidgetServices();
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('iOS writes the snapshot to the App Group as JSON', async () => {
  await createServices('ios').saveWidgetSnapshot(SNAPSHOT);
  expect(ExtensionStorage).toHaveBeenCalledWith('group.ch.passweg.app');
  expect(ExtensionStorage.prototype.set).toHaveBeenCalledWith('widgetSnapshot', '{"days":[]}');
});

test('iOS removes the snapshot for null', async () => {
  await createServices('ios').saveWidgetSnapshot(null);
  expect(ExtensionStorage.prototype.remove).toHaveBeenCalledWith('widgetSnapshot');
});

test.each([SNAPSHOT, null])('iOS reloads all timelines after saving %j', async (snapshot) => {
  await createServices('ios').saveWidgetSnapshot(snapshot);
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledWith();
});

test('Android keeps the snapshot for a later process', async () => {
  await createServices('android').saveWidgetSnapshot(SNAPSHOT);
  expect(await createServices('android').loadWidgetSnapshot()).toEqual(SNAPSHOT);
});

test('Android removes the snapshot for null', async () => {
  const services = createServices('android');
  await services.saveWidgetSnapshot(SNAPSHOT);
  await services.saveWidgetSnapshot(null);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('Android redraws after the snapshot is stored', async () => {
  const services = createServices('android');
  const drawSnapshot = jest.fn();
  services.setWidgetRedrawHandler(async () => drawSnapshot(await services.loadWidgetSnapshot()));
  await services.saveWidgetSnapshot(SNAPSHOT);
  expect(drawSnapshot).toHaveBeenCalledWith(SNAPSHOT);
});

test.each([
  ['active', 1],
  ['background', 0],
])('yielding in the %s state starts %i timers', (status, expectedTimerCount) => {
  AppState.currentState = status;
  jest.clearAllTimers();
  createServices('android').yieldToUserInput();
  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});
