import type { ImportPrice } from '@/domain/tariff/importPrices';
import type { TimeSpan } from '@/domain/time/localTime';

import type { Alert, SiteSnapshot } from './alert';

interface PriceSpike extends TimeSpan {
  peakPricePerKwh: number;
}

/** Merges contiguous published prices above `thresholdPerKwh`. */
function findSpikes(
  prices: ImportPrice[],
  thresholdPerKwh: number,
): PriceSpike[] {
  const spikes: PriceSpike[] = [];
  for (const { startMs, endMs, pricePerKwh, source } of prices) {
    if (source === 'fallback' || pricePerKwh <= thresholdPerKwh) continue;

    const spike = spikes.at(-1);
    if (spike?.endMs === startMs) {
      spike.endMs = endMs;
      spike.peakPricePerKwh = Math.max(spike.peakPricePerKwh, pricePerKwh);
    } else {
      spikes.push({ startMs, endMs, peakPricePerKwh: pricePerKwh });
    }
  }
  return spikes;
}

/** One alert at the start of each spike that has not ended. */
export function planPriceSpikes({
  site,
  rules,
  prices,
  nowMs,
}: SiteSnapshot): Alert[] {
  return findSpikes(prices, rules.spikePricePerKwh)
    .filter(({ endMs }) => endMs > nowMs)
    .map(({ peakPricePerKwh, ...spike }) => ({
      site,
      content: { type: 'price_spike', peakPricePerKwh, spike },
      period: spike,
      dueAtMs: spike.startMs,
    }));
}
