import { round } from 'es-toolkit/math/round';
import { z } from 'zod';

import type { Reading } from '@/domain/entities/energy';
import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import { isoDateTimeSchema } from '@/domain/entities/primitives';
import { toIsoDateTime } from '@/domain/time/isoDate';

import { isAmount, isMeteredAmount, roundMeteredAmount } from './amounts';

/** Two days, which covers a date that spans a change of the site's time zone. */
const MAX_INTERVAL_STEP = 576;

const ROW_LENGTH = 7;
const WH_DECIMAL_COUNT = 1;

/** `intervalStep` counts the intervals since the previous row, or since `start`. */
type ReadingRow = [
  intervalStep: number,
  powerW: number,
  productionWh: number,
  consumptionWh: number | null,
  importWh: number | null,
  exportWh: number | null,
  isLive: 0 | 1,
];

function isIntervalStep(value: unknown): boolean {
  return (
    isAmount(value) && Number.isInteger(value) && value <= MAX_INTERVAL_STEP
  );
}

function isReadingRow(row: unknown): row is ReadingRow {
  return (
    Array.isArray(row) &&
    row.length === ROW_LENGTH &&
    isIntervalStep(row[0]) &&
    isAmount(row[1]) &&
    isAmount(row[2]) &&
    isMeteredAmount(row[3]) &&
    isMeteredAmount(row[4]) &&
    isMeteredAmount(row[5]) &&
    (row[6] === 0 || row[6] === 1)
  );
}

/** One day of readings in the compact form that storage and backups hold. */
export const readingDaySchema = z.object({
  start: isoDateTimeSchema,
  rows: z.custom<ReadingRow[]>(Array.isArray).superRefine((rows, context) => {
    const index = rows.findIndex(row => !isReadingRow(row));
    if (index === -1) return;
    context.addIssue({
      code: 'custom',
      path: [index],
      message: 'Expected a reading row of finite, non-negative numbers',
    });
  }),
});

export type ReadingDay = z.infer<typeof readingDaySchema>;

function getIntervalIndex(reading: Reading): number {
  return Math.floor(Date.parse(reading.ts) / READING_INTERVAL_MS);
}

/** `readings` must be in ascending order. Keeps 1 W and 0.1 Wh of precision. */
export function encodeReadingDay(readings: Reading[]): ReadingDay {
  const startIndex = readings[0] ? getIntervalIndex(readings[0]) : 0;
  const rows: ReadingDay['rows'] = [];
  let previousIndex = startIndex;
  for (const reading of readings) {
    const intervalIndex = getIntervalIndex(reading);
    rows.push([
      intervalIndex - previousIndex,
      round(reading.powerW),
      round(reading.productionWh, WH_DECIMAL_COUNT),
      roundMeteredAmount(reading.consumptionWh, WH_DECIMAL_COUNT),
      roundMeteredAmount(reading.importWh, WH_DECIMAL_COUNT),
      roundMeteredAmount(reading.exportWh, WH_DECIMAL_COUNT),
      reading.source === 'live' ? 1 : 0,
    ]);
    previousIndex = intervalIndex;
  }
  return { start: toIsoDateTime(startIndex * READING_INTERVAL_MS), rows };
}

export function decodeReadingDay({ start, rows }: ReadingDay): Reading[] {
  let timeMs = Date.parse(start);
  return rows.map(row => {
    timeMs += row[0] * READING_INTERVAL_MS;
    return {
      ts: toIsoDateTime(timeMs),
      powerW: row[1],
      productionWh: row[2],
      consumptionWh: row[3],
      importWh: row[4],
      exportWh: row[5],
      source: row[6] ? 'live' : 'backfill',
    };
  });
}
