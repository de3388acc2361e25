import { getDaySpan } from '@/domain/time/localTime';
import {
  buildPricePoint,
  buildSite,
  TEST_DATE,
  TEST_PRICE_ZONE,
} from '@test/builders';

import {
  calculateImportPrice,
  calculateMeanPrice,
  createPriceSeries,
  toWholesalePrice,
} from './importPrices';

const TARIFF = buildSite({ priceZone: TEST_PRICE_ZONE });
const DAY = getDaySpan(TEST_DATE, 'Europe/Berlin');

function buildPrice(overrides) {
  return toWholesalePrice(buildPricePoint(overrides));
}

it.each([
  ['divides by 1000', 84.2, {}, 0.0842],
  ['keeps a negative price', -50, {}, -0.05],
  [
    'converts, adds the surcharge, then VAT',
    100,
    { exchangeRate: 11, surchargePerKwh: 0.9, vatPct: 25 },
    2.5,
  ],
])('calculateImportPrice %s', (_title, pricePerMwh, changes, expected) => {
  expect(
    calculateImportPrice(pricePerMwh, { ...TARIFF, ...changes }),
  ).toBeCloseTo(expected, 6);
});

it('fills the time without published prices with the fixed tariff', () => {
  const price = buildPrice({ pricePerMwh: 100 });

  expect(createPriceSeries([price], TARIFF, DAY)).toMatchObject([
    { startMs: DAY.startMs, pricePerKwh: 0.3, source: 'fallback' },
    { startMs: price.startMs, pricePerKwh: 0.1, source: 'entsoe' },
    { startMs: price.endMs, endMs: DAY.endMs, source: 'fallback' },
  ]);
});

it("ignores a price in another currency than the zone's", () => {
  expect(
    createPriceSeries([buildPrice({ currency: 'PLN' })], TARIFF, DAY),
  ).toMatchObject([{ source: 'fallback' }]);
});

it('weights the mean price by duration', () => {
  const series = createPriceSeries(
    [buildPrice({ pricePerMwh: 2700 })],
    TARIFF,
    DAY,
  );

  expect(calculateMeanPrice(series)).toBeCloseTo(0.4, 6);
});
