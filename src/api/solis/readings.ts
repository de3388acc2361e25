import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { mean } from 'es-toolkit/math/mean';
import { meanBy } from 'es-toolkit/math/meanBy';
import { isNotNil } from 'es-toolkit/predicate/isNotNil';
import { z } from 'zod';

import { parseWithSchema } from '@/api/parseResponse';
import { clampToNonNegative } from '@/domain/energy/energyTotals';
import {
  getIntervalStartMs,
  INTERVALS_PER_HOUR,
} from '@/domain/energy/readingTime';
import type { Reading } from '@/domain/entities/energy';
import type { IsoDate, IsoDateTime } from '@/domain/entities/primitives';
import { toIsoDateTime } from '@/domain/time/isoDate';

import type { SolisRecord } from './quantities';
import { readQuantity, readRequiredQuantity, WATTS } from './quantities';
import { createWallClockResolver } from './wallClock';

/** Omits `time`, which encodes the wall-clock time as if it were UTC+8. */
const dayPointsSchema = z.array(z.looseObject({ timeStr: z.iso.time() }));

export interface StationDayOptions {
  date: IsoDate;
  timeZone: string;
  hasMeter: boolean;
}

type PowerSample = ReturnType<typeof readPowerSample>;

function readPowerSample(point: SolisRecord, hasMeter: boolean) {
  const readMeterW = (fieldName: string) =>
    hasMeter ? readQuantity(point, fieldName, WATTS, 'W') : null;
  // Despite its name, `consumeEnergy` is the load power.
  const loadW = readMeterW('consumeEnergy');
  const netExportW = readMeterW('psum');

  return {
    productionW: Math.max(0, readRequiredQuantity(point, 'power', WATTS)),
    loadW: clampToNonNegative(loadW),
    importW: netExportW === null ? null : Math.max(0, -netExportW),
    exportW: netExportW === null ? null : Math.max(0, netExportW),
  };
}

function calculateIntervalWh(powersW: (number | null)[]): number | null {
  const measuredW = powersW.filter(isNotNil);
  return measuredW.length === 0 ? null : mean(measuredW) / INTERVALS_PER_HOUR;
}

function createReading(ts: IsoDateTime, samples: PowerSample[]): Reading {
  const powerW = meanBy(samples, sample => sample.productionW);
  return {
    ts,
    powerW,
    productionWh: powerW / INTERVALS_PER_HOUR,
    consumptionWh: calculateIntervalWh(samples.map(sample => sample.loadW)),
    importWh: calculateIntervalWh(samples.map(sample => sample.importW)),
    exportWh: calculateIntervalWh(samples.map(sample => sample.exportW)),
    source: 'backfill',
  };
}

/**
 * Converts the `data` of a `stationDay` response. Points within the same
 * 5-minute interval are averaged.
 */
export function readDayReadings(
  data: unknown,
  { date, timeZone, hasMeter }: StationDayOptions,
): Reading[] {
  const points = parseWithSchema(dayPointsSchema, data, 'Solis day series');
  const resolveTimeMs = createWallClockResolver(date, timeZone);

  const samples = points.flatMap(point => {
    const timeMs = resolveTimeMs(point.timeStr);
    if (timeMs === null) return [];
    return {
      ts: toIsoDateTime(getIntervalStartMs(timeMs)),
      ...readPowerSample(point, hasMeter),
    };
  });
  const readings = Object.entries(groupBy(samples, sample => sample.ts)).map(
    ([ts, intervalSamples]) => createReading(ts, intervalSamples),
  );
  return sortBy(readings, ['ts']);
}
