import type { UpgradeEstimate } from '@/domain/simulator/simulateUpgrade';

/** Rounds each part first, so the displayed parts add up to the displayed total. */
export function roundYearlySavings({
  panelSavings,
  batterySavings,
}: UpgradeEstimate): number {
  return Math.round(panelSavings) + Math.round(batterySavings);
}
