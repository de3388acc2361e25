import { sumBy } from 'es-toolkit/math/sumBy';

import {
  clampToNonNegative,
  sumEnergyTotals,
  sumMeasured,
} from '@/domain/energy/energyTotals';
import { calculateSelfSuppliedKwh } from '@/domain/energy/ratios';
import type { EnergyTotals } from '@/domain/entities/energy';

/** The parts of a stacked bar. No energy is in two of them, and none is negative. */
export interface EnergyBreakdown extends EnergyTotals {
  selfSuppliedKwh: number | null;
  /** Production that no meter attributes to self-supply or to export. */
  unmeteredKwh: number;
}

function calculateUnmeteredKwh(energy: EnergyTotals): number {
  if (energy.exportKwh !== null) return 0;
  const selfSuppliedKwh = Math.max(0, calculateSelfSuppliedKwh(energy) ?? 0);
  return Math.max(0, energy.productionKwh - selfSuppliedKwh);
}

export function calculateEnergyBreakdown(
  items: EnergyTotals[],
): EnergyBreakdown {
  const selfSuppliedKwh = sumMeasured(items.map(calculateSelfSuppliedKwh));
  return {
    ...sumEnergyTotals(items),
    selfSuppliedKwh: clampToNonNegative(selfSuppliedKwh),
    unmeteredKwh: sumBy(items, calculateUnmeteredKwh),
  };
}
