import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { INTERVALS_PER_HOUR } from '@/domain/energy/readingTime';
import type { Reading } from '@/domain/entities/energy';
import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import { toIsoDateTime } from '@/domain/time/isoDate';

import { calculateIntervalEnergies } from './counters';
import type { MinuteRow } from './historyResponses';
import type { DailyCounter } from './points';
import { DAILY_COUNTERS, readCounterWh, readPowerW } from './points';

/** Rows up to this far apart are interpolated. A longer gap is missing data. */
const MAX_INTERPOLATED_GAP_MS = 3 * READING_INTERVAL_MS;

function hasMeasurement({ values }: MinuteRow): boolean {
  return (
    readPowerW(values, 'power') !== null ||
    DAILY_COUNTERS.some(counter => readCounterWh(values, counter) !== null)
  );
}

function sumCountersWh({ values }: MinuteRow): number {
  return sumBy(DAILY_COUNTERS, counter => readCounterWh(values, counter) ?? 0);
}

/**
 * During a cloud outage every counter is 0. Unlike after a reset, the counters
 * then resume at or above their earlier values.
 */
function removeOutageRows(rows: MinuteRow[]): MinuteRow[] {
  const sumsWh = rows.map(sumCountersWh);
  return rows.filter((_row, index) => {
    if (sumsWh[index] !== 0) return true;
    const earlierWh = sumsWh.slice(0, index).findLast(sumWh => sumWh > 0);
    const laterWh = sumsWh.slice(index).find(sumWh => sumWh > 0);
    return (
      earlierWh === undefined || laterWh === undefined || laterWh < earlierWh
    );
  });
}

/** The lookup returns null when no row has `counter`. */
function createEnergyLookup(
  rows: MinuteRow[],
  counter: DailyCounter,
  maxPowerW?: number,
) {
  const samples = rows.flatMap(({ timeMs, values }) => {
    const counterWh = readCounterWh(values, counter);
    return counterWh === null ? [] : { timeMs, counterWh };
  });
  const energiesWh = calculateIntervalEnergies(samples, maxPowerW);
  return (timeMs: number) =>
    samples.length === 0 ? null : (energiesWh.get(timeMs) ?? 0);
}

function listIntervalStartsMs(
  row: MinuteRow,
  nextRow: MinuteRow | undefined,
): number[] {
  return nextRow && nextRow.timeMs - row.timeMs <= MAX_INTERPOLATED_GAP_MS
    ? range(row.timeMs, nextRow.timeMs, READING_INTERVAL_MS)
    : [row.timeMs];
}

/** `midnightRow` is the next day's row that ends the last interval. */
function convertDayRows(
  dayRows: MinuteRow[],
  midnightRow: MinuteRow | undefined,
  hasMeter: boolean,
): Reading[] {
  const peakPowerW = Math.max(
    ...dayRows.map(({ values }) => readPowerW(values, 'power') ?? 0),
  );
  // A day of zeros cannot be told from an outage, so it counts as missing.
  if (peakPowerW === 0 && sumBy(dayRows, sumCountersWh) === 0) return [];

  const rows = midnightRow ? [...dayRows, midnightRow] : dayRows;
  const meteredRows = hasMeter ? rows : [];
  const getProductionWh = createEnergyLookup(
    rows,
    'production',
    peakPowerW > 0 ? peakPowerW : Infinity,
  );
  const getConsumptionWh = createEnergyLookup(meteredRows, 'consumption');
  const getImportWh = createEnergyLookup(meteredRows, 'import');
  const getExportWh = createEnergyLookup(meteredRows, 'export');

  return dayRows.flatMap((row, index) => {
    const powerW = readPowerW(row.values, 'power');
    return listIntervalStartsMs(row, rows[index + 1]).map((timeMs): Reading => {
      const productionWh =
        getProductionWh(timeMs) ?? (powerW ?? 0) / INTERVALS_PER_HOUR;
      return {
        ts: toIsoDateTime(timeMs),
        powerW: powerW ?? productionWh * INTERVALS_PER_HOUR,
        productionWh,
        consumptionWh: getConsumptionWh(timeMs),
        importWh: getImportWh(timeMs),
        exportWh: getExportWh(timeMs),
        source: 'backfill',
      };
    });
  });
}

/** Converts rows of cumulative counters, in any order, to interval energies. */
export function convertToReadings(
  minuteRows: MinuteRow[],
  hasMeter: boolean,
): Reading[] {
  const rows = sortBy(
    uniqBy(minuteRows.filter(hasMeasurement), row => row.timeMs),
    ['timeMs'],
  );
  const rowsByTime = new Map(rows.map(row => [row.timeMs, row]));

  return Object.values(groupBy(rows, row => row.plantDate)).flatMap(dayRows => {
    const lastTimeMs = Math.max(...dayRows.map(row => row.timeMs));
    const midnightRow = rowsByTime.get(lastTimeMs + READING_INTERVAL_MS);
    return convertDayRows(removeOutageRows(dayRows), midnightRow, hasMeter);
  });
}
