// A sync has stages: the live reading; recent history and current prices; then
// backfill and past prices. Each stage runs once per site at a time, and a
// second sync joins it, so the live reading never waits for a later stage.
// No stage rejects: failures are in the `syncFailures` slice.
import { selectSites } from '@/slices/sites';
import type { AppThunk } from '@/store';
import { updateNotifications } from '@/workflows/alerts/updateNotifications';
import {
  syncCurrentPrices,
  syncPastPrices,
} from '@/workflows/prices/syncPrices';
import { recalculateTotals } from '@/workflows/totals/recalculateTotals';

import { checkNetwork } from './checkNetwork';
import { backfillHistory, syncRecentHistory } from './syncHistory';
import { syncLiveReading } from './syncLiveReading';

interface SyncOptions {
  /** The user asked for this sync, so it ignores backoff and request spacing. */
  isManual?: boolean;
  /** Aborting stops backfill and past prices before their next request. */
  signal?: AbortSignal;
}

/** The stages that follow the live reading. */
export function syncSeries(
  siteId: string,
  { isManual = false, signal }: SyncOptions = {},
): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([
      dispatch(syncRecentHistory(siteId, isManual)),
      dispatch(syncCurrentPrices(siteId, isManual)),
    ]);
    // Today's total and prices are up to date, and the backfill can take long.
    await dispatch(updateNotifications());

    await dispatch(recalculateTotals(siteId));
    await dispatch(backfillHistory(siteId, signal));
    await dispatch(syncPastPrices(siteId, signal));
  };
}

/** An automatic sync. Resolves after the last stage; with false when offline or the live request failed. */
export function syncSite(
  siteId: string,
  signal?: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const isSuccess =
      (await dispatch(checkNetwork())) &&
      (await dispatch(syncLiveReading(siteId, false)));
    await dispatch(syncSeries(siteId, { signal }));
    return isSuccess;
  };
}

export function syncAllSites(signal?: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const results = await Promise.all(
      selectSites(getState()).map(({ id }) => dispatch(syncSite(id, signal))),
    );
    return results.every(Boolean);
  };
}

/** A sync that the user asked for. Resolves after the live reading, while the other stages continue. */
export function refreshSite(siteId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    if (await dispatch(checkNetwork()))
      await dispatch(syncLiveReading(siteId, true));
    void dispatch(syncSeries(siteId, { isManual: true }));
  };
}
