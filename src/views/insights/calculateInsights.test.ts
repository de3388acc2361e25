import { pick } from 'es-toolkit';

import { createSiteForecast } from '@/domain/forecast/siteForecast';
import { buildDailyTotal, buildSite, TEST_DATE } from '@test/builders';
import { createTestStore } from '@test/stores/createTestStore';
import { buildRecentDays, UNMETERED } from '@test/timeSeries';

import { calculateInsights } from './calculateInsights';

const site = buildSite({ installDate: '2026-06-05' });

/** The reader has no access to readings or prices. */
async function calculateFromTotals(
  dailyTotals,
  installDate = site.installDate,
) {
  const { database } = await createTestStore({ sites: [site], dailyTotals });
  return calculateInsights(
    pick(database, ['readDailyTotals', 'readMonthlyTotals']),
    { ...site, installDate },
    TEST_DATE,
  );
}

it('counts savings from the install date', async () => {
  const { savings } = await calculateFromTotals(
    buildRecentDays(40, { savings: 2 }),
  );

  expect(savings).toBe(20);
});

it('excludes today and missing days from both sides of the performance ratio', async () => {
  const { performanceRatioPct } = await calculateFromTotals([
    buildDailyTotal({ date: '2026-06-13', productionKwh: 1, missing: true }),
    buildDailyTotal({
      date: '2026-06-14',
      productionKwh: createSiteForecast(site).getDayKwh('2026-06-14') / 2,
    }),
    buildDailyTotal({ date: TEST_DATE, productionKwh: 1 }),
  ]);

  expect(performanceRatioPct).toBeCloseTo(50);
});

it.each([
  ['more than a year ago', '2024-06-01', '2022-05-01', true],
  ['before the install date', '2026-06-04', '2026-06-05', false],
])(
  'derives hasEstimatedSavings from an unmetered day %s',
  async (_description, date, installDate, expected) => {
    const { hasEstimatedSavings } = await calculateFromTotals(
      [buildDailyTotal({ ...UNMETERED, date }), buildDailyTotal()],
      installDate,
    );

    expect(hasEstimatedSavings).toBe(expected);
  },
);
