import { fillFields, openMoreRow, pressButton } from '../support/controls';
import { openApp } from '../support/openApp';
import { saveScreenshot } from '../support/saveScreenshot';
import {
  fillCostStep,
  PRICE_FIELDS,
  SYSTEM_FIELDS,
} from '../support/setupActions';
import { test } from '../support/test';

test('welcome and the steps of a new site', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Add site' }).waitFor();
  await saveScreenshot(page, 'welcome');

  await pressButton(page, 'Add site');
  await saveScreenshot(page, 'site-empty');
  await fillFields(page, SYSTEM_FIELDS);
  await saveScreenshot(page, 'site-system');
  await pressButton(page, /^Time zone/);
  await saveScreenshot(page, 'site-time-zone');
  await pressButton(page, 'Close');

  await pressButton(page, 'Next: tariff');
  await fillFields(page, { ...PRICE_FIELDS, 'Electricity price': '32' });
  await saveScreenshot(page, 'site-tariff-cents');
  await pressButton(page, /^Currency/);
  await saveScreenshot(page, 'site-currency');
  await pressButton(page, 'Close');

  await fillFields(page, PRICE_FIELDS);
  await pressButton(page, 'Next: cost');
  await fillCostStep(page);
  await saveScreenshot(page, 'site-cost');
  await pressButton(page, /^Install date/);
  await saveScreenshot(page, 'site-install-date');
});

test('site errors', async ({ page }) => {
  await openApp(page, { location: 'denied' });
  await pressButton(page, 'Add site');
  await fillFields(page, { 'Peak capacity': '9800' });
  await pressButton(page, 'Next: tariff');
  await pressButton(page, 'Use my location');
  await saveScreenshot(page, 'site-errors', { fullHeight: true });

  await pressButton(page, 'Back');
  await saveScreenshot(page, 'site-discard');
});

test('more and site details', async ({ page }) => {
  await openApp(page, { fixture: 'first-day' });
  await page.getByRole('tab', { name: 'More' }).click();
  await saveScreenshot(page, 'more');

  await openMoreRow(page, /^Site details/);
  await saveScreenshot(page, 'site-details', { fullHeight: true });
});
