import type { DailyTotal } from '@/domain/entities/energy';
import type { Site } from '@/domain/entities/site';
import type { SiteForecast } from '@/domain/forecast/siteForecast';

import { estimateMonthlyEnergy } from './expectedEnergy';
import { estimatePrices } from './expectedPrices';

/** The savings of each calendar month at the current tariff, January first. */
export function estimateMonthlySavings(
  site: Site,
  measuredDays: DailyTotal[],
  forecast: SiteForecast,
): number[] {
  const { selfSupplyPrice, feedInTariff } = estimatePrices(site, measuredDays);

  return estimateMonthlyEnergy(site, measuredDays, forecast).map(
    ({ selfSuppliedKwh, exportKwh }) =>
      selfSuppliedKwh * selfSupplyPrice + exportKwh * feedInTariff,
  );
}
