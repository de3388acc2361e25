import { screen, userEvent } from '@testing-library/react-native';

import {
  buildDailyTotal,
  buildInverterLink,
  buildLiveReading,
  buildSite,
  TEST_DATE,
} from '@test/builders';
import { findFigure } from '@test/screens/findFigure';
import { renderDashboard } from '@test/screens/renderDashboard';

describe('live power', () => {
  it.each([
    ['Producing now, 6.40 kW', { powerW: 6400 }],
    ['To grid, 5.20 kW', { gridPowerW: -5200 }],
    ['From grid, 0.80 kW', { gridPowerW: 800 }],
    ['Grid, 0.00 kW', { gridPowerW: -2 }],
    [
      'Battery 84%, Charging, 2.10 kW',
      { batteryPowerW: 2100, batterySocPct: 84 },
    ],
    [
      'Battery 61%, Discharging, 0.46 kW',
      { batteryPowerW: -460, batterySocPct: 61 },
    ],
  ])('shows "%s"', async (expectedName, values) => {
    await renderDashboard({ liveReading: buildLiveReading(values) });

    expect(await findFigure(expectedName)).toBeOnTheScreen();
  });

  it('does not mention a battery for a plant without one', async () => {
    await renderDashboard();

    expect(screen.queryByText(/battery/i)).not.toBeOnTheScreen();
  });

  it.each([
    ["The sun doesn't set today", '2026-06-15T11:00:00.000Z'],
    ["The sun doesn't rise today", '2026-12-15T11:00:00.000Z'],
  ])('says "%s" in Tromsø at %s', async (expectedText, now) => {
    await renderDashboard({
      now,
      sites: [buildSite({ lat: 69.65, lon: 18.96 })],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("today's figures", () => {
  it.each([
    'Produced today, 20.0 kWh, 3% above forecast',
    'Saved today, €4.24, incl. €0.64 feed-in',
    'Self-consumption, 60%',
    'Self-sufficiency, 80%, of 15.0 kWh used',
    'Exported, 8.0 kWh',
    'Imported, 3.0 kWh',
  ])('shows %s', async expectedName => {
    await renderDashboard();

    expect(await findFigure(expectedName)).toBeOnTheScreen();
  });

  it.each([0, 0.004])('omits a feed-in income of %d', async feedInIncome => {
    await renderDashboard({
      dailyTotals: [buildDailyTotal({ date: TEST_DATE, feedInIncome })],
    });

    expect(await findFigure(/^Saved today, €4\.24$/)).toBeOnTheScreen();
  });

  it("does not show yesterday's energy after midnight at the site", async () => {
    await renderDashboard({ now: '2026-06-15T22:05:00.000Z' });

    expect(
      await findFigure('Produced today, Not available, No reading yet today'),
    ).toBeOnTheScreen();
  });
});

it('does not present a restored reading as live', async () => {
  await renderDashboard({ links: [buildInverterLink({ status: 'untested' })] });

  expect(await findFigure(/^Last reading/)).toBeOnTheScreen();
});

describe('forecast chart', () => {
  it('is omitted in a polar night', async () => {
    await renderDashboard({
      now: '2026-12-15T11:00:00.000Z',
      sites: [buildSite({ lat: 69.65, lon: 18.96 })],
    });

    expect(screen.queryByLabelText(/A full day of/)).not.toBeOnTheScreen();
  });
});

describe('without a meter', () => {
  it.each([
    'Self-consumption, Not available',
    'Self-sufficiency, Not available',
    /^Saved today, .+, Estimated at 30% self-consumption$/,
  ])('shows %s', async expectedName => {
    const unmetered = {
      consumptionKwh: null,
      importKwh: null,
      exportKwh: null,
    };
    await renderDashboard({
      links: [buildInverterLink({ hasMeter: false })],
      dailyTotals: [buildDailyTotal({ date: TEST_DATE, ...unmetered })],
    });

    expect(await findFigure(expectedName)).toBeOnTheScreen();
  });
});

describe('without a reading', () => {
  const NO_DATA = { liveReading: undefined, dailyTotals: [] };

  it('shows skeletons for a linked site', async () => {
    await renderDashboard(NO_DATA);

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('shows the forecast for an unlinked site', async () => {
    await renderDashboard({ ...NO_DATA, links: [] });

    expect(
      await findFigure(/^Forecast for today, 4\d\.\d kWh$/),
    ).toBeOnTheScreen();
  });

  it('shows no ratios for an unlinked site', async () => {
    await renderDashboard({ ...NO_DATA, links: [] });

    expect(screen.queryByText('Self-consumption')).not.toBeOnTheScreen();
  });

  it('navigates from an unlinked site to Inverter Link', async () => {
    const { onNavigate } = await renderDashboard({ ...NO_DATA, links: [] });

    await userEvent.press(
      screen.getByRole('button', { name: 'Connect inverter' }),
    );

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'InverterLink',
      params: { siteId: 'site-1' },
    });
  });
});

describe('site switcher', () => {
  it('switches to the selected site', async () => {
    await renderDashboard({
      sites: [buildSite(), buildSite({ id: 'site-2', name: 'Barn' })],
    });

    await userEvent.press(screen.getByRole('button', { name: /Switch site$/ }));
    await userEvent.press(screen.getByRole('radio', { name: /^Barn/ }));

    expect(
      screen.getByRole('button', {
        name: 'Barn, No inverter connected, Switch site',
      }),
    ).toBeOnTheScreen();
  });

  it('navigates to Site Setup', async () => {
    const { onNavigate } = await renderDashboard();

    await userEvent.press(screen.getByRole('button', { name: /Switch site$/ }));
    await userEvent.press(screen.getByRole('button', { name: 'Add site' }));

    expect(onNavigate.mock.lastCall[0].payload.name).toBe('SiteSetup');
  });
});
