import { sumBy } from 'es-toolkit/math/sumBy';

import type {
  DailyEnergy,
  DailyTotal,
  EnergyTotals,
  MoneyTotals,
  PriceBasis,
  Reading,
} from '@/domain/entities/energy';
import type { Site } from '@/domain/entities/site';
import type { ImportPrice } from '@/domain/tariff/importPrices';
import { calculateMeanPrice } from '@/domain/tariff/importPrices';
import { getTariffOnDate } from '@/domain/tariff/tariffHistory';

import { getReadingEnergy } from './energyTotals';
import { estimateSelfSuppliedKwh, splitProduction } from './productionSplit';
import { calculateSelfSuppliedKwh } from './ratios';

type DayMoney = MoneyTotals & Pick<DailyTotal, 'priceBasis'>;

interface DayInput {
  energy: DailyEnergy;
  /** In ascending order. */
  readings: Reading[];
  /** The day's price series; empty for a fixed price. */
  prices: ImportPrice[];
}

interface Valuation {
  priceBasis: PriceBasis;
  /** The value at import prices of the quantity that `getKwh` selects. */
  calculateValue(getKwh: (energy: EnergyTotals) => number): number;
}

/** True when the savings use the assumed self-consumption. */
export function isSavingsEstimated(energy: EnergyTotals): boolean {
  return energy.productionKwh > 0 && calculateSelfSuppliedKwh(energy) === null;
}

function listPricedIntervals({ readings, prices }: DayInput) {
  const intervals = [];
  let priceIndex = 0;
  for (const reading of readings) {
    const timeMs = Date.parse(reading.ts);
    while (timeMs >= (prices[priceIndex]?.endMs ?? Infinity)) priceIndex += 1;
    const price = prices[priceIndex];
    if (price) intervals.push({ energy: getReadingEnergy(reading), price });
  }
  return intervals;
}

/** Energy that the readings do not account for is valued at `meanPrice`. */
function createMarketValuation(day: DayInput): Valuation {
  const intervals = listPricedIntervals(day);
  const meanPrice = calculateMeanPrice(day.prices);
  const hasFallback = intervals.some(
    ({ price }) => price.source === 'fallback',
  );

  return {
    priceBasis: hasFallback ? 'fallback' : 'market',
    calculateValue(getKwh) {
      const readingKwh = sumBy(intervals, ({ energy }) => getKwh(energy));
      const readingValue = sumBy(
        intervals,
        ({ energy, price }) => getKwh(energy) * price.pricePerKwh,
      );
      return readingValue + (getKwh(day.energy) - readingKwh) * meanPrice;
    },
  };
}

function createValuation(day: DayInput, fixedTariff: number): Valuation {
  const isMarketTariff = day.prices.length > 0;
  if (isMarketTariff && day.readings.length > 0)
    return createMarketValuation(day);
  return {
    priceBasis: isMarketTariff ? 'fallback' : 'fixed',
    calculateValue: getKwh => getKwh(day.energy) * fixedTariff,
  };
}

export function calculateDayMoney(site: Site, day: DayInput): DayMoney {
  const { energy } = day;
  const { fixedTariff, feedInTariff } = getTariffOnDate(site, energy.date);
  const { priceBasis, calculateValue } = createValuation(day, fixedTariff);
  const isEstimated = isSavingsEstimated(energy);

  function getSelfSuppliedKwh(totals: EnergyTotals): number {
    const measuredKwh = isEstimated ? null : calculateSelfSuppliedKwh(totals);
    return measuredKwh ?? estimateSelfSuppliedKwh(totals, site);
  }

  const feedInIncome = splitProduction(energy, site).exportKwh * feedInTariff;
  return {
    savings: calculateValue(getSelfSuppliedKwh) + feedInIncome,
    feedInIncome,
    gridCost:
      energy.importKwh === null
        ? null
        : calculateValue(({ importKwh }) => importKwh ?? 0),
    priceBasis,
  };
}
