import {
  clearUnmeasuredReadings,
  clearUnmeasuredTotals,
} from '@/domain/energy/meterOutage';
import type { LiveReading } from '@/domain/entities/energy';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { BackfillStep } from '@/domain/sync/backfillPlan';
import { includesDate } from '@/domain/time/dateSet';
import { isDateInRange } from '@/domain/time/isoDate';
import { selectLiveReading } from '@/slices/liveReadings';
import type { SyncFailure } from '@/slices/syncFailures';
import { clearSyncFailure, selectSyncFailure } from '@/slices/syncFailures';
import {
  deferStep,
  markDatesLoaded,
  selectSyncProgress,
  updateSyncProgress,
} from '@/slices/syncProgress';
import type { AppThunk } from '@/store';

import { describeFailure } from './failures';
import type { SyncSession } from './runInverterStage';
import { storeFinalTotals, updateTotalFromReadings } from './storeTotals';

/** A step is deferred after this many retries, so it cannot block all older dates. */
const MAX_RETRY_COUNTS: Partial<Record<SyncFailure['kind'], number>> = {
  invalid_response: 3,
  unreachable: 7,
};

function loadTotals(
  { siteId, provider, request, requireSite }: SyncSession,
  dateRange: DateRange,
  liveReading: LiveReading,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const { from, to } = dateRange;
    const totals = await provider.fetchDailyTotals(request, from, to);
    const newDates = storeFinalTotals(
      database,
      requireSite(),
      dateRange,
      totals.map(total => clearUnmeasuredTotals(total, liveReading)),
    );

    const progress = selectSyncProgress(getState(), siteId);
    const unconfirmedDates = progress.unconfirmedDates
      .filter(date => !isDateInRange(date, dateRange))
      .concat(newDates);
    dispatch(updateSyncProgress({ siteId, changes: { unconfirmedDates } }));
  };
}

function loadReadings(
  { siteId, provider, request, requireSite }: SyncSession,
  date: IsoDate,
  liveReading: LiveReading,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { database }) => {
    const readings = await provider.fetchHistory(request, date, date);
    const site = requireSite();
    if (readings.length === 0) return;

    database.upsertReadings(
      siteId,
      date,
      clearUnmeasuredReadings(readings, liveReading),
    );
    const { totals, unconfirmedDates } = selectSyncProgress(getState(), siteId);
    const isConfirmed =
      includesDate(totals, date) && !unconfirmedDates.includes(date);
    updateTotalFromReadings(database, site, date, { isConfirmed });
  };
}

function isRetryLimitReached(
  error: unknown,
  previous: SyncFailure | null,
): boolean {
  const { kind } = describeFailure(error);
  return (
    previous?.kind === kind &&
    previous.failureCount >= (MAX_RETRY_COUNTS[kind] ?? Infinity)
  );
}

/** Loads the final values of the step's dates, then records the progress. */
export function runBackfillStep(
  session: SyncSession,
  step: BackfillStep,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { siteId, stage, requireSite } = session;
    const liveReading = selectLiveReading(getState(), siteId);
    if (!liveReading) throw new Error(`Site ${siteId} has no live reading`);

    try {
      await dispatch(
        step.series === 'totals'
          ? loadTotals(session, step.dateRange, liveReading)
          : loadReadings(session, step.dateRange.from, liveReading),
      );
      dispatch(markDatesLoaded({ siteId: requireSite().id, ...step }));
    } catch (error) {
      const previous = selectSyncFailure(getState(), siteId, stage);
      if (!isRetryLimitReached(error, previous)) throw error;
      dispatch(deferStep({ siteId: requireSite().id, ...step }));
    }
    dispatch(clearSyncFailure({ siteId, stage }));
  };
}
