import { logError } from '@/log';
import type { AppThunk } from '@/store';
import { updateNotifications } from '@/workflows/alerts/updateNotifications';
import { replaceAllData } from '@/workflows/storage/replaceAllData';

/** The database is first: replacing it discards the writes of a running sync. */
const DELETION_STEPS = [
  'database',
  'credentials',
  'notifications',
  'backgroundTask',
  'exportFiles',
] as const;

export type DeletionStep = (typeof DELETION_STEPS)[number];

function deleteDatabase(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { generations, storage }) => {
    await dispatch(replaceAllData({}));
    // replaceAllData only logs a failure of these calls. Here it must reject.
    generations.deleteInactiveGenerations();
    storage.compactStorage();
  };
}

function cancelAllNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    // Waits for a running update, which could still schedule a notification.
    await dispatch(updateNotifications());
    // The update keeps the notifications of rules that could not be deleted.
    const ids = await notifier.listScheduledIds();
    await Promise.all(ids.map(id => notifier.cancelNotification(id)));
  };
}

/** Runs every step, also after a failure, and resolves with the steps that failed. */
export function deleteAllData(): AppThunk<Promise<DeletionStep[]>> {
  return async (
    dispatch,
    _getState,
    { backgroundScheduler, credentialStore, files },
  ) => {
    const operations: Record<DeletionStep, () => Promise<void> | void> = {
      database: () => dispatch(deleteDatabase()),
      credentials: () => credentialStore.deleteAllSecrets(),
      notifications: () => dispatch(cancelAllNotifications()),
      backgroundTask: () => backgroundScheduler.unregisterSyncTask(),
      exportFiles: () => files.deleteExportFiles(),
    };

    const failedSteps: DeletionStep[] = [];
    for (const step of DELETION_STEPS) {
      try {
        await operations[step]();
      } catch (error) {
        logError(`Deletion step "${step}" failed`, error);
        failedSteps.push(step);
      }
    }
    return failedSteps;
  };
}
