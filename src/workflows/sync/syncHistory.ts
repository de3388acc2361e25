import { BRANDS } from '@/api/brands';
import type { BackfillScope } from '@/domain/sync/backfillPlan';
import {
  getFinalDates,
  hasNewFinalDate,
  planBackfillStep,
  planRecentTotals,
} from '@/domain/sync/backfillPlan';
import { selectSiteLink } from '@/slices/links';
import { selectLiveReading } from '@/slices/liveReadings';
import { selectIsOnline } from '@/slices/runtime';
import { selectSite } from '@/slices/sites';
import type { SiteStage } from '@/slices/syncFailures';
import { selectSyncFailure } from '@/slices/syncFailures';
import { selectSyncProgress, updateSyncProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';

import { HISTORY_STAGES, isHistoryPaused } from './failures';
import { loadOpenReadings } from './loadOpenReadings';
import { markLostTotals } from './markLostTotals';
import { reopenIncompleteDates } from './reopenIncompleteDates';
import { runBackfillStep } from './runBackfillStep';
import type { StageTask, SyncSession } from './runInverterStage';
import { runInverterStage } from './runInverterStage';
import { syncLiveReading } from './syncLiveReading';

/** History is requested only while live requests succeed. */
function canRequestHistory(siteId: string): AppThunk<boolean> {
  return (_dispatch, getState, { clock }) => {
    const state = getState();
    const isPaused = HISTORY_STAGES.some(stage =>
      isHistoryPaused(
        selectSyncFailure(state, siteId, stage),
        clock.getNowMs(),
      ),
    );
    return (
      selectIsOnline(state) &&
      selectSiteLink(state, siteId)?.status === 'ok' &&
      selectSyncFailure(state, siteId, 'live') === null &&
      !isPaused
    );
  };
}

function getBackfillScope(siteId: string): AppThunk<BackfillScope | null> {
  return (_dispatch, getState, { clock }) => {
    const site = selectSite(getState(), siteId);
    const link = selectSiteLink(getState(), siteId);
    const liveReading = selectLiveReading(getState(), siteId);
    if (!site || !link || !liveReading) return null;
    return {
      progress: selectSyncProgress(getState(), siteId),
      finalDates: getFinalDates(site, liveReading.ts, clock.getNowMs()),
      monthsPerRequest: BRANDS[link.brand].totalMonthsPerRequest,
    };
  };
}

/** Plans each step from the current state, so it follows changes during the run. */
function runSteps(
  session: SyncSession,
  planStep: typeof planBackfillStep,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return async dispatch => {
    while (!signal?.aborted && dispatch(canRequestHistory(session.siteId))) {
      const scope = dispatch(getBackfillScope(session.siteId));
      const step = scope && planStep(scope);
      if (!step) return;
      await dispatch(runBackfillStep(session, step));
    }
  };
}

function loadRecentHistory(
  session: SyncSession,
  isManual: boolean,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const { siteId } = session;
    const scope = dispatch(getBackfillScope(siteId));
    if (scope && hasNewFinalDate(scope)) {
      dispatch(updateSyncProgress({ siteId, changes: { deferredSteps: [] } }));
      dispatch(reopenIncompleteDates(siteId, scope.finalDates.to));
      await dispatch(markLostTotals(session));
    }

    await dispatch(runSteps(session, planRecentTotals));
    await dispatch(loadOpenReadings(session, isManual));
  };
}

function runHistoryStage(
  { siteId, stage }: SiteStage,
  task: StageTask,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!dispatch(canRequestHistory(siteId))) return;
    await dispatch(runInverterStage({ siteId, stage }, task));

    // Valid keys can lack the permission for one endpoint, so a live request
    // decides the link's status.
    if (selectSyncFailure(getState(), siteId, stage)?.kind === 'auth')
      await dispatch(syncLiveReading(siteId, false));
  };
}

/** Loads the absent totals of the last 90 days, then today's readings. */
export function syncRecentHistory(
  siteId: string,
  isManual: boolean,
): AppThunk<Promise<void>> {
  return runHistoryStage({ siteId, stage: 'recent' }, session =>
    loadRecentHistory(session, isManual),
  );
}

/** Loads the remaining history until it is complete, a request fails or `signal` aborts. */
export function backfillHistory(
  siteId: string,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return runHistoryStage({ siteId, stage: 'backfill' }, session =>
    runSteps(session, planBackfillStep, signal),
  );
}
