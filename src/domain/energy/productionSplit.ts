import type { EnergyTotals } from '@/domain/entities/energy';
import type { Site } from '@/domain/entities/site';

import { calculateSelfSuppliedKwh } from './ratios';

export interface ProductionSplit {
  productionKwh: number;
  selfSuppliedKwh: number;
  exportKwh: number;
}

export function estimateSelfSuppliedKwh(
  { productionKwh }: EnergyTotals,
  site: Site,
): number {
  return (productionKwh * site.assumedSelfConsumptionPct) / 100;
}

/** Uses the assumed self-consumption where `energy` is unmetered. */
export function splitProduction(
  energy: EnergyTotals,
  site: Site,
): ProductionSplit {
  const { productionKwh } = energy;
  const selfSuppliedKwh =
    calculateSelfSuppliedKwh(energy) ?? estimateSelfSuppliedKwh(energy, site);
  const exportKwh =
    energy.exportKwh ?? Math.max(0, productionKwh - selfSuppliedKwh);

  return { productionKwh, selfSuppliedKwh, exportKwh };
}
