import { logError } from '@/log';
import { replaceState } from '@/slices/rootReducer';
import type { AppThunk } from '@/store';
import { updateNotifications } from '@/workflows/alerts/updateNotifications';

import { deleteObsoleteSecrets, markSecretsObsolete } from './obsoleteSecrets';

/** The database is first: replacing it discards the writes of a running sync. */
const DELETION_STEPS = [
  'database',
  'credentials',
  'notifications',
  'backgroundTask',
  'exportFiles',
] as const;

export type DeletionStep = (typeof DELETION_STEPS)[number];

/** Deletes before it writes, unlike `replaceAllData`, so it works on a full disk. */
function deleteDatabase(): AppThunk {
  return (dispatch, _getState, { database, generations, storage }) => {
    storage.deleteAllValues();
    dispatch(replaceState({}));
    generations.activateNextGeneration();
    database.invalidateQueries();
    markSecretsObsolete(generations.activeStorage);
  };
}

function deleteCredentials(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { credentialStore }) => {
    await credentialStore.deleteAllSecrets();
    // Removes the marker that repeats this step at the next start.
    await dispatch(deleteObsoleteSecrets());
  };
}

function cancelAllNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier }) => {
    // Waits for a running update, which could still schedule a notification.
    await dispatch(updateNotifications());
    // The update keeps the notifications of rules that could not be deleted.
    const ids = await notifier.listScheduledIds();
    await Promise.all(ids.map(id => notifier.cancelNotification(id)));
    await notifier.dismissNotifications({ exceptSiteIds: [] });
  };
}

/** Runs every step, also after a failure, and resolves with the steps that failed. */
export function deleteAllData(): AppThunk<Promise<DeletionStep[]>> {
  return async (dispatch, _getState, { backgroundScheduler, files }) => {
    const operations: Record<DeletionStep, () => Promise<void> | void> = {
      database: () => dispatch(deleteDatabase()),
      credentials: () => dispatch(deleteCredentials()),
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
