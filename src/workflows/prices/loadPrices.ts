import { difference } from 'es-toolkit/array/difference';

import type { DatabaseReader } from '@/database/createDatabase';
import { readDayPrices } from '@/database/dayPrices';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import type { PriceStep } from '@/domain/sync/pricePlan';
import { canPricesStillAppear } from '@/domain/sync/pricePlan';
import { toIsoDateTime } from '@/domain/time/isoDate';
import { getLocalDate, getRangeSpan } from '@/domain/time/localTime';
import { selectSite } from '@/slices/sites';
import { clearSyncFailure } from '@/slices/syncFailures';
import { recordPriceAttempt } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';
import { repriceDailyTotal } from '@/workflows/totals/deriveDailyTotal';

function hasFallbackPrices(
  reader: DatabaseReader,
  site: Site,
  date: IsoDate,
): boolean {
  return readDayPrices(reader, site, date).some(
    ({ source }) => source === 'fallback',
  );
}

/**
 * Requests the step's prices unless they are stored, which another site can
 * have done, and reprices its days. Discards the response when `site` changed.
 */
export function loadPrices(
  site: Site,
  { zone, dates, dateRange }: PriceStep,
  token: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, database, priceProvider }) => {
    const { id: siteId, timeZone } = site;

    if (dates.some(date => hasFallbackPrices(database, site, date))) {
      const { startMs, endMs } = getRangeSpan(dateRange, timeZone);
      const points = await priceProvider.fetchPrices({
        token,
        zone,
        start: toIsoDateTime(startMs),
        end: toIsoDateTime(endMs),
      });
      if (selectSite(getState(), siteId) !== site) return;
      database.upsertPrices(zone, points);
      dispatch(clearSyncFailure({ siteId, stage: 'prices' }));
    }

    const totals = database.readDailyTotals(siteId, dateRange);
    database.upsertDailyTotals(
      siteId,
      totals.map(total => repriceDailyTotal(database, site, total)),
    );

    const nowMs = clock.getNowMs();
    const today = getLocalDate(nowMs, timeZone);
    const retryDates = dates.filter(
      date =>
        canPricesStillAppear(date, today) &&
        hasFallbackPrices(database, site, date),
    );
    dispatch(
      recordPriceAttempt({
        siteId,
        finalDates: difference(dates, retryDates),
        retryDates,
        nowMs,
      }),
    );
  };
}
