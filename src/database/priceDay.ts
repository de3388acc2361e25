import { z } from 'zod';

import type { PricePoint } from '@/domain/entities/pricePoint';
import {
  currencySchema,
  isoDateTimeSchema,
} from '@/domain/entities/primitives';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { toIsoDateTime } from '@/domain/time/isoDate';

/** Consecutive prices that share a resolution and a currency. */
const priceRunSchema = z.object({
  start: isoDateTimeSchema,
  resolutionMin: z
    .int()
    .min(1)
    .max(DAY_MS / MINUTE_MS),
  currency: currencySchema,
  pricesPerMwh: z.array(z.number()),
});

/** One UTC day of prices in the compact form that storage and backups hold. */
export const priceDaySchema = z.array(priceRunSchema);

type PriceRun = z.infer<typeof priceRunSchema>;
export type PriceDay = z.infer<typeof priceDaySchema>;

function getPointStartMs(run: PriceRun, index: number): number {
  return Date.parse(run.start) + index * run.resolutionMin * MINUTE_MS;
}

/** `points` must be in ascending order. */
export function encodePriceDay(points: PricePoint[]): PriceDay {
  const runs: PriceRun[] = [];
  for (const { start, end, currency, pricePerMwh } of points) {
    const resolutionMin = (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
    const run = runs.at(-1);
    const continuesRun =
      run?.resolutionMin === resolutionMin &&
      run.currency === currency &&
      getPointStartMs(run, run.pricesPerMwh.length) === Date.parse(start);

    if (continuesRun) run.pricesPerMwh.push(pricePerMwh);
    else
      runs.push({
        start,
        resolutionMin,
        currency,
        pricesPerMwh: [pricePerMwh],
      });
  }
  return runs;
}

export function decodePriceDay(zone: string, priceDay: PriceDay): PricePoint[] {
  return priceDay.flatMap(run => {
    const runStartMs = Date.parse(run.start);
    let end = toIsoDateTime(runStartMs);
    return run.pricesPerMwh.map((pricePerMwh, index) => {
      const start = end;
      end = toIsoDateTime(
        runStartMs + (index + 1) * run.resolutionMin * MINUTE_MS,
      );
      return {
        zone,
        start,
        end,
        pricePerMwh,
        currency: run.currency,
        source: 'entsoe',
      };
    });
  });
}
