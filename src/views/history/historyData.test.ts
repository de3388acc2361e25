import type { DailyTotal } from '@/domain/entities/energy';
import type { PeriodUnit } from '@/domain/history/period';
import { getPeriodRange } from '@/domain/history/period';
import { buildDailyTotal, buildSite, TEST_DATE } from '@test/builders';
import { createTestStore } from '@test/stores/createTestStore';

import { loadHistory } from './historyData';

const SITE = buildSite({ installDate: '2026-06-10' });

async function loadPeriod(unit: PeriodUnit, dailyTotals: DailyTotal[]) {
  const { database } = await createTestStore({ sites: [SITE], dailyTotals });
  const readReadings = jest.spyOn(database, 'readReadings');
  const period = {
    unit,
    date: TEST_DATE,
    range: getPeriodRange(unit, TEST_DATE, 1),
  };
  const history = loadHistory(database, SITE, period, {
    from: SITE.installDate,
    to: TEST_DATE,
  });
  return { history, readReadings };
}

it.each(['week', 'month', 'year'] as const)(
  'reads no readings for a %s',
  async unit => {
    const { readReadings } = await loadPeriod(unit, [
      buildDailyTotal({ date: TEST_DATE }),
    ]);

    expect(readReadings).not.toHaveBeenCalled();
  },
);

it('weights the mean price by the imported energy', async () => {
  const { history } = await loadPeriod('month', [
    buildDailyTotal({ date: '2026-06-13', importKwh: 9, gridCost: 1.8 }),
    buildDailyTotal({ date: '2026-06-14', importKwh: 1, gridCost: 0.7 }),
  ]);

  expect(history.meanPricePerKwh).toBeCloseTo(0.25);
});

it('has no mean price without import', async () => {
  const { history } = await loadPeriod('month', [
    buildDailyTotal({ importKwh: 0, gridCost: 0 }),
  ]);

  expect(history.meanPricePerKwh).toBeNull();
});

it('includes the recorded energy of a missing day in the sums', async () => {
  const { history } = await loadPeriod('month', [
    buildDailyTotal({ date: '2026-06-13', productionKwh: 20 }),
    buildDailyTotal({ date: '2026-06-14', productionKwh: 9, missing: true }),
  ]);

  expect(history.energy.productionKwh).toBe(29);
});

it('ignores totals before the install date', async () => {
  const { history } = await loadPeriod('month', [
    buildDailyTotal({ date: '2026-06-09' }),
  ]);

  expect(history.hasData).toBe(false);
});
