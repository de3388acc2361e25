import type { BackgroundTaskOptions } from 'expo-background-task';
import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask, getTaskOptionsAsync } from 'expo-task-manager';
import PQueue from 'p-queue';

import type { BackgroundScheduler } from '@/services';

const SYNC_TASK_NAME = 'sync';
/** Neither operating system runs a task more often. */
const SHORTEST_INTERVAL_MIN = 15;

/**
 * Call it at the entry point's module scope: a background launch mounts no
 * component. `runSync` resolves with true on success.
 */
export function defineSyncTask(runSync: () => Promise<boolean>): void {
  defineTask(SYNC_TASK_NAME, async () =>
    (await runSync())
      ? BackgroundTaskResult.Success
      : BackgroundTaskResult.Failed,
  );
}

async function registerSyncTask(intervalMin: number): Promise<void> {
  const minimumInterval = Math.max(intervalMin, SHORTEST_INTERVAL_MIN);
  const options = await getTaskOptionsAsync<BackgroundTaskOptions | null>(
    SYNC_TASK_NAME,
  );
  // Unregistering cancels a running task and restarts the interval.
  if (options?.minimumInterval === minimumInterval) return;

  // registerTaskAsync ignores the new options of a registered task.
  await unregisterTaskAsync(SYNC_TASK_NAME);
  await registerTaskAsync(SYNC_TASK_NAME, { minimumInterval });
}

export function createBackgroundScheduler(): BackgroundScheduler {
  const queue = new PQueue({ concurrency: 1 });

  return {
    registerSyncTask: intervalMin =>
      queue.add(() => registerSyncTask(intervalMin)),
    unregisterSyncTask: () =>
      queue.add(() => unregisterTaskAsync(SYNC_TASK_NAME)),
  };
}
