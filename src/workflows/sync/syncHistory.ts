import type { DateRange } from '@/domain/entities/primitives';
import type { BackfillStep, LoadedDates } from '@/domain/sync/backfillPlan';
import {
  getFinalDates,
  planBackfillStep,
  planRecentTotals,
} from '@/domain/sync/backfillPlan';
import { selectSiteLink } from '@/slices/links';
import { selectLiveReading } from '@/slices/liveReadings';
import { selectIsOnline } from '@/slices/runtime';
import { selectSite } from '@/slices/sites';
import { selectSyncFailure } from '@/slices/syncFailures';
import { selectSyncProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';

import { isQuotaPaused } from './failures';
import { loadOpenReadings } from './loadOpenReadings';
import { markLostTotals } from './markLostTotals';
import { runBackfillStep } from './runBackfillStep';
import type { SyncSession } from './runInverterStage';
import { runInverterStage } from './runInverterStage';

type Planner = (
  loaded: LoadedDates,
  finalDates: DateRange,
) => BackfillStep | null;

/** History is requested only while live requests succeed and no quota is exhausted. */
function canRequestHistory(siteId: string): AppThunk<boolean> {
  return (_dispatch, getState, { clock }) => {
    const state = getState();
    return (
      selectIsOnline(state) &&
      selectSiteLink(state, siteId)?.status === 'ok' &&
      selectSyncFailure(state, siteId, 'live') === null &&
      !isQuotaPaused(
        selectSyncFailure(state, siteId, 'recent'),
        clock.getNowMs(),
      ) &&
      !isQuotaPaused(
        selectSyncFailure(state, siteId, 'backfill'),
        clock.getNowMs(),
      )
    );
  };
}

function planStep(
  siteId: string,
  planner: Planner,
): AppThunk<BackfillStep | null> {
  return (_dispatch, getState, { clock }) => {
    const site = selectSite(getState(), siteId);
    const liveReading = selectLiveReading(getState(), siteId);
    if (!site || !liveReading) return null;
    return planner(
      selectSyncProgress(getState(), siteId),
      getFinalDates(site, liveReading.ts, clock.getNowMs()),
    );
  };
}

function loadRecentHistory(
  session: SyncSession,
  isManual: boolean,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const planTotals = () =>
      dispatch(planStep(session.siteId, planRecentTotals));

    // Totals are due once a day, which is also often enough for this check.
    if (planTotals()) await dispatch(markLostTotals(session));
    const step = planTotals();
    if (step) await dispatch(runBackfillStep(session, step));

    await dispatch(loadOpenReadings(session, isManual));
  };
}

function loadOlderHistory(
  session: SyncSession,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return async dispatch => {
    while (!signal?.aborted && dispatch(canBackfill(session.siteId))) {
      const step = dispatch(planStep(session.siteId, planBackfillStep));
      if (!step) return;
      await dispatch(runBackfillStep(session, step));
    }
  };
}

/** A day's readings are loaded after its final total. */
function canBackfill(siteId: string): AppThunk<boolean> {
  return dispatch =>
    dispatch(canRequestHistory(siteId)) &&
    dispatch(planStep(siteId, planRecentTotals)) === null;
}

/** Loads the absent totals of the last 90 days, then today's readings. */
export function syncRecentHistory(
  siteId: string,
  isManual: boolean,
): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!dispatch(canRequestHistory(siteId))) return;
    await dispatch(
      runInverterStage({ siteId, stage: 'recent' }, session =>
        loadRecentHistory(session, isManual),
      ),
    );
  };
}

/** Loads the remaining history until it is complete, a request fails or `signal` aborts. */
export function backfillHistory(
  siteId: string,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!dispatch(canBackfill(siteId))) return;
    await dispatch(
      runInverterStage({ siteId, stage: 'backfill' }, session =>
        loadOlderHistory(session, signal),
      ),
    );
  };
}
