import { union } from 'es-toolkit/array/union';

import type { IsoDate } from '@/domain/entities/primitives';
import { listCurrentPriceDates, planPriceStep } from '@/domain/sync/pricePlan';
import { listUsedPriceZones } from '@/domain/tariff/tariffHistory';
import { listGaps } from '@/domain/time/dateSet';
import { addDays } from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';
import { selectIsOnline } from '@/slices/runtime';
import { selectSite } from '@/slices/sites';
import { selectSyncFailure } from '@/slices/syncFailures';
import { selectSyncProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';
import { yieldToUi } from '@/workflows/processInBatches';
import { runSingleFlight } from '@/workflows/runSingleFlight';
import { isAwaitingRetry, recordFailure } from '@/workflows/sync/failures';

import { loadPrices } from './loadPrices';
import { readPriceToken } from './readPriceToken';

/** Plans each step from the current state, so it follows a tariff change during the run. */
function loadDuePrices(
  siteId: string,
  dates: IsoDate[],
  signal?: AbortSignal,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { clock }) => {
    function planNextStep() {
      const site = selectSite(getState(), siteId);
      if (!site || signal?.aborted || !selectIsOnline(getState())) return null;
      const step = planPriceStep(
        site,
        selectSyncProgress(getState(), siteId),
        dates,
        clock.getNowMs(),
      );
      return step && { site, step };
    }

    try {
      while (planNextStep()) {
        const token = await dispatch(readPriceToken());
        const plan = planNextStep();
        if (token === null || !plan) break;
        try {
          await dispatch(loadPrices(plan.site, plan.step, token));
        } catch (error) {
          // The refusal of a replaced token must not pause its successor.
          if ((await dispatch(readPriceToken())) === token) throw error;
        }
        if (planNextStep()) await yieldToUi();
      }
      return true;
    } catch (error) {
      if (selectSite(getState(), siteId))
        dispatch(recordFailure({ siteId, stage: 'prices' }, error));
      return false;
    }
  };
}

function isPriceSyncPaused(siteId: string): AppThunk<boolean> {
  return (_dispatch, getState, { clock }) =>
    isAwaitingRetry(
      selectSyncFailure(getState(), siteId, 'prices'),
      clock.getNowMs(),
    );
}

/** Loads the prices of today and tomorrow. */
export function syncCurrentPrices(
  siteId: string,
  isManual: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const site = selectSite(getState(), siteId);
    if (!site || (!isManual && dispatch(isPriceSyncPaused(siteId)))) return;

    const dates = listCurrentPriceDates(site.timeZone, clock.getNowMs());
    await dispatch(
      runSingleFlight(`currentPrices/${siteId}`, () =>
        dispatch(loadDuePrices(siteId, dates)),
      ),
    );
  };
}

/** Loads the prices of the past days that have readings or an unsuccessful attempt. */
export function syncPastPrices(
  siteId: string,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, database }) => {
    const site = selectSite(getState(), siteId);
    if (!site || dispatch(isPriceSyncPaused(siteId))) return;
    if (listUsedPriceZones(site).length === 0) return;

    const today = getLocalDate(clock.getNowMs(), site.timeZone);
    const progress = selectSyncProgress(getState(), siteId);
    const pastDates = {
      from: progress.readings[0]?.from ?? site.installDate,
      to: addDays(today, -1),
    };
    // Most syncs end here, before `listReadingDates` scans every key.
    if (listGaps(progress.prices, pastDates).length === 0) return;

    const attemptedDates = Object.keys(progress.priceAttemptsMs);
    const dates = union(database.listReadingDates(siteId), attemptedDates)
      .filter(date => date < today)
      .sort();
    await dispatch(
      runSingleFlight(`pastPrices/${siteId}`, () =>
        dispatch(loadDuePrices(siteId, dates, signal)),
      ),
    );
  };
}

export function syncAllPrices(siteId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(syncCurrentPrices(siteId, false));
    await dispatch(syncPastPrices(siteId));
  };
}
