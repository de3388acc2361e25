import { union } from 'es-toolkit';

import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { BackfillStep } from '@/domain/sync/backfillPlan';
import { clearSyncFailure, selectSyncFailure } from '@/slices/syncFailures';
import {
  markDatesLoaded,
  selectSyncProgress,
  updateSyncProgress,
} from '@/slices/syncProgress';
import type { AppThunk } from '@/store';

import { describeFailure } from './failures';
import type { SyncSession } from './runInverterStage';
import { storeFinalTotals, updateTotalFromReadings } from './storeTotals';

/** A step is skipped after this many retries, so it cannot block all older dates. */
const MAX_INVALID_RESPONSE_RETRIES = 3;

function loadTotals(
  { siteId, provider, request, requireSite }: SyncSession,
  dateRange: DateRange,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const totals = await provider.fetchDailyTotals(
      request,
      dateRange.from,
      dateRange.to,
    );
    const newDates = storeFinalTotals(
      database,
      requireSite(),
      dateRange,
      totals,
    );
    if (newDates.length === 0) return;

    const unconfirmedDates = union(
      selectSyncProgress(getState(), siteId).unconfirmedDates,
      newDates,
    );
    dispatch(updateSyncProgress({ siteId, changes: { unconfirmedDates } }));
  };
}

function loadReadings(
  { siteId, provider, request, requireSite }: SyncSession,
  date: IsoDate,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { database }) => {
    const readings = await provider.fetchHistory(request, date, date);
    const site = requireSite();
    if (readings.length === 0) return;

    const { unconfirmedDates } = selectSyncProgress(getState(), siteId);
    database.upsertReadings(siteId, date, readings);
    updateTotalFromReadings(database, site, date, {
      isConfirmed: !unconfirmedDates.includes(date),
    });
  };
}

/** Loads the final values of the step's dates, then records the progress. */
export function runBackfillStep(
  session: SyncSession,
  step: BackfillStep,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { siteId, stage } = session;
    try {
      await dispatch(
        step.series === 'totals'
          ? loadTotals(session, step.dateRange)
          : loadReadings(session, step.dateRange.from),
      );
    } catch (error) {
      const previous = selectSyncFailure(getState(), siteId, stage);
      const isSkipped =
        describeFailure(error).kind === 'invalid_response' &&
        previous?.kind === 'invalid_response' &&
        previous.failureCount >= MAX_INVALID_RESPONSE_RETRIES;
      if (!isSkipped) throw error;
    }

    session.requireSite();
    dispatch(markDatesLoaded({ siteId, ...step }));
    dispatch(clearSyncFailure({ siteId, stage }));
  };
}
