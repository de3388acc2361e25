import { sumBy } from 'es-toolkit/math/sumBy';

import { splitProduction } from '@/domain/energy/productionSplit';
import type { DailyTotal, PriceBasis } from '@/domain/entities/energy';
import type { Site } from '@/domain/entities/site';

import { MIN_SAMPLE_DAY_COUNT } from './recentYear';

/** In the site's currency per kWh. */
export interface ExpectedPrices {
  /** The mean import price at the times when the site supplies itself. */
  selfSupplyPrice: number;
  /** The mean import price at the times when the site imports. */
  importPrice: number;
  feedInTariff: number;
  priceBasis: PriceBasis;
}

function listCurrentMarketDays(site: Site, days: DailyTotal[]): DailyTotal[] {
  return days.filter(
    ({ date, priceBasis }) =>
      priceBasis === 'market' &&
      site.earlierTariffs.every(({ lastDate }) => date > lastDate),
  );
}

/**
 * A battery that charges from the grid avoids cost with almost no net
 * self-supply, so their quotient can exceed every price that the site paid.
 */
function calculateMaxSelfSupplyPrice(
  days: DailyTotal[],
  fixedTariff: number,
): number {
  const dailyImportPrices = days.flatMap(({ gridCost, importKwh }) =>
    gridCost !== null && importKwh ? gridCost / importKwh : [],
  );
  if (dailyImportPrices.length === 0) return Infinity;
  return Math.max(fixedTariff, ...dailyImportPrices);
}

/** The prices of the current tariff, for projections. */
export function estimatePrices(
  site: Site,
  measuredDays: DailyTotal[],
): ExpectedPrices {
  const { fixedTariff, feedInTariff } = site;
  const fixedPrices = {
    selfSupplyPrice: fixedTariff,
    importPrice: fixedTariff,
    feedInTariff,
  };
  if (site.priceZone === null) return { ...fixedPrices, priceBasis: 'fixed' };

  const days = listCurrentMarketDays(site, measuredDays);
  if (days.length < MIN_SAMPLE_DAY_COUNT)
    return { ...fixedPrices, priceBasis: 'fallback' };

  const selfSuppliedKwh = sumBy(
    days,
    day => splitProduction(day, site).selfSuppliedKwh,
  );
  const avoidedCost = sumBy(days, day => day.savings - day.feedInIncome);
  const importKwh = sumBy(days, day => day.importKwh ?? 0);
  const gridCost = sumBy(days, day => day.gridCost ?? 0);
  const maxSelfSupplyPrice = calculateMaxSelfSupplyPrice(days, fixedTariff);

  return {
    selfSupplyPrice:
      selfSuppliedKwh > 0
        ? Math.min(avoidedCost / selfSuppliedKwh, maxSelfSupplyPrice)
        : fixedTariff,
    importPrice: importKwh > 0 ? gridCost / importKwh : fixedTariff,
    feedInTariff,
    priceBasis: 'market',
  };
}
