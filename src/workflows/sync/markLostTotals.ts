import {
  clampDateRange,
  countDays,
  getMonthRange,
  listMonths,
} from '@/domain/time/isoDate';
import { markDatesAbsent, selectSyncProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';
import { processInBatches } from '@/workflows/processInBatches';

import type { SyncSession } from './runInverterStage';

const MONTHS_PER_BATCH = 24;

/** Makes backfill reload each month whose totals are corrupt. */
export function markLostTotals({
  siteId,
  requireSite,
}: SyncSession): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const loadedRanges = selectSyncProgress(getState(), siteId).totals;
    const loadedMonthRanges = loadedRanges.flatMap(loadedRange =>
      listMonths(loadedRange).map(month =>
        clampDateRange(getMonthRange(month), loadedRange),
      ),
    );

    await processInBatches(
      loadedMonthRanges,
      dateRange => {
        const totals = database.readDailyTotals(requireSite().id, dateRange);
        if (totals.length < countDays(dateRange)) {
          dispatch(markDatesAbsent({ siteId, series: 'totals', dateRange }));
        }
      },
      { batchSize: MONTHS_PER_BATCH },
    );
  };
}
