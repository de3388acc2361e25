import { z } from 'zod';

import {
  currencySchema,
  isoDateTimeSchema,
} from '@/domain/entities/primitives';
import type { WholesalePrice } from '@/domain/tariff/importPrices';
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

function getRunEndMs({ start, resolutionMin, pricesPerMwh }: PriceRun): number {
  return Date.parse(start) + pricesPerMwh.length * resolutionMin * MINUTE_MS;
}

/** `prices` must be in ascending order. */
export function encodePriceDay(prices: WholesalePrice[]): PriceDay {
  const runs: PriceRun[] = [];
  for (const { startMs, endMs, currency, pricePerMwh } of prices) {
    const resolutionMin = (endMs - startMs) / MINUTE_MS;
    const run = runs.at(-1);
    const continuesRun =
      run?.resolutionMin === resolutionMin &&
      run.currency === currency &&
      getRunEndMs(run) === startMs;

    if (continuesRun) run.pricesPerMwh.push(pricePerMwh);
    else
      runs.push({
        start: toIsoDateTime(startMs),
        resolutionMin,
        currency,
        pricesPerMwh: [pricePerMwh],
      });
  }
  return runs;
}

export function decodePriceDay(priceDay: PriceDay): WholesalePrice[] {
  return priceDay.flatMap(
    ({ start, resolutionMin, currency, pricesPerMwh }) => {
      const runStartMs = Date.parse(start);
      const resolutionMs = resolutionMin * MINUTE_MS;
      return pricesPerMwh.map((pricePerMwh, index) => {
        const startMs = runStartMs + index * resolutionMs;
        return {
          startMs,
          endMs: startMs + resolutionMs,
          pricePerMwh,
          currency,
        };
      });
    },
  );
}
