import { maxBy } from 'es-toolkit/array/maxBy';
import { round } from 'es-toolkit/math/round';
import { sum } from 'es-toolkit/math/sum';
import { isNotNil } from 'es-toolkit/predicate/isNotNil';

import type { LiveReading } from '@/domain/entities/energy';

import type { PointValues, Quantity } from './points';
import { readPowerW, readQuantity } from './points';

type PowerFlows = Omit<LiveReading, 'ts' | 'hasMeter' | 'todayTotals'>;

export function readBatterySocPct(values: PointValues): number | null {
  const soc = readQuantity(values, 'batterySoc');
  if (soc === null || soc < 0 || soc > 100) return null;
  // Most plants report a fraction, and some a percentage.
  return soc <= 1 ? round(soc * 100, 1) : soc;
}

function listNetPowersW(
  rows: PointValues[],
  positive: Quantity,
  negative: Quantity,
): number[] {
  return rows.flatMap(values => {
    const positiveW = readQuantity(values, positive);
    const negativeW = readQuantity(values, negative);
    if (positiveW === null && negativeW === null) return [];
    return (positiveW ?? 0) - (negativeW ?? 0);
  });
}

/** The plant's own battery power point is not used: its sign is unconfirmed. */
function readBatteryPowerW(rows: PointValues[]): number | null {
  const powersW = listNetPowersW(rows, 'chargePower', 'dischargePower');
  return powersW.length === 0 ? null : sum(powersW);
}

/** Parallel inverters share one meter, so their grid powers are not added. */
function readInverterGridPowerW(rows: PointValues[]): number | null {
  return (
    maxBy(listNetPowersW(rows, 'importPower', 'exportPower'), Math.abs) ?? null
  );
}

/** Solves the power balance. Returns null when one of its terms is unknown. */
function deriveGridPowerW(
  values: PointValues,
  batteryPowerW: number | null,
): number | null {
  const powerW = readPowerW(values, 'power');
  const loadPowerW = readPowerW(values, 'loadPower');
  if (powerW === null || loadPowerW === null || batteryPowerW === null)
    return null;
  return loadPowerW + batteryPowerW - powerW;
}

/** The rows of the hybrid inverters supply what `plantValues` lacks. */
export function readPowerFlows(
  plantValues: PointValues,
  inverterRows: PointValues[],
  hasMeter: boolean,
): PowerFlows {
  const rows = [plantValues, ...inverterRows];
  const batterySocPct = readBatterySocPct(plantValues);
  const batteryPowerW = readBatteryPowerW(rows);
  const hasBattery = batterySocPct !== null || batteryPowerW !== null;
  const loadPowerW =
    rows.map(values => readPowerW(values, 'loadPower')).find(isNotNil) ?? null;
  const gridPowerW =
    readInverterGridPowerW(rows) ??
    readQuantity(plantValues, 'gridPower') ??
    deriveGridPowerW(plantValues, hasBattery ? batteryPowerW : 0);

  return {
    // An inverter in standby can report its counters without a power value.
    powerW: readPowerW(plantValues, 'power') ?? 0,
    loadPowerW: hasMeter ? loadPowerW : null,
    gridPowerW: hasMeter ? gridPowerW : null,
    batteryPowerW,
    batterySocPct,
  };
}
