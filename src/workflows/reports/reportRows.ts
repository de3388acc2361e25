import { sumBy } from 'es-toolkit/math/sumBy';

import type { HistoryBounds } from '@/domain/energy/dayStatus';
import {
  filterMeasuredDays,
  isMissingDay,
  isRecordedDay,
} from '@/domain/energy/dayStatus';
import type { DailyTotal } from '@/domain/entities/energy';
import type {
  DateRange,
  IsoDate,
  IsoDateTime,
} from '@/domain/entities/primitives';
import type { PowerPoint } from '@/domain/forecast/powerCurve';
import { integratePowerKwh } from '@/domain/forecast/powerCurve';
import type { SiteForecast } from '@/domain/forecast/siteForecast';
import type { EnergyBucket, HourBucket } from '@/domain/history/energyBuckets';
import { createEnergyBucket } from '@/domain/history/energyBuckets';
import { calculatePerformanceRatioPct } from '@/domain/insights/performanceRatio';
import { HOUR_MS } from '@/domain/time/durations';
import { isDateInRange, toIsoDateTime } from '@/domain/time/isoDate';

/** An hour, day or month: one table row, and one bar of each chart. */
export interface ReportRow extends EnergyBucket {
  /** The first date, or the first instant of an hour. */
  start: IsoDate | IsoDateTime;
  isInProgress: boolean;
  missingDayCount: number;
  forecastKwh: number;
  performancePct: number | null;
  savings: number | null;
}

/** Ignores the `dailyTotals` outside `period`. */
export function createPeriodRow(
  period: DateRange,
  dailyTotals: DailyTotal[],
  forecast: SiteForecast,
  bounds: HistoryBounds,
): ReportRow {
  const days = dailyTotals.filter(day => isDateInRange(day.date, period));
  const recordedDays = days.filter(isRecordedDay);
  const hasData = recordedDays.length > 0;

  return {
    start: period.from,
    ...createEnergyBucket(days, bounds),
    isInProgress: isDateInRange(bounds.today, period),
    missingDayCount: days.filter(day => isMissingDay(day, bounds)).length,
    forecastKwh: forecast.getRangeKwh(period),
    performancePct: calculatePerformanceRatioPct(
      filterMeasuredDays(days, bounds),
      forecast,
    ),
    savings: hasData ? sumBy(recordedDays, day => day.savings) : null,
  };
}

/** Savings and the performance ratio exist only for whole days. */
export function createHourRow(
  { startMs, ...bucket }: HourBucket,
  forecastCurve: PowerPoint[],
): ReportRow {
  return {
    ...bucket,
    start: toIsoDateTime(startMs),
    isInProgress: false,
    missingDayCount: 0,
    forecastKwh:
      integratePowerKwh(forecastCurve, startMs + HOUR_MS) -
      integratePowerKwh(forecastCurve, startMs),
    performancePct: null,
    savings: null,
  };
}
