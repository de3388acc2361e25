import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { HistoryBounds } from '@/domain/energy/dayStatus';
import { isMissingPeriod, isRecordedDay } from '@/domain/energy/dayStatus';
import type { DailyTotal } from '@/domain/entities/energy';
import type { IsoMonth } from '@/domain/entities/primitives';
import type { SiteForecast } from '@/domain/forecast/siteForecast';
import {
  getMonth,
  getYear,
  getYearRange,
  listMonths,
} from '@/domain/time/isoDate';

export interface YearMonth {
  month: IsoMonth;
  forecastKwh: number;
  /** Null when nothing was recorded in the month. */
  productionKwh: number | null;
  /** Every stored day of the month is missing. */
  isMissing: boolean;
}

/** January to December of the current year. */
export function listYearMonths(
  totals: DailyTotal[],
  forecast: Pick<SiteForecast, 'getMonthKwh'>,
  bounds: HistoryBounds,
): YearMonth[] {
  const year = getYear(bounds.today);
  const daysByMonth = groupBy(
    totals.filter(({ date }) => date >= bounds.installDate),
    ({ date }) => getMonth(date),
  );

  return listMonths(getYearRange(year)).map(month => {
    const days = daysByMonth[month] ?? [];
    return {
      month,
      forecastKwh: forecast.getMonthKwh(month),
      productionKwh: days.some(isRecordedDay)
        ? sumBy(days, day => day.productionKwh)
        : null,
      isMissing: isMissingPeriod(days, bounds),
    };
  });
}
