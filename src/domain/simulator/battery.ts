import { meanBy } from 'es-toolkit/math/meanBy';

import { DAYS_PER_YEAR } from '@/domain/time/durations';

import type { GridDay } from './baseline';

const ROUND_TRIP_EFFICIENCY = 0.9;

/** An upper bound per year: it assumes one full cycle every day. */
export function calculateBestCaseShiftedKwh(
  batteryKwh: number,
  yearlyExportKwh: number,
): number {
  return Math.min(
    batteryKwh * ROUND_TRIP_EFFICIENCY * DAYS_PER_YEAR,
    yearlyExportKwh,
  );
}

/** Per year. Each day's export limits the charge, and its import the discharge. */
export function calculateHistoryShiftedKwh(
  batteryKwh: number,
  gridDays: GridDay[],
): number {
  const meanShiftedKwh = meanBy(gridDays, ({ importKwh, exportKwh }) =>
    Math.min(
      ROUND_TRIP_EFFICIENCY * Math.min(batteryKwh, exportKwh),
      importKwh,
    ),
  );
  return meanShiftedKwh * DAYS_PER_YEAR;
}
