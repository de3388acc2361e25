import { parseWithSchema } from '@/api/parseResponse';
import { clearUnmeasuredLiveValues } from '@/domain/energy/meterOutage';
import { getReadingDate } from '@/domain/energy/readingTime';
import type { LiveReading } from '@/domain/entities/energy';
import { liveReadingSchema } from '@/domain/entities/energy';
import { includesDate } from '@/domain/time/dateSet';
import { addDays } from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';
import { setLiveReading } from '@/slices/liveReadings';
import { selectSite } from '@/slices/sites';
import { reopenDate, selectSyncProgress } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';

import { deleteFutureData } from './deleteFutureData';
import { storeLiveTotal, storeUnreportedDays } from './storeTotals';

/** Stores the reading and the total of its date. Later past dates become missing days. */
export function storeLiveReading(
  siteId: string,
  providerReading: LiveReading,
): AppThunk {
  return (dispatch, getState, { clock, database }) => {
    const site = selectSite(getState(), siteId);
    if (!site) return;

    // An invalid value in a persisted slice would block every later state write.
    const reading = clearUnmeasuredLiveValues(
      parseWithSchema(liveReadingSchema, providerReading, 'live reading'),
    );
    dispatch(deleteFutureData(site, reading));
    dispatch(setLiveReading({ siteId, reading }));

    // A stale response or a changed time zone can reopen a final date.
    const date = getReadingDate(reading, site.timeZone);
    if (includesDate(selectSyncProgress(getState(), siteId).totals, date)) {
      dispatch(reopenDate({ siteId, date }));
    }

    storeLiveTotal(database, site, reading);
    storeUnreportedDays(database, site, {
      from: addDays(date, 1),
      to: addDays(getLocalDate(clock.getNowMs(), site.timeZone), -1),
    });
  };
}
