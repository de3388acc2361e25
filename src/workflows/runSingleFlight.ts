import type { AppThunk } from '@/store';

/**
 * Starts `task`, or joins the running task with the same `key`. A task that
 * started before a restore is never joined.
 */
export function runSingleFlight(
  key: string,
  task: () => Promise<boolean>,
): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { runningTasks, generations }) => {
    const taskKey = `${generations.getActiveGeneration()}/${key}`;
    const result =
      runningTasks.get(taskKey) ??
      task().finally(() => runningTasks.delete(taskKey));
    runningTasks.set(taskKey, result);
    return result;
  };
}
