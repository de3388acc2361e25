import type { IsoDate } from '@/domain/entities/primitives';
import { addDays } from '@/domain/time/isoDate';
import { reopenDate, selectSyncProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';

/** After an outage of its own, a cloud can supply a day's data this late. */
const RETRY_DAY_COUNT = 7;

/** Makes backfill reload the recent days that are missing or lack the provider's total. */
export function reopenIncompleteDates(
  siteId: string,
  lastFinalDate: IsoDate,
): AppThunk {
  return (dispatch, getState, { database }) => {
    const { unconfirmedDates } = selectSyncProgress(getState(), siteId);
    const totals = database.readDailyTotals(siteId, {
      from: addDays(lastFinalDate, -RETRY_DAY_COUNT),
      to: lastFinalDate,
    });

    for (const { date, missing } of totals) {
      if (missing || unconfirmedDates.includes(date))
        dispatch(reopenDate({ siteId, date }));
    }
  };
}
