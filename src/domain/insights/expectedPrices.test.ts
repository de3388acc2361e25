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

it('limits the self-supply price while a battery charges from the grid', () => {
  // A net 0.1 kWh of self-supply avoids 2.00 a day, which would be 20.00 per kWh.
  const winterDays = buildRecentDays(10, {
    priceBasis: 'market',
    productionKwh: 1.1,
    consumptionKwh: 30.1,
    importKwh: 30,
    exportKwh: 0,
    savings: 2,
    feedInIncome: 0,
    gridCost: 12,
  });

  expect(estimatePrices(marketSite, winterDays).selfSupplyPrice).toBeCloseTo(
    0.4,
  );
});
