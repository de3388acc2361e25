import { createSiteForecast } from '@/domain/forecast/siteForecast';
import {
  buildDailyTotal,
  buildReading,
  buildSite,
  TEST_DATE,
  TEST_NOW,
} from '@test/builders';
import { createTestStore } from '@test/stores/createTestStore';

import { loadReport } from './loadReport';

const site = buildSite({ systemCost: 1000 });
const LAST_THREE_DAYS = { from: '2026-06-13', to: TEST_DATE };
const dailyTotals = [
  buildDailyTotal({ date: '2026-06-13', productionKwh: 5, missing: true }),
  buildDailyTotal({ date: '2026-06-14', productionKwh: 40 }),
  buildDailyTotal({ date: TEST_DATE, productionKwh: 10 }),
];

async function loadSeededReport(range, seed = {}) {
  const { database } = await createTestStore({
    sites: [site],
    dailyTotals,
    ...seed,
  });
  return loadReport(database, Date.parse(TEST_NOW), { site, range });
}

it('counts a missing day and today in the sums', async () => {
  const { totals } = await loadSeededReport(LAST_THREE_DAYS);

  expect(totals.productionKwh).toBe(55);
});

it('excludes a missing day and today from both sides of the performance ratio', async () => {
  const forecastKwh = createSiteForecast(site).getDayKwh('2026-06-14');

  const { totalRow } = await loadSeededReport(LAST_THREE_DAYS);

  expect(totalRow.performancePct).toBeCloseTo((40 / forecastKwh) * 100, 6);
});

it('calculates ROI from the install date to the end of the range', async () => {
  const { roi } = await loadSeededReport(
    { from: '2026-05-01', to: '2026-05-31' },
    {
      dailyTotals: ['2022-04-30', '2023-01-01', '2026-05-31', '2026-06-01'].map(
        date => buildDailyTotal({ date, savings: 100 }),
      ),
    },
  );

  expect(roi).toMatchObject({ savings: 200, roiPct: 20 });
});

it.each([
  ['2025-09-30', 'day', 92],
  ['2025-10-01', 'month', 4],
])('lists 1 July to %s by %s', async (to, resolution, rowCount) => {
  const { table } = await loadSeededReport({ from: '2025-07-01', to });

  expect([table.resolution, table.rows.length]).toEqual([resolution, rowCount]);
});

it('limits the row of a partial month to the days in the range', async () => {
  const { table } = await loadSeededReport({
    from: '2026-01-01',
    to: '2026-06-14',
  });

  expect(table.rows.at(-1).energy.productionKwh).toBe(45);
});

it('lists the 25 hours of the day on which DST ends', async () => {
  const { table } = await loadSeededReport(
    { from: '2025-10-26', to: '2025-10-26' },
    { readings: [buildReading({ ts: '2025-10-26T11:00:00.000Z' })] },
  );

  expect(table.rows).toHaveLength(25);
});

it('does not mark a day that was never loaded as missing', async () => {
  const { table } = await loadSeededReport({
    from: '2026-06-12',
    to: '2026-06-13',
  });

  expect(table.rows.map(row => row.isMissing)).toEqual([false, true]);
});
