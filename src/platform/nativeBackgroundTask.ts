import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from './backgroundTask';

const TASK_NAME = 'background-refresh';
const MIN_INTERVAL_MINUTES = 15;

export const nativeBackgroundTask: BackgroundTask = {
  define: (run) =>
    defineTask(TASK_NAME, () =>
      run().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
