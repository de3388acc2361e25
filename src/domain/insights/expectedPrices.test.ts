import { buildSite, TEST_PRICE_ZONE } from '@test/builders';
import { buildRecentDays } from '@test/timeSeries';

import { estimatePrices } from './expectedPrices';

const marketSite = buildSite({ priceZone: TEST_PRICE_ZONE });
// 12 kWh self-supplied at 0.25, 8 kWh exported at 0.08 and 3 kWh imported at 0.40.
const marketDays = buildRecentDays(10, {
  priceBasis: 'market',
  savings: 3.64,
  gridCost: 1.2,
});

it('weights market prices by the self-supplied and the imported energy', () => {
  expect(estimatePrices(marketSite, marketDays)).toMatchObject({
    selfSupplyPrice: expect.closeTo(0.25, 6),
    importPrice: expect.closeTo(0.4, 6),
    priceBasis: 'market',
  });
});

it('ignores market prices after a change to a fixed price', () => {
  expect(estimatePrices(buildSite(), marketDays)).toMatchObject({
    importPrice: 0.3,
    priceBasis: 'fixed',
  });
});

it('uses the fixed tariff with fewer than 7 days of market prices', () => {
  expect(estimatePrices(marketSite, marketDays.slice(4))).toMatchObject({
    importPrice: 0.3,
    priceBasis: 'fallback',
  });
});

it('ignores the days of an earlier tariff', () => {
  const site = {
    ...marketSite,
    earlierTariffs: [{ ...marketSite, lastDate: '2026-06-13' }],
  };

  expect(estimatePrices(site, marketDays).priceBasis).toBe('fallback');
});
