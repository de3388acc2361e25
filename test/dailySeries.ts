import type { DailyTotal } from '@/domain/entities/energy';
import { addDays, listDates } from '@/domain/time/isoDate';

import { buildDailyTotal, TEST_DATE } from './builders';

export const UNMETERED = {
  consumptionKwh: null,
  importKwh: null,
  exportKwh: null,
  gridCost: null,
};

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
