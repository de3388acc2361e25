import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { openApp } from '../support/openApp';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

interface DashboardState {
  parameters: Record<string, string>;
  /** The clock moves to this time after the fixture has loaded. */
  laterTime?: string;
  expectedText: string;
}

const STALE_TIME = '2026-05-18T12:58:00Z';

const STATES: Record<string, DashboardState> = {
  live: { parameters: { fixture: 'demo' }, expectedText: 'Electricity price' },
  importing: {
    parameters: { fixture: 'no-battery', now: '2026-05-18T04:20:00Z' },
    expectedText: 'From grid',
  },
  night: {
    parameters: { fixture: 'first-day', now: '2026-05-18T20:30:00Z' },
    expectedText: 'Producing now',
  },
  'no-meter': {
    parameters: { fixture: 'no-meter' },
    expectedText: 'Estimated',
  },
  asleep: {
    parameters: { fixture: 'no-meter', now: '2026-05-18T23:30:00Z' },
    expectedText: 'Inverter asleep',
  },
  offline: {
    parameters: { fixture: 'first-day', network: 'offline' },
    laterTime: STALE_TIME,
    expectedText: 'min old',
  },
  'refused-key': {
    parameters: { fixture: 'first-day', inverter: 'auth' },
    laterTime: STALE_TIME,
    expectedText: 'Fix connection',
  },
  unreachable: {
    parameters: { fixture: 'first-day', inverter: 'unreachable' },
    laterTime: STALE_TIME,
    expectedText: "Solis can't be reached",
  },
  'rate-limited': {
    parameters: { fixture: 'first-day', inverter: 'rate_limited' },
    laterTime: '2026-05-18T12:12:00Z',
    expectedText: 'Solis is limiting requests',
  },
  'fallback-price': {
    parameters: { fixture: 'demo', prices: 'auth' },
    expectedText: 'Fix token',
  },
  backfill: {
    parameters: { fixture: 'backfilling' },
    expectedText: 'Loading your history',
  },
  unlinked: {
    parameters: { fixture: 'unlinked' },
    expectedText: 'Connect inverter',
  },
  restored: {
    parameters: { fixture: 'restored' },
    laterTime: '2026-05-20T09:00:00Z',
    expectedText: '1 day old',
  },
  connecting: {
    parameters: { fixture: 'connecting' },
    expectedText: 'No reading yet',
  },
  'polar-day': {
    parameters: { fixture: 'arctic', now: '2026-06-21T06:30:00Z' },
    expectedText: "The sun doesn't set today",
  },
  'polar-night': {
    parameters: { fixture: 'arctic', now: '2026-12-21T21:00:00Z' },
    expectedText: "The sun doesn't rise today",
  },
  tiny: { parameters: { fixture: 'tiny' }, expectedText: 'Producing now' },
  huge: { parameters: { fixture: 'huge' }, expectedText: 'Producing now' },
};

async function openState(page: Page, state: DashboardState) {
  await openApp(page, state.parameters);
  if (state.laterTime) {
    await expect(page.getByText(/^Updated/)).toBeVisible();
    await page.evaluate(now => window.devControls.setNow(now), state.laterTime);
  }
  await expect(page.getByText(state.expectedText)).toBeVisible();
}

for (const [name, state] of Object.entries(STATES)) {
  test(`dashboard: ${name}`, async ({ page }) => {
    await openState(page, state);
    await saveScreenshot(page, `dashboard-${name}`, { fullHeight: true });
  });
}

test('dashboard: site switcher', async ({ page }) => {
  await openApp(page, { fixture: 'demo' });
  await page.getByRole('button', { name: /Switch site/ }).click();
  await saveScreenshot(page, 'dashboard-site-switcher');
});

test("dashboard: tomorrow's prices on a narrow phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 1500 });
  await openApp(page, { fixture: 'demo' });
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('img', { name: /^Electricity costs/ }).hover();
  await page.mouse.down();
  await expect(page.getByText('Price', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'dashboard-narrow');
});
