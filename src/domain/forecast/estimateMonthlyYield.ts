import type { PvSystem } from '@/domain/entities/site';

import { createClimateLookup } from './climate';
import { calculateMonthKwhPerKwp, synthesizeYearWeather } from './typicalYear';

/** Returns kWh per month of a typical 365-day year, January first. */
export function estimateMonthlyYield(system: PvSystem): number[] {
  return synthesizeYearWeather(system.lat, createClimateLookup(system)).map(
    month => calculateMonthKwhPerKwp(month, system) * system.capacityKwp,
  );
}
