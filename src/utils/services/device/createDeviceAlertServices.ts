import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import type { AlertServices } from '../alertServices';
import { createDeviceNotifier } from './createDeviceNotifier';
import { NEWS_TASK_NAME } from './defineNewsTask';

const NEWS_INTERVAL_MINUTES = 4 * 60;

export function createDeviceAlertServices(): AlertServices {
  return {
    notifier: createDeviceNotifier(),
    setNewsTaskRegistered: (isRegistered) =>
      isRegistered
        ? registerTaskAsync(NEWS_TASK_NAME, { minimumInterval: NEWS_INTERVAL_MINUTES })
        : unregisterTaskAsync(NEWS_TASK_NAME),
  };
}
