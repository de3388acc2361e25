import { round } from 'es-toolkit';
import { z } from 'zod';

import type { Reading } from '@/domain/entities/energy';
import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import { isoDateTimeSchema } from '@/domain/entities/primitives';
import { toIsoDateTime } from '@/domain/time/isoDate';

/** Two days, which covers a date that spans a change of the site's time zone. */
const MAX_INTERVAL_STEP = 576;

const amountSchema = z.number().nonnegative();

/** One day of readings in the compact form that storage and backups hold. */
export const readingDaySchema = z.object({
  start: isoDateTimeSchema,
  rows: z.array(
    z.tuple([
      z.int().min(0).max(MAX_INTERVAL_STEP), // intervals since the previous row, or since `start`
      amountSchema, // powerW
      amountSchema, // productionWh
      amountSchema.nullable(), // consumptionWh
      amountSchema.nullable(), // importWh
      amountSchema.nullable(), // exportWh
      z.literal([0, 1]), // source: 1 is live, 0 is backfill
    ]),
  ),
});

export type ReadingDay = z.infer<typeof readingDaySchema>;

function getIntervalIndex(reading: Reading): number {
  return Math.floor(Date.parse(reading.ts) / READING_INTERVAL_MS);
}

function roundMeteredWh(energyWh: number | null): number | null {
  return energyWh === null ? null : round(energyWh, 1);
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
      round(reading.productionWh, 1),
      roundMeteredWh(reading.consumptionWh),
      roundMeteredWh(reading.importWh),
      roundMeteredWh(reading.exportWh),
      reading.source === 'live' ? 1 : 0,
    ]);
    previousIndex = intervalIndex;
  }
  return { start: toIsoDateTime(startIndex * READING_INTERVAL_MS), rows };
}

export function decodeReadingDay({ start, rows }: ReadingDay): Reading[] {
  let timeMs = Date.parse(start);
  return rows.map(
    ([
      intervalStep,
      powerW,
      productionWh,
      consumptionWh,
      importWh,
      exportWh,
      isLive,
    ]) => {
      timeMs += intervalStep * READING_INTERVAL_MS;
      return {
        ts: toIsoDateTime(timeMs),
        powerW,
        productionWh,
        consumptionWh,
        importWh,
        exportWh,
        source: isLive ? 'live' : 'backfill',
      };
    },
  );
}
