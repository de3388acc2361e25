import { applyTariffChange } from '@/domain/tariff/tariffHistory';
import {
  buildEnergyTotals,
  buildReading,
  buildSite,
  TEST_DATE,
} from '@test/builders';

import { calculateDayMoney } from './money';

const MIDNIGHT_MS = Date.parse('2026-06-14T22:00Z');
const NOON_MS = Date.parse('2026-06-15T10:00Z');
const END_MS = Date.parse('2026-06-15T22:00Z');
const MORNING = {
  startMs: MIDNIGHT_MS,
  endMs: NOON_MS,
  pricePerKwh: 0.1,
  source: 'entsoe',
};
const AFTERNOON = {
  startMs: NOON_MS,
  endMs: END_MS,
  pricePerKwh: 0.4,
  source: 'entsoe',
};

/** Supplies 2 kWh and imports 1 kWh in the first interval of the afternoon. */
const NOON_READING = buildReading({
  ts: '2026-06-15T10:00:00.000Z',
  productionWh: 2000,
  consumptionWh: 3000,
  importWh: 1000,
  exportWh: 0,
});
const MARKET_DAY = { readings: [NOON_READING], prices: [MORNING, AFTERNOON] };

function calculateMoney({
  energy = {},
  readings = [],
  prices = [],
  site = buildSite(),
}) {
  return calculateDayMoney(site, {
    energy: { ...buildEnergyTotals(energy), date: TEST_DATE },
    readings,
    prices,
  });
}

describe('at a fixed price', () => {
  it('values self-supply at the tariff and export at the feed-in tariff', () => {
    expect(calculateMoney({})).toEqual({
      savings: expect.closeTo(4.24),
      feedInIncome: 0.64,
      gridCost: expect.closeTo(0.9),
      priceBasis: 'fixed',
    });
  });

  it('gives negative savings while a battery charges from the grid', () => {
    const energy = {
      productionKwh: 0,
      consumptionKwh: 1,
      importKwh: 6,
      exportKwh: 0,
    };

    expect(calculateMoney({ energy }).savings).toBeCloseTo(-1.5);
  });

  it('uses the assumed self-consumption without a meter', () => {
    const energy = { consumptionKwh: null, importKwh: null, exportKwh: null };

    expect(calculateMoney({ energy })).toMatchObject({
      savings: expect.closeTo(6 * 0.3 + 14 * 0.08),
      gridCost: null,
    });
  });

  it('uses the tariff that was in force on the date', () => {
    const site = applyTariffChange(
      buildSite(),
      buildSite({ fixedTariff: 0.9 }),
      '2026-06-16',
    );

    expect(calculateMoney({ site }).savings).toBeCloseTo(4.24);
  });
});

describe('at market prices', () => {
  it('values a reading at the price of its interval', () => {
    const energy = { consumptionKwh: 3, importKwh: 1, exportKwh: 0 };

    expect(calculateMoney({ ...MARKET_DAY, energy })).toMatchObject({
      savings: 0.8,
      gridCost: 0.4,
      priceBasis: 'market',
    });
  });

  it.each([
    ['above', 7, 1.8],
    ['below', 2, 0.55],
  ])(
    'values a daily total %s the readings at the mean price',
    (_title, consumptionKwh, expected) => {
      const energy = { consumptionKwh, importKwh: 1, exportKwh: 0 };

      expect(calculateMoney({ ...MARKET_DAY, energy }).savings).toBeCloseTo(
        expected,
      );
    },
  );

  it('uses the fixed tariff for a day without readings', () => {
    expect(calculateMoney({ prices: MARKET_DAY.prices })).toMatchObject({
      savings: expect.closeTo(4.24),
      priceBasis: 'fallback',
    });
  });

  it('reports a reading at a fallback price', () => {
    const prices = [MORNING, { ...AFTERNOON, source: 'fallback' }];

    expect(calculateMoney({ ...MARKET_DAY, prices }).priceBasis).toBe(
      'fallback',
    );
  });
});
