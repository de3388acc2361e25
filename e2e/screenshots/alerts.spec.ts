import { enableAlerts, openAlerts } from '../support/alerts';
import { fillFields, pressButton } from '../support/controls';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

const ALERT_NAMES = [
  'Daily summary',
  'Inverter offline',
  'Low production',
  'Price spike',
];

test('the alerts and their dialogs', async ({ page }) => {
  await openAlerts(page, { fixture: 'demo' });
  await saveScreenshot(page, 'alerts-off');
  await enableAlerts(page, ALERT_NAMES);
  await saveScreenshot(page, 'alerts-on', { fullHeight: true });

  await pressButton(page, /^Summary time/);
  await saveScreenshot(page, 'alerts-time');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Production threshold/);
  await saveScreenshot(page, 'alerts-production-threshold');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Price threshold/);
  await saveScreenshot(page, 'alerts-price-threshold');
  await fillFields(page, { 'Alert me above': '45' });
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'alerts-price-threshold-error');
  await pressButton(page, 'Cancel');

  await page.setViewportSize({ width: 320, height: 568 });
  await saveScreenshot(page, 'alerts-narrow', { fullHeight: true });
});

test('a denied permission', async ({ page }) => {
  await openAlerts(page, { fixture: 'first-day', notifications: 'denied' });
  await saveScreenshot(page, 'alerts-denied');
});

test('an unlinked site with a fixed price', async ({ page }) => {
  await openAlerts(page, { fixture: 'unlinked' });
  await enableAlerts(page, ['Price spike']);
  await saveScreenshot(page, 'alerts-unlinked', { fullHeight: true });
});

test('a backup restored on a new phone', async ({ page }) => {
  await openAlerts(page, { fixture: 'restored' });
  await enableAlerts(page, ['Daily summary']);
  await page.evaluate(() => {
    window.devControls.setSwitch('notifications', 'undetermined');
    window.devControls.resumeApp();
  });
  await saveScreenshot(page, 'alerts-restored', { fullHeight: true });
});

test('a refused price token', async ({ page }) => {
  await openAlerts(page, { fixture: 'demo' });
  await enableAlerts(page, ['Price spike']);
  await page.evaluate(() => {
    window.devControls.setSwitch('prices', 'auth');
    window.devControls.setNow('2026-05-20T12:05:00Z');
  });
  await page.getByRole('button', { name: 'Enter token' }).waitFor();
  await saveScreenshot(page, 'alerts-token', { fullHeight: true });
});
