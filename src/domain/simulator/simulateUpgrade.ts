import type { Scenario } from '@/domain/entities/scenario';
import { MAX_PAYBACK_YEARS } from '@/domain/entities/scenario';

import type { Baseline } from './baseline';
import {
  calculateBestCaseShiftedKwh,
  calculateHistoryShiftedKwh,
} from './battery';

/** Absorbs floating-point error when the savings equal the cost. */
const BALANCE_TOLERANCE = 1e-6;

export type Upgrade = Pick<
  Scenario,
  'addKwp' | 'batteryKwh' | 'panelCost' | 'batteryCost' | 'priceChangePct'
>;

/** The savings are those of the first year. */
export interface UpgradeEstimate {
  panelSavings: number;
  batterySavings: number;
  /** Cumulative savings minus cost, indexed by year. Year 0 is the purchase. */
  balances: number[];
  /** 0 without a cost; null when the cost is not reached within 30 years. */
  paybackYears: number | null;
}

export interface Simulation {
  bestCase: UpgradeEstimate;
  /** Null without 12 months of import and export. */
  history: UpgradeEstimate | null;
}

function calculatePanelSavings(baseline: Baseline, addKwp: number): number {
  const share = baseline.selfConsumptionPct / 100;
  const blendedPrice =
    share * baseline.selfSupplyPrice + (1 - share) * baseline.feedInTariff;
  return addKwp * baseline.yearlyKwhPerKwp * blendedPrice;
}

function listBalances(upgrade: Upgrade, yearlySavings: number): number[] {
  const priceFactor = 1 + upgrade.priceChangePct / 100;
  let balance = -(upgrade.panelCost + upgrade.batteryCost);
  const balances = [balance];

  for (let year = 1; year <= MAX_PAYBACK_YEARS; year += 1) {
    balance += yearlySavings * priceFactor ** (year - 1);
    balances.push(balance);
  }
  return balances;
}

function estimateUpgrade(
  baseline: Baseline,
  upgrade: Upgrade,
  shiftedKwh: number,
): UpgradeEstimate {
  const panelSavings = calculatePanelSavings(baseline, upgrade.addKwp);
  const batterySavings =
    shiftedKwh * Math.max(0, baseline.importPrice - baseline.feedInTariff);
  const balances = listBalances(upgrade, panelSavings + batterySavings);
  const paybackIndex = balances.findIndex(
    balance => balance >= -BALANCE_TOLERANCE,
  );

  return {
    panelSavings,
    batterySavings,
    balances,
    paybackYears: paybackIndex === -1 ? null : paybackIndex,
  };
}

export function simulateUpgrade(
  baseline: Baseline,
  upgrade: Upgrade,
): Simulation {
  const { yearlyExportKwh, gridDays } = baseline;
  const { batteryKwh } = upgrade;

  return {
    bestCase: estimateUpgrade(
      baseline,
      upgrade,
      calculateBestCaseShiftedKwh(batteryKwh, yearlyExportKwh),
    ),
    history:
      gridDays &&
      estimateUpgrade(
        baseline,
        upgrade,
        calculateHistoryShiftedKwh(batteryKwh, gridDays),
      ),
  };
}
