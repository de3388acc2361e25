import { sumBy } from 'es-toolkit/math/sumBy';

import type {
  DailyTotal,
  EnergyTotals,
  MoneyTotals,
} from '@/domain/entities/energy';

import { sumEnergyTotals, sumMeasured } from './energyTotals';
import { isSavingsEstimated } from './money';
import {
  calculateSelfConsumptionPct,
  calculateSelfSufficiencyPct,
  calculateSelfSuppliedKwh,
} from './ratios';

export interface PeriodTotals extends EnergyTotals, MoneyTotals {
  selfSuppliedKwh: number | null;
  selfConsumptionPct: number | null;
  selfSufficiencyPct: number | null;
  /** Some of `savings` uses the assumed self-consumption. */
  hasEstimatedSavings: boolean;
}

/** Derives an unmeasured import, so that days with and without it can be summed. */
function listConsumptionDays(days: EnergyTotals[]): EnergyTotals[] {
  return days.flatMap(day => {
    const selfSuppliedKwh = calculateSelfSuppliedKwh(day);
    if (day.consumptionKwh === null || selfSuppliedKwh === null) return [];
    return day.importKwh === null
      ? { ...day, importKwh: day.consumptionKwh - selfSuppliedKwh }
      : day;
  });
}

/**
 * Each ratio covers only the days that measure its inputs. A ratio of the sums
 * would count the production of an unmetered day as self-consumed.
 */
export function sumDailyTotals(days: DailyTotal[]): PeriodTotals {
  const exportDays = days.filter(day => day.exportKwh !== null);
  return {
    ...sumEnergyTotals(days),
    savings: sumBy(days, day => day.savings),
    feedInIncome: sumBy(days, day => day.feedInIncome),
    gridCost: sumMeasured(days.map(day => day.gridCost)),
    selfSuppliedKwh: sumMeasured(days.map(calculateSelfSuppliedKwh)),
    selfConsumptionPct: calculateSelfConsumptionPct(
      sumEnergyTotals(exportDays),
    ),
    selfSufficiencyPct: calculateSelfSufficiencyPct(
      sumEnergyTotals(listConsumptionDays(days)),
    ),
    hasEstimatedSavings: days.some(isSavingsEstimated),
  };
}
