import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { runNewsTask } from '../../alerts/runNewsTask';
import type { Services } from '../services';

export const NEWS_TASK_NAME = 'news-alerts';

export function defineNewsTask(services: Services): void {
  defineTask(NEWS_TASK_NAME, async () => {
    try {
      await runNewsTask(services);
      return BackgroundTaskResult.Success;
    } catch (error) {
      services.logError(error);
      return BackgroundTaskResult.Failed;
    }
  });
}
