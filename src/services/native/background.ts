import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from '../device';

/** The system stores this name across app updates. */
const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  defineJob(job) {
    defineTask(TASK_NAME, () =>
      job().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },

  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
