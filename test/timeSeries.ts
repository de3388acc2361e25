import { range } from 'es-toolkit';

import type { DailyTotal, Reading } from '@/domain/entities/energy';
import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import { addDays, listDates, toIsoDateTime } from '@/domain/time/isoDate';
import type { TimeSpan } from '@/domain/time/localTime';

import { buildDailyTotal, buildReading, TEST_DATE } from './builders';

export const UNMETERED = {
  consumptionKwh: null,
  importKwh: null,
  exportKwh: null,
  gridCost: null,
};

export const ZERO_ENERGY = {
  productionKwh: 0,
  consumptionKwh: 0,
  importKwh: 0,
  exportKwh: 0,
};

/** An equal reading for each interval of the span. */
export function buildReadings({ startMs, endMs }: TimeSpan): Reading[] {
  return range(startMs, endMs, READING_INTERVAL_MS).map(timeMs =>
    buildReading({ ts: toIsoDateTime(timeMs) }),
  );
}

/** Equal totals for the `dayCount` days before `TEST_DATE`, in ascending order. */
export function buildRecentDays(
  dayCount: number,
  overrides: Partial<DailyTotal> = {},
): DailyTotal[] {
  const dates = listDates({
    from: addDays(TEST_DATE, -dayCount),
    to: addDays(TEST_DATE, -1),
  });
  return dates.map(date => buildDailyTotal({ ...overrides, date }));
}
