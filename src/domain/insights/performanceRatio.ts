import { sumBy } from 'es-toolkit/math/sumBy';

import type { DailyEnergy } from '@/domain/entities/energy';
import type { SiteForecast } from '@/domain/forecast/siteForecast';

/**
 * Production as a percentage of the forecast for the same dates. Returns null
 * when that forecast is 0: `measuredDays` is empty or lies in polar night.
 */
export function calculatePerformanceRatioPct(
  measuredDays: DailyEnergy[],
  forecast: Pick<SiteForecast, 'getDayKwh'>,
): number | null {
  const forecastKwh = sumBy(measuredDays, day => forecast.getDayKwh(day.date));
  if (forecastKwh === 0) return null;
  return (sumBy(measuredDays, day => day.productionKwh) / forecastKwh) * 100;
}
