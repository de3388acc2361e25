import { createNavigationContainerRef } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { markHelpSeen } from '@/slices/orientation';
import {
  buildDailyTotal,
  buildInverterLink,
  buildLiveReading,
  buildPricePoint,
  buildReading,
  buildSite,
  TEST_DATE,
  TEST_PRICE_ZONE,
  TEST_SITE_ID,
} from '@test/builders';
import { createTestServices } from '@test/fakes/createTestServices';
import { findFigure } from '@test/screens/findFigure';
import { pressButton } from '@test/screens/formActions';
import { listAccessibilityViolations } from '@test/screens/listAccessibilityViolations';
import { renderApp } from '@test/screens/renderApp';

import { createSimulatedPhone } from '../../dev/motion/simulatedPhone';

const mockNavigation = createNavigationContainerRef();

// Adds a ref to the real container, to open and to list the app's routes.
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  return {
    ...actual,
    NavigationContainer: props => (
      <actual.NavigationContainer {...props} ref={mockNavigation} />
    ),
  };
});

jest.useFakeTimers();

const SITE = buildSite({
  installDate: '2026-06-01',
  priceZone: TEST_PRICE_ZONE,
});
const TRANSITION_DURATION_MS = 100;
const SITE_PARAMS = { siteId: TEST_SITE_ID };

/** The arguments of `navigate` for each route of each navigator. */
const ROUTES = {
  Home: ['Home'],
  Dashboard: ['Home', { screen: 'Dashboard' }],
  History: ['Home', { screen: 'History' }],
  Calendar: ['Home', { screen: 'Calendar' }],
  Insights: ['Home', { screen: 'Insights' }],
  More: ['Home', { screen: 'More' }],
  SiteSetup: ['SiteSetup', SITE_PARAMS],
  InverterLink: ['InverterLink', SITE_PARAMS],
  Simulator: ['Simulator'],
  Tariff: ['Tariff', SITE_PARAMS],
  Day: ['Day', { date: TEST_DATE }],
  Alerts: ['Alerts', SITE_PARAMS],
  Settings: ['Settings'],
  Backup: ['Backup'],
  Sites: ['Sites'],
  Site: ['Site', SITE_PARAMS],
  About: ['About'],
  Licenses: ['Licenses'],
  Reports: ['Reports'],
  Orientation: ['Orientation', SITE_PARAMS],
  ...Object.fromEntries(
    [
      'Assistant',
      'Calibration',
      'CompassCalibration',
      'LevelCalibration',
      'SunCalibration',
    ].map(name => [name, ['Orientation', { ...SITE_PARAMS, screen: name }]]),
  ),
};

async function openRoute(routeName) {
  const services = createTestServices();
  const phone = createSimulatedPhone({
    getCoordinates: () => SITE,
    clock: services.clock,
    isRealTime: false,
  });
  await renderApp({
    services,
    serviceOverrides: { motionSensors: phone },
    sites: [SITE],
    links: [buildInverterLink()],
    liveReading: buildLiveReading(),
    readings: [buildReading()],
    dailyTotals: ['2026-06-14', TEST_DATE].map(date =>
      buildDailyTotal({ date }),
    ),
    prices: [buildPricePoint()],
    actions: [markHelpSeen()],
  });
  await findFigure(/^Producing now/);
  await act(() => mockNavigation.navigate(...ROUTES[routeName]));
  await act(() => phone.advanceSeconds(1));
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS));
}

/** Returns the route names of every mounted navigator. */
function listRouteNames({ routeNames, routes }) {
  return routeNames.concat(
    routes.flatMap(({ state }) => (state ? listRouteNames(state) : [])),
  );
}

describe('acceptance check 12: screen reader', () => {
  it('names the buttons, tabs and figures of the Dashboard', async () => {
    await openRoute('Dashboard');

    expect(screen.getByRole('button', { name: 'Refresh' })).toBeVisible();
    expect(screen.getByRole('button', { name: /Switch site$/ })).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
    expect(await findFigure('Producing now, 6.40 kW')).toBeVisible();
  });

  it.each(Object.keys(ROUTES))(
    'labels every control and icon on %s',
    async routeName => {
      await openRoute(routeName);

      expect(await screen.findAllByRole('heading')).not.toEqual([]);
      expect(listAccessibilityViolations()).toEqual([]);
    },
  );

  it.each([
    ['Dashboard', /Switch site$/],
    ['Calendar', /Select date/],
    ['SiteSetup', /^Install date/],
    ['Settings', /^Language/],
    ['Settings', /^Refresh interval/],
  ])('labels the controls of the %s dialog %s', async (routeName, name) => {
    await openRoute(routeName);

    await pressButton(name);

    expect(listAccessibilityViolations()).toEqual([]);
  });

  it('labels every control and icon on Welcome', async () => {
    await renderApp();
    await screen.findByRole('button', { name: 'Add site' });

    expect(listAccessibilityViolations()).toEqual([]);
  });

  it('has an entry in ROUTES for every registered route', async () => {
    await openRoute('Orientation');

    const routeNames = listRouteNames(mockNavigation.getRootState());

    expect(routeNames.sort()).toEqual(Object.keys(ROUTES).sort());
  });
});
