import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from '../BackgroundScheduler';

const TASK_NAME = 'periodic-refresh';
/** Android's minimum. The library's default is 12 hours. */
const INTERVAL_MINUTES = 15;

export class ExpoBackgroundScheduler implements BackgroundScheduler {
  defineTask(task: () => Promise<void>): void {
    TaskManager.defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
    } else {
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    }
  }
}
