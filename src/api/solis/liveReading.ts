import { clamp } from 'es-toolkit/math/clamp';
import { z } from 'zod';

import { parseWithSchema } from '@/api/parseResponse';
import { clampToNonNegative } from '@/domain/energy/energyTotals';
import type { LiveReading } from '@/domain/entities/energy';
import { toIsoDateTime } from '@/domain/time/isoDate';

import {
  KILOWATT_HOURS,
  numericSchema,
  readQuantity,
  readRequiredQuantity,
  WATTS,
} from './quantities';
import { createEnergyTotals } from './totals';

const GRID_TIED_STATION_TYPE = 0;

const stationSchema = z.looseObject({
  // A true epoch, although the documentation describes it as UTC+8.
  dataTimestamp: numericSchema.pipe(
    z.number().min(Date.UTC(2000, 0)).max(Date.UTC(2200, 0)),
  ),
  stationTypeNew: numericSchema.nullish(),
  batteryPercent: numericSchema.nullish(),
});

type Station = z.infer<typeof stationSchema>;

function hasNonZeroField(station: Station, fieldNames: string[]): boolean {
  return fieldNames.some(
    name => (numericSchema.safeParse(station[name]).data ?? 0) !== 0,
  );
}

/** Without a meter, the grid fields are 0 and consumption equals production. */
function detectMeter(station: Station): boolean {
  const stationType = station.stationTypeNew ?? GRID_TIED_STATION_TYPE;
  return (
    stationType !== GRID_TIED_STATION_TYPE ||
    hasNonZeroField(station, [
      'gridPurchasedTotalEnergy',
      'gridSellTotalEnergy',
      'gridPurchasedDayEnergy',
      'gridSellDayEnergy',
    ])
  );
}

/** Without a battery, the battery fields are 0, also on a hybrid inverter. */
function readBattery(station: Station) {
  const hasBattery = hasNonZeroField(station, [
    'batteryPercent',
    'batteryPower',
    'batteryChargeTotalEnergy',
    'batteryDischargeTotalEnergy',
  ]);
  if (!hasBattery) return { batteryPowerW: null, batterySocPct: null };

  const socPct = station.batteryPercent ?? null;
  return {
    batteryPowerW: readQuantity(station, 'batteryPower', WATTS),
    batterySocPct: socPct === null ? null : clamp(socPct, 0, 100),
  };
}

function readMeterPower(station: Station, hasMeter: boolean) {
  if (!hasMeter) return { loadPowerW: null, gridPowerW: null };

  // `familyLoadPower` would omit the load on the backup port.
  const loadPowerW = readQuantity(station, 'totalLoadPower', WATTS);
  const exportPowerW = readQuantity(station, 'psum', WATTS);
  return {
    loadPowerW: clampToNonNegative(loadPowerW),
    // A subtraction, because negating 0 gives -0.
    gridPowerW: exportPowerW === null ? null : 0 - exportPowerW,
  };
}

function readTodayTotals(station: Station, hasMeter: boolean) {
  const readMeterKwh = (fieldName: string) =>
    hasMeter ? readQuantity(station, fieldName, KILOWATT_HOURS) : null;

  return createEnergyTotals({
    productionKwh: readRequiredQuantity(station, 'dayEnergy', KILOWATT_HOURS),
    consumptionKwh: readMeterKwh('homeLoadEnergy'),
    importKwh: readMeterKwh('gridPurchasedDayEnergy'),
    exportKwh: readMeterKwh('gridSellDayEnergy'),
  });
}

/** Converts the `data` of a `stationDetail` response. */
export function readLiveReading(data: unknown): LiveReading {
  const station = parseWithSchema(stationSchema, data, 'Solis station');
  const hasMeter = detectMeter(station);

  return {
    ts: toIsoDateTime(station.dataTimestamp),
    powerW: Math.max(0, readRequiredQuantity(station, 'power', WATTS)),
    ...readMeterPower(station, hasMeter),
    ...readBattery(station),
    hasMeter,
    todayTotals: readTodayTotals(station, hasMeter),
  };
}
