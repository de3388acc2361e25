import type { ParseKeys } from 'i18next';

import { openApp } from '../support/openApp';
import type { ScreenVisitor, Visit } from './screenVisitor';

interface DashboardState {
  parameters: Record<string, string>;
  /** The clock moves to this time after the fixture has loaded. */
  laterTime?: string;
  expectedKey: ParseKeys;
}

const STALE_TIME = '2026-05-18T12:58:00Z';

const STATES: Record<string, DashboardState> = {
  importing: {
    parameters: { fixture: 'no-battery', now: '2026-05-18T04:20:00Z' },
    expectedKey: 'dashboard.power.fromGrid',
  },
  night: {
    parameters: { fixture: 'first-day', now: '2026-05-18T20:30:00Z' },
    expectedKey: 'dashboard.power.producingNow',
  },
  asleep: {
    parameters: { fixture: 'no-meter', now: '2026-05-18T23:30:00Z' },
    expectedKey: 'dashboard.header.asleep',
  },
  offline: {
    parameters: { fixture: 'first-day', network: 'offline' },
    laterTime: STALE_TIME,
    expectedKey: 'dashboard.header.ageMinutes',
  },
  'refused-key': {
    parameters: { fixture: 'first-day', inverter: 'auth' },
    laterTime: STALE_TIME,
    expectedKey: 'dashboard.connection.fix',
  },
  unreachable: {
    parameters: { fixture: 'first-day', inverter: 'unreachable' },
    laterTime: STALE_TIME,
    expectedKey: 'providerError.unreachable.title',
  },
  'rate-limited': {
    parameters: { fixture: 'first-day', inverter: 'rate_limited' },
    laterTime: '2026-05-18T12:12:00Z',
    expectedKey: 'providerError.rate_limited.title',
  },
  'clock-skew': {
    parameters: { fixture: 'first-day', inverter: 'clock_skew' },
    laterTime: STALE_TIME,
    expectedKey: 'providerError.clock_skew.title',
  },
  outage: {
    parameters: { fixture: 'first-day', inverter: 'stale' },
    expectedKey: 'alerts.body.offline',
  },
  'offline-no-reading': {
    parameters: { fixture: 'connecting', network: 'offline' },
    expectedKey: 'dashboard.connection.offline',
  },
  'fallback-price': {
    parameters: { fixture: 'demo', prices: 'auth' },
    expectedKey: 'dashboard.fallback.fixToken',
  },
  restored: {
    parameters: { fixture: 'restored' },
    laterTime: '2026-05-20T09:00:00Z',
    expectedKey: 'dashboard.today.noReading',
  },
  'polar-day': {
    parameters: { fixture: 'arctic', now: '2026-06-21T06:30:00Z' },
    expectedKey: 'dashboard.power.polarDay',
  },
  'polar-night': {
    parameters: { fixture: 'arctic', now: '2026-12-21T21:00:00Z' },
    expectedKey: 'dashboard.power.polarNight',
  },
};

function createStateVisit(name: string, state: DashboardState): Visit {
  return async ({ page, waitForText, inspectState }) => {
    await openApp(page, state.parameters);
    if (state.laterTime) {
      await waitForText('dashboard.today.produced');
      await page.evaluate(
        now => window.devControls.setNow(now),
        state.laterTime,
      );
    }
    await inspectState(`dashboard-${name}`, state.expectedKey);
  };
}

async function visitControls(visitor: ScreenVisitor) {
  const { page } = visitor;
  await openApp(page, { fixture: 'demo' });
  await visitor.pressControl('button', 'dashboard.header.switchSite');
  await visitor.inspectAndPress('dashboard-site-switcher', 'common.close');

  await visitor.pressControl('radio', 'dashboard.prices.tomorrow');
  const priceChart = page.getByRole('img', {
    name: visitor.getPattern('dashboard.prices.summary'),
  });
  await visitor.inspectTooltip('dashboard-price-tooltip', priceChart);
}

async function visitUnpublishedPrices(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'demo', now: '2026-05-18T07:00:00Z' });
  await visitor.pressControl('radio', 'dashboard.prices.tomorrow');
  await visitor.inspectState(
    'dashboard-unpublished-prices',
    'dashboard.prices.unpublished',
  );
}

async function visitLongName(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'first-day', inverter: 'stale' });
  await visitor.openMoreRow('siteForm.editTitle');
  await visitor.enterTexts({
    'siteForm.name': 'Old farmhouse and east garage',
  });
  await visitor.pressButton('common.save');
  const snackbar = visitor.page.getByText(visitor.t('siteForm.saved'));
  await snackbar.waitFor();
  await snackbar.waitFor({ state: 'hidden' });
  await visitor.pressControl('tab', 'navigation.dashboard');
  await visitor.inspectState(
    'dashboard-long-name',
    'dashboard.header.ageHours',
  );
}

export const DASHBOARD_VISITS = {
  'dashboard: controls': visitControls,
  'dashboard: unpublished-prices': visitUnpublishedPrices,
  'dashboard: long-name': visitLongName,
  ...Object.fromEntries(
    Object.entries(STATES).map(([name, state]) => [
      `dashboard: ${name}`,
      createStateVisit(name, state),
    ]),
  ),
};
