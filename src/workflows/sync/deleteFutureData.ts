import type { LiveReading } from '@/domain/entities/energy';
import type { Site } from '@/domain/entities/site';
import { RECENT_DAY_COUNT } from '@/domain/sync/backfillPlan';
import { addDays } from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';
import { selectLiveReading } from '@/slices/liveReadings';
import { reopenDatesFrom } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';

/**
 * Deletes what was stored while a clock was ahead. Either clock can also be
 * behind, so only a time after both the phone's and `newReading.ts` is future.
 * Call it before `newReading` is stored.
 */
export function deleteFutureData(
  site: Site,
  newReading: LiveReading,
): AppThunk {
  return (dispatch, getState, { clock, database }) => {
    const latestMs = Math.max(clock.getNowMs(), Date.parse(newReading.ts));
    const latestDate = getLocalDate(latestMs, site.timeZone);
    const isFuture = ({ ts }: Pick<LiveReading, 'ts'>) =>
      Date.parse(ts) > latestMs;

    const previousReading = selectLiveReading(getState(), site.id);
    const hasFutureData =
      (previousReading !== null && isFuture(previousReading)) ||
      database.readDailyTotal(site.id, addDays(latestDate, 1)) !== null;
    // Most syncs end here, before the deletion scans every key.
    if (!hasFutureData) return;

    const dates = database
      .listReadingDates(site.id)
      .filter(date => date >= latestDate);
    // If both clocks are behind, the data is real. Delete only what backfill
    // could load again.
    const lastReloadableDate = addDays(latestDate, RECENT_DAY_COUNT - 1);
    if (dates.some(date => date > lastReloadableDate)) return;

    dispatch(reopenDatesFrom({ siteId: site.id, fromDate: latestDate }));
    for (const date of dates) {
      const readings = database.readReadings(site.id, date);
      database.replaceReadings(
        site.id,
        date,
        readings.filter(reading => !isFuture(reading)),
      );
    }
    // The total of `latestDate` can include the energy of its later hours.
    database.deleteTotalsFrom(site.id, latestDate);
  };
}
