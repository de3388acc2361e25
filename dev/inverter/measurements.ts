import { clamp, round, sumBy } from 'es-toolkit';

import { INTERVALS_PER_HOUR } from '@/domain/energy/readingTime';
import type {
  EnergyTotals,
  LiveReading,
  Reading,
} from '@/domain/entities/energy';
import { toIsoDateTime } from '@/domain/time/isoDate';

import type { FakePlant } from './plants';
import type { PowerFlow } from './simulateDay';

const getImportW = ({ gridW }: PowerFlow) => Math.max(0, gridW);
const getExportW = ({ gridW }: PowerFlow) => Math.max(0, -gridW);
const convertToWh = (powerW: number) => round(powerW / INTERVALS_PER_HOUR, 1);

export function measureReading(
  { hasMeter }: FakePlant,
  flow: PowerFlow,
): Reading {
  return {
    ts: toIsoDateTime(flow.startMs),
    powerW: flow.productionW,
    productionWh: convertToWh(flow.productionW),
    consumptionWh: hasMeter ? convertToWh(flow.loadW) : null,
    importWh: hasMeter ? convertToWh(getImportW(flow)) : null,
    exportWh: hasMeter ? convertToWh(getExportW(flow)) : null,
    source: 'backfill',
  };
}

export function measureTotals(
  { hasMeter }: FakePlant,
  flows: PowerFlow[],
): EnergyTotals {
  const sumKwh = (getPowerW: (flow: PowerFlow) => number) =>
    round(sumBy(flows, getPowerW) / INTERVALS_PER_HOUR / 1000, 3);

  return {
    productionKwh: sumKwh(flow => flow.productionW),
    consumptionKwh: hasMeter ? sumKwh(flow => flow.loadW) : null,
    importKwh: hasMeter ? sumKwh(getImportW) : null,
    exportKwh: hasMeter ? sumKwh(getExportW) : null,
  };
}

/** `flows` are the intervals of one day so far. Returns null when there is none. */
export function measureLiveReading(
  plant: FakePlant,
  flows: PowerFlow[],
): LiveReading | null {
  const flow = flows.at(-1);
  if (!flow) return null;

  const { hasMeter, batteryKwh } = plant;
  const hasBattery = batteryKwh > 0;
  return {
    ts: toIsoDateTime(flow.startMs),
    powerW: flow.productionW,
    loadPowerW: hasMeter ? flow.loadW : null,
    gridPowerW: hasMeter ? Math.round(flow.gridW) : null,
    batteryPowerW: hasBattery ? Math.round(flow.batteryW) : null,
    batterySocPct: hasBattery
      ? Math.round(100 * clamp(flow.storedWh / 1000 / batteryKwh, 0, 1))
      : null,
    hasMeter,
    todayTotals: measureTotals(plant, flows),
  };
}
