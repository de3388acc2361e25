import { sumBy } from 'es-toolkit';

import type {
  DateRange,
  IsoDate,
  IsoDateTime,
} from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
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

import { listGaps } from './dateRanges';

const RECENT_DAY_COUNT = 90;

/** Whole months suit Solis, and three of them fit into one Sungrow request. */
const MONTHS_PER_STEP = 3;

/** One request loads about a month of totals, or one day of readings. */
const TOTAL_DAYS_PER_REQUEST = 30;

/** Time after midnight in which a cloud can still change the previous day. */
const FINALIZATION_DELAY_MS = HOUR_MS;

/** The dates whose final values are stored. */
export interface LoadedDates {
  totals: DateRange[];
  readings: DateRange[];
}

export interface BackfillStep {
  series: keyof LoadedDates;
  dateRange: DateRange;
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

/** One step for all absent totals of the last 90 days. */
export function planRecentTotals(
  loaded: LoadedDates,
  finalDates: DateRange,
): BackfillStep | null {
  const gaps = listGaps(loaded.totals, getRecentDates(finalDates));
  const from = gaps[0]?.from;
  const to = gaps.at(-1)?.to;
  return from && to ? { series: 'totals', dateRange: { from, to } } : null;
}

/** Readings of the last 90 days, then totals back to the install date; newest first. */
export function planBackfillStep(
  loaded: LoadedDates,
  finalDates: DateRange,
): BackfillStep | null {
  const date = listGaps(loaded.readings, getRecentDates(finalDates)).at(-1)?.to;
  if (date) return { series: 'readings', dateRange: { from: date, to: date } };

  const gap = listGaps(loaded.totals, finalDates).at(-1);
  if (!gap) return null;
  const firstMonth = addMonths(getMonth(gap.to), 1 - MONTHS_PER_STEP);
  return {
    series: 'totals',
    dateRange: limitStart(gap, getMonthRange(firstMonth).from),
  };
}

export function estimateRequestCount(
  loaded: LoadedDates,
  finalDates: DateRange,
): number {
  const readingDayCount = sumBy(
    listGaps(loaded.readings, getRecentDates(finalDates)),
    countDays,
  );
  const totalDayCount = sumBy(listGaps(loaded.totals, finalDates), countDays);
  return readingDayCount + Math.ceil(totalDayCount / TOTAL_DAYS_PER_REQUEST);
}
