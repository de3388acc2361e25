import { getReadingDate } from '@/domain/energy/readingTime';
import type { LiveReading, Reading } from '@/domain/entities/energy';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { getFinalDates } from '@/domain/sync/backfillPlan';
import { includesDate } from '@/domain/time/dateSet';
import { MINUTE_MS } from '@/domain/time/durations';
import { addDays } from '@/domain/time/isoDate';
import { selectLiveReading } from '@/slices/liveReadings';
import type { SyncProgress } from '@/slices/syncProgress';
import { selectSyncProgress, updateSyncProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';

import type { SyncSession } from './runInverterStage';
import { storeLiveTotal, updateTotalFromReadings } from './storeTotals';

/** About 100 requests a day leave room for 90 days of backfill in a quota of 200. */
const MIN_AUTOMATIC_INTERVAL_MS = 15 * MINUTE_MS;

function isFetchDue(
  lastFetch: SyncProgress['openReadingsFetch'],
  { ts }: LiveReading,
  nowMs: number,
  isManual: boolean,
): boolean {
  if (lastFetch === null) return true;
  if (lastFetch.liveReadingTs === ts) return false;
  return (
    isManual ||
    Math.abs(nowMs - lastFetch.fetchedAtMs) >= MIN_AUTOMATIC_INTERVAL_MS
  );
}

/** Loads the new readings of the live reading's date, and shortly after midnight of the date before. */
export function loadOpenReadings(
  { siteId, provider, request, requireSite }: SyncSession,
  isManual: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, database }) => {
    const liveReading = selectLiveReading(getState(), siteId);
    const nowMs = clock.getNowMs();
    const { openReadingsFetch: lastFetch, totals } = selectSyncProgress(
      getState(),
      siteId,
    );
    if (!liveReading || !isFetchDue(lastFetch, liveReading, nowMs, isManual))
      return;

    const liveDate = getReadingDate(liveReading, request.timeZone);
    const lastFinalDate = getFinalDates(
      requireSite(),
      liveReading.ts,
      nowMs,
    ).to;
    const openDates = [addDays(liveDate, -1), liveDate].filter(
      date => date > lastFinalDate && !includesDate(totals, date),
    );

    for (const date of openDates) {
      const since = database.readReadings(siteId, date).at(-1)?.ts;
      const readings = await provider.fetchHistory(
        { ...request, hasMeter: liveReading.hasMeter, since },
        date,
        date,
      );
      dispatch(storeOpenReadings(requireSite(), date, readings));
    }

    const openReadingsFetch = {
      liveReadingTs: liveReading.ts,
      fetchedAtMs: nowMs,
    };
    dispatch(updateSyncProgress({ siteId, changes: { openReadingsFetch } }));
  };
}

/** Stores readings of a date that is not final, and updates its total and savings. */
export function storeOpenReadings(
  site: Site,
  date: IsoDate,
  readings: Reading[],
): AppThunk {
  return (_dispatch, getState, { database }) => {
    database.upsertReadings(
      site.id,
      date,
      readings.map(reading => ({ ...reading, source: 'live' })),
    );

    const liveReading = selectLiveReading(getState(), site.id);
    if (liveReading && getReadingDate(liveReading, site.timeZone) === date) {
      storeLiveTotal(database, site, liveReading);
    } else {
      updateTotalFromReadings(database, site, date, { isConfirmed: false });
    }
  };
}
