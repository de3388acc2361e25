import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';

import type { ImportPrice } from '@/domain/tariff/importPrices';

export type PriceColumns = NonNullable<ReturnType<typeof createPriceColumns>>;

export function findPrice(prices: ImportPrice[], timeMs: number) {
  return prices.find(price => price.startMs <= timeMs && timeMs < price.endMs);
}

/**
 * Divides a day's series into columns of its finest resolution. Returns null
 * while most of the day is unpublished: outside Central European Time, the
 * previous auction covers an hour of the local day.
 */
export function createPriceColumns(prices: ImportPrice[]) {
  const published = prices.filter(({ source }) => source === 'entsoe');
  const lowest = minBy(published, price => price.pricePerKwh);
  const highest = maxBy(published, price => price.pricePerKwh);
  if (!lowest || !highest) return null;

  const columnMs = Math.min(
    ...published.map(({ startMs, endMs }) => endMs - startMs),
  );
  const columns = prices.flatMap(price =>
    range(price.startMs, price.endMs, columnMs).map(startMs => ({
      startMs,
      endMs: startMs + columnMs,
      pricePerKwh: price.source === 'entsoe' ? price.pricePerKwh : null,
    })),
  );
  const unpublished = columns.filter(column => column.pricePerKwh === null);
  if (unpublished.length > columns.length / 2) return null;

  return { columns, columnMs, lowest, highest };
}
