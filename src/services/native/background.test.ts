import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundScheduler } from './background';

jest.mock('expo-task-manager');
jest.mock('expo-background-task');

function defineJob(job = async () => {}) {
  backgroundScheduler.defineJob(job);
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { taskName, runTask };
}

it('reports a completed job as a success', async () => {
  expect(await defineJob().runTask()).toBe(BackgroundTaskResult.Success);
});

it('reports a rejected job as a failure', async () => {
  const { runTask } = defineJob(() => Promise.reject(new Error('Request timed out')));
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

it('registers the defined task with an interval in minutes', async () => {
  const { taskName } = defineJob();
  await backgroundScheduler.setEnabled(true);
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('unregisters the defined task', async () => {
  const { taskName } = defineJob();
  await backgroundScheduler.setEnabled(false);
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
