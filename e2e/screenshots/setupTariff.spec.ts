import { TEST_PRICE_TOKEN } from '../../dev/testLogins';
import { captureState } from '../support/captureState';
import {
  fillFields,
  openMoreRow,
  pressButton,
  selectOption,
} from '../support/controls';
import { delayBatches } from '../support/delayBatches';
import { openApp } from '../support/openApp';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

test('a market tariff', async ({ page }) => {
  await openApp(page, { fixture: 'unlinked' });
  await openMoreRow(page, /^Tariff/);
  await selectOption(page, 'Market price');
  await fillFields(page, {
    Surcharge: '0.18',
    VAT: '19',
    'ENTSO-E token': TEST_PRICE_TOKEN,
  });
  await pressButton(page, 'Test token');
  await page.getByText('The token works').waitFor();
  await saveScreenshot(page, 'tariff-market', { fullHeight: true });

  await pressButton(page, /^Price zone/);
  await saveScreenshot(page, 'tariff-zones');
  await pressButton(page, 'Close');

  await pressButton(page, 'How to get a token');
  await saveScreenshot(page, 'tariff-instructions');
  await pressButton(page, 'Close');

  await fillFields(page, { 'ENTSO-E token': 'wrong-token' });
  await pressButton(page, 'Test token');
  await page.getByText('ENTSO-E refused the login').waitFor();
  await saveScreenshot(page, 'tariff-token-refused');
});

test('a tariff change of an unmetered site', async ({ page }) => {
  await openApp(page, { fixture: 'no-meter' });
  await openMoreRow(page, /^Tariff/);
  await fillFields(page, { 'Electricity price': '0.35' });
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'tariff-effective-date');

  await pressButton(page, 'Apply');
  await openMoreRow(page, /^Tariff/);
  await saveScreenshot(page, 'tariff-earlier', { fullHeight: true });

  await pressButton(page, /^Currency/);
  await fillFields(page, { Search: 'CHF' });
  await selectOption(page, /^CHF/);
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'tariff-currency-change');
});

test('token deletion', async ({ page }) => {
  await openApp(page, { fixture: 'demo' });
  await openMoreRow(page, /^Tariff/);
  await saveScreenshot(page, 'tariff-token-saved', { fullHeight: true });

  await pressButton(page, 'Delete token');
  await captureState(page, 'tariff-token-deletion', 'Delete the token?');
});

test('repricing progress', async ({ page }) => {
  await openApp(page, { fixture: 'demo' });
  await openMoreRow(page, /^Tariff/);
  await fillFields(page, { 'Feed-in tariff': '0.1' });
  await pressButton(page, 'Save');
  await selectOption(page, /^To all history/);

  await delayBatches(page);
  await pressButton(page, 'Apply');
  await captureState(page, 'tariff-repricing', 'Recalculating your savings');
});
