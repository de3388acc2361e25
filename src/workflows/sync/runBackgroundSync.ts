import { logError } from '@/log';
import { selectSites } from '@/slices/sites';
import { selectIsRefreshing } from '@/slices/syncActivity';
import { selectSyncFailure } from '@/slices/syncFailures';
import type { AppThunk } from '@/store';
import { updateNotifications } from '@/workflows/alerts/updateNotifications';
import { startApp } from '@/workflows/startApp';
import { flushState } from '@/workflows/storage/flushState';

import { syncAllSites } from './syncSite';

/** The system can end a background task after about 30 seconds. */
const TIME_BUDGET_MS = 25_000;

/** Unfinished history is no failure, because the next sync resumes it. */
function syncWithinBudget(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const hasLiveReadings = () =>
      selectSites(getState()).every(
        ({ id }) =>
          !selectIsRefreshing(getState(), id) &&
          !selectSyncFailure(getState(), id, 'live'),
      );

    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      const timer = setTimeout(() => {
        controller.abort();
        resolve(hasLiveReadings());
      }, TIME_BUDGET_MS);

      dispatch(syncAllSites(controller.signal))
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
  };
}

/** The background task. It needs no React, never rejects, and resolves with true on success. */
export function runBackgroundSync(): AppThunk<Promise<boolean>> {
  return async dispatch => {
    try {
      if ((await dispatch(startApp())) !== 'ready') return false;
      const isSuccess = await dispatch(syncWithinBudget());
      // A sync that exceeded the time budget has not reached its own update.
      await dispatch(updateNotifications());
      await dispatch(flushState());
      return isSuccess;
    } catch (error) {
      logError('The background sync failed', error);
      return false;
    }
  };
}
