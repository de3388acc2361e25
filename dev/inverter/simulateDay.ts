import { clamp, range } from 'es-toolkit';
import { DateTime } from 'luxon';

import { INTERVALS_PER_HOUR } from '@/domain/energy/readingTime';
import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import type { IsoDate } from '@/domain/entities/primitives';

import { getEpochDay } from '../noise';
import { createLoadCurve } from './householdLoad';
import type { FakePlant } from './plants';
import type { WeatherModel } from './weather';

const FULL_CHARGE_HOURS = 3;

/** Mean values of one interval: productionW + gridW = loadW + batteryW. */
export interface PowerFlow {
  startMs: number;
  productionW: number;
  loadW: number;
  /** Positive while importing. */
  gridW: number;
  /** Positive while charging. */
  batteryW: number;
  storedWh: number;
}

/** A lossless battery that takes the surplus and covers the deficit. */
function calculateBatteryPowerW(
  surplusW: number,
  storedWh: number,
  capacityWh: number,
) {
  const maxPowerW = capacityWh / FULL_CHARGE_HOURS;
  return clamp(
    surplusW,
    -Math.min(maxPowerW, storedWh * INTERVALS_PER_HOUR),
    Math.min(maxPowerW, (capacityWh - storedWh) * INTERVALS_PER_HOUR),
  );
}

/** Depends on no other day, so any date can be simulated on its own. */
export function simulateDay(
  plant: FakePlant,
  weatherModel: WeatherModel,
  date: IsoDate,
  timeZone: string,
): PowerFlow[] {
  const dayStart = DateTime.fromISO(date, { zone: timeZone });
  const epochDay = getEpochDay(date);
  const getProductionWPerKwp = weatherModel(dayStart, epochDay);
  const getHouseholdLoadW = createLoadCurve(epochDay, dayStart.ordinal);
  const capacityWh = plant.batteryKwh * 1000;

  const intervals = range(
    dayStart.toMillis(),
    dayStart.plus({ days: 1 }).toMillis(),
    READING_INTERVAL_MS,
  ).map((startMs, index) => ({
    startMs,
    productionW: Math.round(getProductionWPerKwp(index) * plant.capacityKwp),
    loadW: Math.round(getHouseholdLoadW(index) * plant.loadFactor),
  }));

  // The day starts with the charge that an identical day would have left.
  let storedWh = 0;
  for (const { productionW, loadW } of intervals) {
    storedWh +=
      calculateBatteryPowerW(productionW - loadW, storedWh, capacityWh) /
      INTERVALS_PER_HOUR;
  }

  return intervals.map(({ startMs, productionW, loadW }) => {
    const surplusW = productionW - loadW;
    const batteryW = calculateBatteryPowerW(surplusW, storedWh, capacityWh);
    storedWh += batteryW / INTERVALS_PER_HOUR;
    return {
      startMs,
      productionW,
      loadW,
      gridW: batteryW - surplusW,
      batteryW,
      storedWh,
    };
  });
}
