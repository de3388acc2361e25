import { screen } from '@testing-library/react-native';

import { resetSyncProgress } from '@/slices/syncProgress';
import {
  buildDailyTotal,
  buildInverterLink,
  buildLiveReading,
  buildSite,
  TEST_DATE,
  TEST_SITE_ID,
} from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { pressButton } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';
import { buildRecentDays, UNMETERED } from '@test/timeSeries';

import { InsightsScreen } from './InsightsScreen';

/** By default, one year that saved 4.24 a day. */
function renderInsights({ site = {}, ...options } = {}) {
  return renderWithProviders(<InsightsScreen />, {
    sites: [
      buildSite({ installDate: '2025-06-15', systemCost: 4650, ...site }),
    ],
    links: [buildInverterLink()],
    dailyTotals: buildRecentDays(365),
    ...options,
  });
}

it('shows the total savings', async () => {
  await renderInsights();

  expect(await findFigure('Saved since June 2025, €1,548')).toBeOnTheScreen();
});

it.each([
  ['the share paid back', '33% paid back'],
  ['the break-even month', 'Pays for itself around June 2028'],
])('shows %s', async (_description, expectedText) => {
  await renderInsights();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows when a system was paid off', async () => {
  await renderInsights({ site: { systemCost: 1000 } });

  expect(
    await screen.findByText('Paid for itself in February 2026'),
  ).toBeOnTheScreen();
});

it('navigates to the site form when the system cost is 0', async () => {
  const { onNavigate } = await renderInsights({ site: { systemCost: 0 } });

  await pressButton('Add system cost');

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'SiteSetup',
    params: { siteId: TEST_SITE_ID },
  });
});

it('withholds the break-even month during backfill', async () => {
  await renderInsights({
    dailyTotals: buildRecentDays(90),
    liveReading: buildLiveReading(),
    actions: [resetSyncProgress({ siteId: TEST_SITE_ID, plantKey: null })],
  });

  expect(
    await screen.findByText(/^The payback date appears once/),
  ).toBeOnTheScreen();
});

it.each([
  [{ priceBasis: 'fallback' }, /^€42.40 of this uses your fallback price/],
  [UNMETERED, /assumes that you use 30% of your production/],
  [{}, /^There is no data before June 2026/],
])(
  'qualifies the savings of 10 days with %j',
  async (overrides, expectedNote) => {
    await renderInsights({ dailyTotals: buildRecentDays(10, overrides) });

    expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
  },
);

it('excludes today and missing days from the best and worst day', async () => {
  await renderInsights({
    dailyTotals: [
      buildDailyTotal({ date: '2026-06-12', productionKwh: 50 }),
      buildDailyTotal({ date: '2026-06-13', productionKwh: 1, missing: true }),
      buildDailyTotal({ date: '2026-06-14', productionKwh: 15 }),
      buildDailyTotal({ date: TEST_DATE, productionKwh: 60 }),
    ],
  });

  expect(await findFigure(/^Best day, 50.0\skWh/)).toBeOnTheScreen();
  expect(await findFigure(/^Worst day, 15.0\skWh/)).toBeOnTheScreen();
});

it('explains the absent trend on the first day', async () => {
  await renderInsights({
    site: { installDate: TEST_DATE },
    dailyTotals: [buildDailyTotal({ date: TEST_DATE })],
  });

  expect(await screen.findByText(/after a full day of data/)).toBeOnTheScreen();
});

it('offers to connect an unlinked site', async () => {
  await renderInsights({ links: [], dailyTotals: [] });

  expect(
    await screen.findByRole('button', { name: 'Connect inverter' }),
  ).toBeOnTheScreen();
});
