import { keyBy } from 'es-toolkit/array/keyBy';
import { meanBy } from 'es-toolkit/math/meanBy';

import type { DayStatus, HistoryBounds } from '@/domain/energy/dayStatus';
import { filterMeasuredDays, getDayStatus } from '@/domain/energy/dayStatus';
import type { DailyTotal } from '@/domain/entities/energy';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { SiteForecast } from '@/domain/forecast/siteForecast';
import { addDays, isDateInRange, listDates } from '@/domain/time/isoDate';

const TREND_DAY_COUNT = 30;
const MOVING_AVERAGE_DAY_COUNT = 7;

export interface TrendDay {
  date: IsoDate;
  status: DayStatus;
  forecastKwh: number;
  /** Null unless the day is measured. */
  productionKwh: number | null;
  /** The mean of the measured days in the week that ends on `date`. */
  movingAverageKwh: number | null;
}

export function getTrendRange(today: IsoDate): DateRange {
  return { from: addDays(today, -TREND_DAY_COUNT), to: addDays(today, -1) };
}

function getAverageRange(date: IsoDate): DateRange {
  return { from: addDays(date, 1 - MOVING_AVERAGE_DAY_COUNT), to: date };
}

export function listTrendDays(
  totals: DailyTotal[],
  forecast: Pick<SiteForecast, 'getDayKwh'>,
  bounds: HistoryBounds,
): TrendDay[] {
  const trendRange = getTrendRange(bounds.today);
  const firstDate = getAverageRange(trendRange.from).from;
  const recentTotals = totals.filter(({ date }) => date >= firstDate);
  const measuredDays = filterMeasuredDays(recentTotals, bounds);
  const totalByDate = keyBy(recentTotals, ({ date }) => date);

  function calculateMovingAverageKwh(date: IsoDate): number {
    const averageRange = getAverageRange(date);
    const days = measuredDays.filter(day =>
      isDateInRange(day.date, averageRange),
    );
    return meanBy(days, day => day.productionKwh);
  }

  return listDates(trendRange).map(date => {
    const total = totalByDate[date];
    const status = getDayStatus(date, total, bounds);
    const isMeasured = total !== undefined && status === 'measured';

    return {
      date,
      status,
      forecastKwh: forecast.getDayKwh(date),
      productionKwh: isMeasured ? total.productionKwh : null,
      movingAverageKwh: isMeasured ? calculateMovingAverageKwh(date) : null,
    };
  });
}
