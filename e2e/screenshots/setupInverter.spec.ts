import {
  fillFields,
  openMoreRow,
  pressButton,
  selectOption,
} from '../support/controls';
import { openApp } from '../support/openApp';
import { saveScreenshot } from '../support/saveScreenshot';
import { SOLIS_FIELDS } from '../support/setupActions';
import { test } from '../support/test';

test('linking an inverter', async ({ page }) => {
  await openApp(page, { fixture: 'unlinked' });
  await openMoreRow(page, /^Inverter/);
  await saveScreenshot(page, 'link-solis');

  await fillFields(page, SOLIS_FIELDS);
  await pressButton(page, 'Find my plant');
  await page.getByText('Choose your plant').waitFor();
  await saveScreenshot(page, 'link-plants');
  await selectOption(page, /kWp/);

  await selectOption(page, 'Sungrow');
  await saveScreenshot(page, 'link-sungrow', { fullHeight: true });
  await pressButton(page, /^How to get your keys/);
  await saveScreenshot(page, 'link-instructions');
  await pressButton(page, 'Close');

  await fillFields(page, {
    'App key': 'wrong-key',
    'Secret key': 'wrong-secret',
    'iSolarCloud account': 'owner@example.com',
    Password: 'wrong-password',
    'Plant ID': '5170042',
  });
  await pressButton(page, 'Test');
  await page.getByText('Sungrow refused the login').waitFor();
  await saveScreenshot(page, 'link-refused');
});

test('a pending connection test', async ({ page }) => {
  await openApp(page, { fixture: 'unlinked', inverter: 'pending' });
  await openMoreRow(page, /^Inverter/);
  await fillFields(page, { ...SOLIS_FIELDS, 'Plant ID': '42' });
  await pressButton(page, 'Test');
  await saveScreenshot(page, 'link-pending');
});

test('a linked inverter', async ({ page }) => {
  await openApp(page, { fixture: 'first-day' });
  await openMoreRow(page, /^Inverter/);
  await saveScreenshot(page, 'link-connected', { fullHeight: true });

  await pressButton(page, 'Disconnect inverter');
  await saveScreenshot(page, 'link-disconnect');
  await pressButton(page, 'Cancel');

  await fillFields(page, { 'Plant ID': '42' });
  await pressButton(page, 'Test');
  await saveScreenshot(page, 'link-switch-plant');
});
