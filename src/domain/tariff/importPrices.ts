import { sumBy } from 'es-toolkit/math/sumBy';

import type { PricePoint } from '@/domain/entities/pricePoint';
import type { Tariff } from '@/domain/entities/site';
import type { TimeSpan } from '@/domain/time/localTime';

import { findPriceZone } from './priceZones';

const KWH_PER_MWH = 1000;

/** What the owner pays for grid energy, in the site's currency. */
export interface ImportPrice extends TimeSpan {
  pricePerKwh: number;
  source: PricePoint['source'];
}

/** A `PricePoint` with numeric times, which need no parsing in calculations. */
export type WholesalePrice = TimeSpan &
  Pick<PricePoint, 'pricePerMwh' | 'currency'>;

export function toWholesalePrice(point: PricePoint): WholesalePrice {
  return {
    startMs: Date.parse(point.start),
    endMs: Date.parse(point.end),
    pricePerMwh: point.pricePerMwh,
    currency: point.currency,
  };
}

/** Converts a wholesale price to the retail price per kWh. */
export function calculateImportPrice(
  pricePerMwh: number,
  { exchangeRate, surchargePerKwh, vatPct }: Tariff,
): number {
  const netPrice = (pricePerMwh / KWH_PER_MWH) * exchangeRate + surchargePerKwh;
  return netPrice * (1 + vatPct / 100);
}

/**
 * Covers `span` without gaps: time without a published price has the fixed
 * tariff and the source `fallback`. `prices` must be in ascending order.
 */
export function createPriceSeries(
  prices: WholesalePrice[],
  tariff: Tariff,
  span: TimeSpan,
): ImportPrice[] {
  const zoneCurrency =
    tariff.priceZone && findPriceZone(tariff.priceZone)?.currency;
  const series: ImportPrice[] = [];

  function extendSeries(
    untilMs: number,
    pricePerKwh: number,
    source: ImportPrice['source'],
  ) {
    const startMs = series.at(-1)?.endMs ?? span.startMs;
    const endMs = Math.min(untilMs, span.endMs);
    if (endMs > startMs) series.push({ startMs, endMs, pricePerKwh, source });
  }

  for (const { startMs, endMs, pricePerMwh, currency } of prices) {
    // `exchangeRate` does not apply to a currency that the zone used earlier.
    if (currency !== zoneCurrency) continue;
    extendSeries(startMs, tariff.fixedTariff, 'fallback');
    extendSeries(endMs, calculateImportPrice(pricePerMwh, tariff), 'entsoe');
  }
  extendSeries(span.endMs, tariff.fixedTariff, 'fallback');
  return series;
}

/** Weighted by duration, because a series can mix resolutions. */
export function calculateMeanPrice(series: ImportPrice[]): number {
  const getDurationMs = ({ startMs, endMs }: TimeSpan) => endMs - startMs;
  return (
    sumBy(series, price => price.pricePerKwh * getDurationMs(price)) /
    sumBy(series, getDurationMs)
  );
}
