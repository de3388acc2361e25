// While a meter is offline, and before its installation, the clouds report no
// import or export, and the production or 0 as the consumption. Both ratios
// would be 100%. Only a battery can make such values real.
import type {
  EnergyTotals,
  LiveReading,
  Reading,
} from '@/domain/entities/energy';

import { NO_ENERGY, sumReadings } from './energyTotals';

/** Covers the rounding of the two counters. */
const CONSUMPTION_TOLERANCE_KWH = 0.15;

type BatteryState = Pick<LiveReading, 'batteryPowerW' | 'batterySocPct'>;

function isMeterOutage(
  { productionKwh, consumptionKwh, importKwh, exportKwh }: EnergyTotals,
  { batteryPowerW, batterySocPct }: BatteryState,
): boolean {
  const hasBattery = batteryPowerW !== null || batterySocPct !== null;
  if (hasBattery || productionKwh === 0) return false;
  if (importKwh !== 0 || exportKwh !== 0) return false;
  return (
    !consumptionKwh ||
    Math.abs(consumptionKwh - productionKwh) < CONSUMPTION_TOLERANCE_KWH
  );
}

export function clearUnmeasuredTotals<Totals extends EnergyTotals>(
  totals: Totals,
  battery: BatteryState,
): Totals {
  return isMeterOutage(totals, battery)
    ? { ...totals, ...NO_ENERGY, productionKwh: totals.productionKwh }
    : totals;
}

export function clearUnmeasuredLiveValues(reading: LiveReading): LiveReading {
  if (!isMeterOutage(reading.todayTotals, reading)) return reading;
  return {
    ...reading,
    loadPowerW: null,
    gridPowerW: null,
    hasMeter: false,
    todayTotals: clearUnmeasuredTotals(reading.todayTotals, reading),
  };
}

/** `readings` must cover a whole day: an export limit gives zeros for hours. */
export function clearUnmeasuredReadings(
  readings: Reading[],
  battery: BatteryState,
): Reading[] {
  if (!isMeterOutage(sumReadings(readings), battery)) return readings;
  return readings.map(reading => ({
    ...reading,
    consumptionWh: null,
    importWh: null,
    exportWh: null,
  }));
}
