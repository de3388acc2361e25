import { takeRightWhile } from 'es-toolkit/array/takeRightWhile';

import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { getTariffOnDate } from '@/domain/tariff/tariffHistory';
import { includesDate } from '@/domain/time/dateSet';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { addDays, isDateInRange } from '@/domain/time/isoDate';
import { getLocalDate, getLocalTimeMs } from '@/domain/time/localTime';

const DAYS_PER_REQUEST = 14;

/** Prices have been published up to about a week late. */
const MAX_PUBLICATION_DELAY_DAYS = 14;
const CURRENT_RETRY_INTERVAL_MS = 30 * MINUTE_MS;
const PAST_RETRY_INTERVAL_MS = 6 * HOUR_MS;

/** When the results of the day-ahead auction usually appear. */
const PUBLICATION_TIME = '13:00';
const MARKET_TIME_ZONE = 'Europe/Brussels';

interface PriceProgress {
  prices: DateRange[];
  priceAttemptsMs: Record<IsoDate, number>;
}

export interface PriceStep {
  zone: string;
  dates: IsoDate[];
  /** From the first to the last of `dates`. */
  dateRange: DateRange;
}

/** Today, and tomorrow once its auction has ended. */
export function listCurrentPriceDates(
  timeZone: string,
  nowMs: number,
): IsoDate[] {
  const today = getLocalDate(nowMs, timeZone);
  const isPublished =
    nowMs >= getLocalTimeMs(today, PUBLICATION_TIME, MARKET_TIME_ZONE);
  return isPublished ? [today, addDays(today, 1)] : [today];
}

export function canPricesStillAppear(date: IsoDate, today: IsoDate): boolean {
  return date >= addDays(today, -MAX_PUBLICATION_DELAY_DAYS);
}

/** The newest of the ascending `candidateDates` that are due and fit into one request. */
export function planPriceStep(
  site: Site,
  progress: PriceProgress,
  candidateDates: IsoDate[],
  nowMs: number,
): PriceStep | null {
  const today = getLocalDate(nowMs, site.timeZone);
  const getZone = (date: IsoDate) => getTariffOnDate(site, date).priceZone;

  function isDue(date: IsoDate): boolean {
    if (includesDate(progress.prices, date)) return false;
    const attemptMs = progress.priceAttemptsMs[date];
    const intervalMs =
      date < today ? PAST_RETRY_INTERVAL_MS : CURRENT_RETRY_INTERVAL_MS;
    return attemptMs === undefined || Math.abs(nowMs - attemptMs) >= intervalMs;
  }

  const to = candidateDates.findLast(
    date => isDue(date) && getZone(date) !== null,
  );
  const zone = to && getZone(to);
  if (!to || !zone) return null;

  const requestRange = { from: addDays(to, 1 - DAYS_PER_REQUEST), to };
  const dates = takeRightWhile(
    candidateDates.filter(
      date => isDateInRange(date, requestRange) && isDue(date),
    ),
    date => getZone(date) === zone,
  );
  return { zone, dates, dateRange: { from: dates[0] ?? to, to } };
}
