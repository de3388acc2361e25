import {
  buildDailyTotal,
  buildLiveReading,
  buildReading,
  buildSite,
  TEST_DATE,
} from '@test/builders';
import { createTestStore } from '@test/stores/createTestStore';

import { loadDashboard } from './dashboardData';

const SOLAR_NOON = '2026-06-15T11:14:00.000Z';

async function loadWithLiveReading(ts, readings = []) {
  const site = buildSite();
  const { database } = await createTestStore({
    sites: [site],
    dailyTotals: [buildDailyTotal({ date: TEST_DATE })],
    readings,
  });
  return loadDashboard(
    database,
    site,
    TEST_DATE,
    buildLiveReading({ ts, powerW: 6400 }),
  );
}

it('compares with half of the forecast for a reading at solar noon', async () => {
  const { comparison, forecastDayKwh } = await loadWithLiveReading(SOLAR_NOON);

  expect(comparison.expectedKwh / forecastDayKwh).toBeCloseTo(0.5, 2);
});

it('makes no comparison just after sunrise', async () => {
  const { comparison } = await loadWithLiveReading('2026-06-15T03:40:00.000Z');

  expect(comparison).toBeNull();
});

it('extends the actual curve to the live reading', async () => {
  const { actualCurve } = await loadWithLiveReading(SOLAR_NOON, [
    buildReading({ powerW: 6000 }),
  ]);

  expect(actualCurve.map(point => point.powerW)).toEqual([6000, 6400]);
});

it("omits the previous day's live reading from the actual curve", async () => {
  const { actualCurve } = await loadWithLiveReading('2026-06-14T18:00:00.000Z');

  expect(actualCurve).toEqual([]);
});
