import { HOUR_MS } from '@/domain/time/durations';
import { buildSiteSnapshot, getSiteTimeMs } from '@test/buildSiteSnapshot';

import { planPriceSpikes } from './priceSpikes';

/** The hourly prices start at 12:00. It is 13:00, and the threshold is 0.45. */
function planForPrices(pricesPerKwh, source = 'entsoe') {
  const prices = pricesPerKwh.map((pricePerKwh, index) => {
    const startMs = getSiteTimeMs('12:00') + index * HOUR_MS;
    return { startMs, endMs: startMs + HOUR_MS, pricePerKwh, source };
  });
  return planPriceSpikes(buildSiteSnapshot({ prices }));
}

it('merges contiguous prices into one alert with their peak', () => {
  expect(planForPrices([0.3, 0.3, 0.5, 0.7, 0.6, 0.3])).toMatchObject([
    {
      content: {
        peakPricePerKwh: 0.7,
        spike: {
          startMs: getSiteTimeMs('14:00'),
          endMs: getSiteTimeMs('17:00'),
        },
      },
    },
  ]);
});

it('plans an alert for the start of each spike', () => {
  expect(planForPrices([0.3, 0.3, 0.5, 0.3, 0.5])).toMatchObject([
    { dueAtMs: getSiteTimeMs('14:00') },
    { dueAtMs: getSiteTimeMs('16:00') },
  ]);
});

it('ignores a price that equals the threshold', () => {
  expect(planForPrices([0.3, 0.3, 0.45])).toEqual([]);
});

it('ignores a spike that has ended', () => {
  expect(planForPrices([0.9, 0.3])).toEqual([]);
});

it('ignores the fallback tariff', () => {
  expect(planForPrices([0.9, 0.9, 0.9], 'fallback')).toEqual([]);
});
