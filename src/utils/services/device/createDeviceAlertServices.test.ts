import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { createDeviceAlertServices } from './createDeviceAlertServices';
import { defineNewsTask } from './defineNewsTask';

jest.mock('./createDeviceNotifier', () => ({ createDeviceNotifier: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function runDefinedTask(services) {
  defineNewsTask(services);
  return new Map(defineTask.mock.calls).get('news-alerts')();
}

test('the news task is registered with an interval of 240 minutes', async () => {
  await createDeviceAlertServices().setNewsTaskRegistered(true);
  expect(registerTaskAsync).toHaveBeenCalledWith('news-alerts', { minimumInterval: 240 });
});

test('the news task is unregistered by name', async () => {
  await createDeviceAlertServices().setNewsTaskRegistered(false);
  expect(unregisterTaskAsync).toHaveBeenCalledWith('news-alerts');
});

test('the task reports success', async () => {
  expect(await runDefinedTask(await createFakeServices())).toBe('success');
});

test('the task reports failure if the database cannot be opened', async () => {
  const services = await createFakeServices();
  services.openDatabase.mockRejectedValue(new Error('locked'));
  expect(await runDefinedTask(services)).toBe('failed');
});
