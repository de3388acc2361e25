import { act, screen } from '@testing-library/react-native';

import { NO_ENERGY } from '@/domain/energy/energyTotals';
import { resetSyncProgress } from '@/slices/syncProgress';
import {
  buildDailyTotal,
  buildInverterLink,
  buildLiveReading,
  buildReading,
  buildSite,
  TEST_DATE,
  TEST_SITE_ID,
} from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { pressButton, selectOption } from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';
import type { TestStoreOptions } from '@test/stores/createTestStore';

import { HistoryScreen } from './HistoryScreen';

const UNMETERED_DAY = buildDailyTotal({
  ...NO_ENERGY,
  productionKwh: 20,
  gridCost: null,
});

function renderHistory(options: TestStoreOptions = {}) {
  return renderWithProviders(<HistoryScreen />, {
    sites: [buildSite()],
    links: [buildInverterLink()],
    dailyTotals: [buildDailyTotal(), buildDailyTotal({ date: TEST_DATE })],
    ...options,
  });
}

describe('totals', () => {
  it('sums the energy of the period', async () => {
    await renderHistory();

    expect(await findFigure('Produced, 40.0 kWh')).toBeOnTheScreen();
    expect(await findFigure('Consumed, 30.0 kWh')).toBeOnTheScreen();
    expect(await findFigure('Exported, 16.0 kWh')).toBeOnTheScreen();
    expect(await findFigure('Imported, 6.0 kWh')).toBeOnTheScreen();
  });

  it('sums the costs of the period', async () => {
    await renderHistory();

    expect(await findFigure('Saved, €8.48')).toBeOnTheScreen();
    expect(await findFigure('Grid cost, €1.80')).toBeOnTheScreen();
    expect(await findFigure('Feed-in income, €1.28')).toBeOnTheScreen();
    expect(
      await findFigure('Average price paid, €0.30 /kWh'),
    ).toBeOnTheScreen();
  });

  it('follows the MWh setting', async () => {
    await renderHistory({ settings: { units: 'MWh' } });

    expect(await findFigure('Produced, 0.0400 MWh')).toBeOnTheScreen();
  });

  it('counts the days that use the fallback price', async () => {
    await renderHistory({
      dailyTotals: [buildDailyTotal({ priceBasis: 'fallback' })],
    });

    expect(screen.getByText('Fallback price')).toBeOnTheScreen();
    expect(screen.getByText(/fills in on 1 day/)).toBeOnTheScreen();
  });

  it('labels the savings without a meter as estimated', async () => {
    await renderHistory({ dailyTotals: [UNMETERED_DAY] });

    expect(await findFigure('Saved, €4.24')).toBeOnTheScreen();
    expect(screen.getByText(/^Estimated at 30%/)).toBeOnTheScreen();
  });

  it('omits consumption and its costs without a meter', async () => {
    await renderHistory({ dailyTotals: [UNMETERED_DAY] });
    await findFigure('Produced, 20.0 kWh');

    expect(
      screen.queryByText(/^(Consumed|Grid cost|Average price paid)$/),
    ).toBeNull();
  });

  it('shows no ratios without a meter', async () => {
    await renderHistory({ dailyTotals: [UNMETERED_DAY] });

    expect(
      await findFigure('Self-consumption, Not available'),
    ).toBeOnTheScreen();
    expect(
      await findFigure('Self-sufficiency, Not available'),
    ).toBeOnTheScreen();
  });
});

describe('day', () => {
  it("summarizes the hourly chart in the site's time zone", async () => {
    await renderHistory({ readings: [buildReading()] });

    await selectOption('Day');

    expect(
      screen.getByRole('img', {
        name: /Highest production: 13:00 – 13:59, 0.50 kWh/,
      }),
    ).toBeOnTheScreen();
  });

  it.each(['Day', 'Month'])(
    'explains when battery energy counts as self-used in the %s view',
    async unit => {
      await renderHistory({
        liveReading: buildLiveReading({ batteryPowerW: 0 }),
      });

      await selectOption(unit);

      expect(screen.getByText(/^Battery energy counts/)).toBeOnTheScreen();
    },
  );

  it('shows the totals but no hourly chart without readings', async () => {
    await renderHistory();

    await selectOption('Day');

    expect(await findFigure('Produced, 20.0 kWh')).toBeOnTheScreen();
    expect(screen.getByText(/there is no hourly chart/)).toBeOnTheScreen();
  });

  it('shows no figures for a missing day without energy', async () => {
    await renderHistory({
      dailyTotals: [buildDailyTotal({ ...NO_ENERGY, missing: true })],
    });
    await selectOption('Day');

    await pressButton('Previous day');

    expect(screen.getByText(/^Your inverter sent nothing/)).toBeOnTheScreen();
    expect(screen.queryByRole('group', { name: /^Produced/ })).toBeNull();
  });
});

describe('without history', () => {
  it('navigates from an unlinked site to Inverter Link', async () => {
    const { onNavigate } = await renderHistory({ links: [], dailyTotals: [] });

    await pressButton('Connect inverter');

    expect(onNavigate.mock.lastCall).toMatchObject([
      { payload: { name: 'InverterLink' } },
    ]);
  });

  it('offers to fix a refused key', async () => {
    await renderHistory({
      links: [buildInverterLink({ status: 'auth_failed' })],
      dailyTotals: [],
    });

    expect(
      screen.getByRole('button', { name: 'Fix connection' }),
    ).toBeOnTheScreen();
  });

  it('shows the progress of a backfill', async () => {
    await renderHistory({
      dailyTotals: [],
      liveReading: buildLiveReading(),
      actions: [resetSyncProgress({ siteId: TEST_SITE_ID, plantKey: null })],
    });

    expect(
      screen.getByRole('progressbar', { name: 'Loading your history' }),
    ).toBeOnTheScreen();
  });

  it('shows the first day once it is stored', async () => {
    const { database } = await renderHistory({ dailyTotals: [] });

    await act(() =>
      database.upsertDailyTotals(TEST_SITE_ID, [buildDailyTotal()]),
    );

    expect(await findFigure('Produced, 20.0 kWh')).toBeOnTheScreen();
  });
});
