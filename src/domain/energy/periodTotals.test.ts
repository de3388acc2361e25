import { buildDailyTotal } from '@test/builders';
import { UNMETERED } from '@test/timeSeries';

import { sumDailyTotals } from './periodTotals';

const UNMETERED_DAY = buildDailyTotal(UNMETERED);

it('counts the recorded energy and money of a missing day', () => {
  const days = [buildDailyTotal(), buildDailyTotal({ missing: true })];

  expect(sumDailyTotals(days)).toMatchObject({
    productionKwh: 40,
    savings: 8.48,
    gridCost: 1.8,
  });
});

it('leaves an unmetered day out of both ratios', () => {
  expect(sumDailyTotals([buildDailyTotal(), UNMETERED_DAY])).toMatchObject({
    productionKwh: 40,
    selfConsumptionPct: 60,
    selfSufficiencyPct: 80,
  });
});

it('includes a day without measured import in self-sufficiency', () => {
  const days = [buildDailyTotal(), buildDailyTotal({ importKwh: null })];

  expect(sumDailyTotals(days).selfSufficiencyPct).toBe(80);
});

it('returns null for the values that no day measures', () => {
  expect(sumDailyTotals([UNMETERED_DAY])).toMatchObject({
    importKwh: null,
    gridCost: null,
    selfConsumptionPct: null,
    selfSufficiencyPct: null,
  });
});

it.each([
  [20, true],
  [0, false],
])(
  'with an unmetered day of %d kWh, hasEstimatedSavings is %s',
  (productionKwh, expected) => {
    const days = [buildDailyTotal(), { ...UNMETERED_DAY, productionKwh }];

    expect(sumDailyTotals(days).hasEstimatedSavings).toBe(expected);
  },
);
