import type { Page } from '@playwright/test';

import { enableAlerts } from './alerts';
import { openApp } from './openApp';
import { clickButton, openAssistant } from './orientation';
import {
  fillFields,
  openMoreRow,
  pressButton,
  PRICE_FIELDS,
  SYSTEM_FIELDS,
} from './setupActions';

/** Called once for each screen and dialog, while it is open. */
type Inspect = (screenName: string) => Promise<void>;

/** Opens the screen or dialog behind each button, inspects it and closes it. */
async function visitEach(
  page: Page,
  inspect: Inspect,
  closeLabelByButton: Record<string, string>,
) {
  for (const [name, closeLabel] of Object.entries(closeLabelByButton)) {
    await page.getByRole('button', { name }).first().click();
    await inspect(name);
    await pressButton(page, closeLabel);
  }
}

async function visitTab(page: Page, inspect: Inspect, name: string) {
  await page.getByRole('tab', { name }).click();
  await inspect(name);
}

async function visitSetup(page: Page, inspect: Inspect) {
  await openApp(page, { storage: 'key_lost' });
  await page.getByRole('button', { name: 'Start again' }).waitFor();
  await inspect('Recovery');

  await openApp(page);
  await page.getByRole('button', { name: 'Add site' }).waitFor();
  await inspect('Welcome');
  await pressButton(page, 'Add site');
  await pressButton(page, 'Next: tariff');
  await inspect('System step with errors');
  await fillFields(page, SYSTEM_FIELDS);
  await pressButton(page, 'Next: tariff');
  await fillFields(page, PRICE_FIELDS);
  await inspect('Tariff step');
  await pressButton(page, 'Next: cost');
  await inspect('Cost step');
  await visitEach(page, inspect, { 'Install date': 'Close' });
}

async function visitTabs(page: Page, inspect: Inspect) {
  await openApp(page, { fixture: 'demo' });
  await visitTab(page, inspect, 'Dashboard');
  await visitEach(page, inspect, { 'Switch site': 'Close' });
  await visitTab(page, inspect, 'History');
  await visitTab(page, inspect, 'Calendar');
  await visitEach(page, inspect, { 'Select date': 'Close', '16 May': 'Back' });
  await visitTab(page, inspect, 'Insights');
  await visitTab(page, inspect, 'More');
  await visitEach(page, inspect, {
    'Upgrade simulator': 'Back',
    Reports: 'Back',
    'Site details': 'Back',
    Inverter: 'Back',
    Tariff: 'Back',
  });

  await openMoreRow(page, /^Alerts/);
  await enableAlerts(page, ['Daily summary', 'Low production', 'Price spike']);
  await inspect('Alerts');
  await visitEach(page, inspect, {
    'Summary time': 'Cancel',
    'Production threshold': 'Cancel',
    'Price threshold': 'Cancel',
  });
}

async function visitSettings(page: Page, inspect: Inspect) {
  await openApp(page, { fixture: 'unlinked' });
  await openMoreRow(page, /^Settings/);
  await inspect('Settings');
  await visitEach(page, inspect, {
    Language: 'Close',
    Theme: 'Close',
    'Refresh interval': 'Cancel',
    'Delete all data': 'Cancel',
    'Backup and restore': 'Back',
  });

  await pressButton(page, /^Manage sites/);
  await inspect('Sites');
  await visitEach(page, inspect, { kWp: 'Back' });
  await pressButton(page, 'Back');

  await pressButton(page, /^About/);
  await inspect('About');
  await visitEach(page, inspect, { 'Open-source licences': 'Back' });
}

async function visitOrientation(page: Page, inspect: Inspect) {
  await openAssistant(page);
  await page.getByRole('button', { name: 'Got it' }).waitFor();
  await inspect('Orientation help');
  await clickButton(page, 'Got it');
  await inspect('Find north');
  await clickButton(page, 'Find north');
  await page.getByText('Turn 17° clockwise').waitFor();
  await inspect('Assistant');
  await visitEach(page, inspect, { 'Target:': 'Cancel' });
  await clickButton(page, 'Hold reading');
  await visitEach(page, inspect, { 'Save to site': 'Cancel' });
  await clickButton(page, 'Measure again');

  await clickButton(page, 'Calibration');
  await inspect('Calibration');
  await visitEach(page, inspect, {
    'Calibrate compass': 'Back',
    'Calibrate level': 'Back',
    'North from the sun': 'Back',
  });
}

/** Together they open every screen and the main dialogs. */
export const SCREEN_VISITS = {
  setup: visitSetup,
  tabs: visitTabs,
  settings: visitSettings,
  orientation: visitOrientation,
};
