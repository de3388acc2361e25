import { sumBy } from 'es-toolkit/math/sumBy';

import type {
  DateRange,
  IsoDate,
  IsoDateTime,
} from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { listGaps } from '@/domain/time/dateSet';
import { HOUR_MS } from '@/domain/time/durations';
import {
  addDays,
  addMonths,
  countDays,
  getLaterDate,
  getMonth,
  getMonthRange,
} from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';

export const RECENT_DAY_COUNT = 90;

/** One request loads about a month of totals, or one day of readings. */
const TOTAL_DAYS_PER_REQUEST = 30;

/** Time after midnight in which a cloud can still change the previous day. */
const FINALIZATION_DELAY_MS = HOUR_MS;

export interface BackfillStep {
  series: 'totals' | 'readings';
  dateRange: DateRange;
}

interface BackfillProgress {
  /** The dates whose final values are stored, by series. */
  totals: DateRange[];
  readings: DateRange[];
  deferredSteps?: BackfillStep[];
}

export interface BackfillScope {
  progress: BackfillProgress;
  finalDates: DateRange;
  /** The calendar months of daily totals that one request returns. */
  monthsPerRequest: number;
}

/**
 * The dates whose values no longer change. A day is final only once the
 * inverter has reported after it, since a logger uploads late after an outage
 * and the phone's clock can be wrong.
 */
export function getFinalDates(
  { installDate, timeZone }: Pick<Site, 'installDate' | 'timeZone'>,
  liveReadingTs: IsoDateTime,
  nowMs: number,
): DateRange {
  const reportedMs = Math.min(Date.parse(liveReadingTs), nowMs);
  const firstOpenDate = getLocalDate(
    reportedMs - FINALIZATION_DELAY_MS,
    timeZone,
  );
  return { from: installDate, to: addDays(firstOpenDate, -1) };
}

function limitStart({ from, to }: DateRange, earliestDate: IsoDate): DateRange {
  return { from: getLaterDate(from, earliestDate), to };
}

function getRecentDates(finalDates: DateRange): DateRange {
  return limitStart(finalDates, addDays(finalDates.to, 1 - RECENT_DAY_COUNT));
}

/** The dates within `bounds` that are neither loaded nor deferred. */
function listPendingRanges(
  progress: BackfillProgress,
  series: BackfillStep['series'],
  bounds: DateRange,
): DateRange[] {
  const deferredRanges = (progress.deferredSteps ?? [])
    .filter(step => step.series === series)
    .map(step => step.dateRange);
  return listGaps([...progress[series], ...deferredRanges], bounds);
}

/** One request for the newest pending totals within `bounds`. */
function planTotals(
  { progress, monthsPerRequest }: BackfillScope,
  bounds: DateRange,
): BackfillStep | null {
  const pending = listPendingRanges(progress, 'totals', bounds).at(-1);
  if (!pending) return null;
  const firstMonth = addMonths(getMonth(pending.to), 1 - monthsPerRequest);
  return {
    series: 'totals',
    dateRange: limitStart(pending, getMonthRange(firstMonth).from),
  };
}

export function planRecentTotals(scope: BackfillScope): BackfillStep | null {
  return planTotals(scope, getRecentDates(scope.finalDates));
}

/** True once a day, until the total of the newest final date is loaded or deferred. */
export function hasNewFinalDate(scope: BackfillScope): boolean {
  return planRecentTotals(scope)?.dateRange.to === scope.finalDates.to;
}

/** Readings of the last 90 days, then totals back to the install date; newest first. */
export function planBackfillStep(scope: BackfillScope): BackfillStep | null {
  // A day's readings are loaded after its final total.
  if (planRecentTotals(scope)) return null;

  const { progress, finalDates } = scope;
  const recentDates = getRecentDates(finalDates);
  const date = listPendingRanges(progress, 'readings', recentDates).at(-1)?.to;
  return date
    ? { series: 'readings', dateRange: { from: date, to: date } }
    : planTotals(scope, finalDates);
}

export function estimateRequestCount(
  progress: BackfillProgress,
  finalDates: DateRange,
): number {
  const readingDayCount = sumBy(
    listPendingRanges(progress, 'readings', getRecentDates(finalDates)),
    countDays,
  );
  const totalDayCount = sumBy(
    listPendingRanges(progress, 'totals', finalDates),
    countDays,
  );
  return readingDayCount + Math.ceil(totalDayCount / TOTAL_DAYS_PER_REQUEST);
}
