import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { TEST_LOGINS, TEST_PRICE_TOKEN } from '../../dev/testLogins';
import { enableAlerts } from '../support/alerts';
import {
  downloadBackup,
  openBackupScreen,
  pickBackupFile,
} from '../support/backupActions';
import {
  fillFields,
  openMoreRow,
  pressButton,
  selectOption,
} from '../support/controls';
import { openApp } from '../support/openApp';
import { shareReport } from '../support/reports';
import {
  addSite,
  fillCostStep,
  SOLIS_FIELDS,
  SYSTEM_FIELDS,
} from '../support/setupActions';
import { test } from '../support/test';

/** Returns the first decimal number in the figure's label. */
async function readFigure(page: Page, name: RegExp) {
  const label = await page
    .getByRole('group', { name })
    .getAttribute('aria-label');
  const [figure] = label?.match(/\d+\.\d+/) ?? [];
  if (!figure) throw new Error(`The label "${label}" has no decimal number`);
  return figure;
}

async function readTodayFigures(page: Page) {
  return {
    production: await readFigure(page, /^Produced today, \d/),
    savings: await readFigure(page, /^Saved today/),
  };
}

async function openTodayHistory(page: Page) {
  await page.getByRole('tab', { name: 'History' }).click();
  await selectOption(page, 'Day');
}

test('a Swedish homeowner gets market prices in kronor', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Add site');
  await fillFields(page, { ...SYSTEM_FIELDS, Latitude: '59.33, 18.07' });
  await pressButton(page, 'Next: tariff');
  await selectOption(page, 'Market price');
  await fillFields(page, {
    'Fallback price': '1,85',
    'Feed-in tariff': '0,60',
    'Exchange rate': '11,2',
    Surcharge: '0,75',
    VAT: '25%',
    'ENTSO-E token': ` ${TEST_PRICE_TOKEN} `,
  });
  await pressButton(page, 'Next: cost');
  await fillCostStep(page);
  await pressButton(page, 'Save site');
  await fillFields(page, SOLIS_FIELDS);
  await pressButton(page, 'Find my plant');
  await selectOption(page, /Home roof/);
  await pressButton(page, 'Test');

  await expect(page.getByLabel(/^Highest at [\d:]+, SEK\s\d/)).toBeVisible();
});

test('an Australian installer without keys gets a forecast', async ({
  page,
}) => {
  await openApp(page);

  await addSite(page, {
    ...SYSTEM_FIELDS,
    Direction: '0',
    Latitude: '-33.87, 151.21',
  });
  await pressButton(page, 'Connect later');

  await expect(
    page.getByLabel(/^Forecast for today, 3\d\.\d\skWh/),
  ).toBeVisible();
});

test('a site manager reconnects Sungrow after a restore', async ({ page }) => {
  const { appKey, secretKey, account, password } = TEST_LOGINS.sungrow;
  await openApp(page, { fixture: 'no-battery' });
  await openBackupScreen(page);
  await pickBackupFile(page, await downloadBackup(page));
  await pressButton(page, 'Restore');

  await pressButton(page, 'Enter keys');
  await fillFields(page, {
    'App key': appKey,
    'Secret key': secretKey,
    'iSolarCloud account': account,
    Password: password,
  });
  await pressButton(page, 'Test');

  await expect(page.getByRole('button', { name: 'Refresh' })).toBeEnabled();
});

test.describe("the Dashboard's figures for today", () => {
  test.beforeEach(({ page }) => openApp(page, { fixture: 'demo' }));

  test('equal those of History', async ({ page }) => {
    const expected = await readTodayFigures(page);

    await openTodayHistory(page);

    expect({
      production: await readFigure(page, /^Produced,/),
      savings: await readFigure(page, /^Saved,/),
    }).toEqual(expected);
  });

  test('equal those of the daily summary', async ({ page }) => {
    const { production, savings } = await readTodayFigures(page);

    await openMoreRow(page, /^Alerts/);
    await enableAlerts(page, ['Daily summary']);

    await expect
      .poll(() =>
        page.evaluate(
          () => window.devControls.listScheduledNotifications()[0]?.body,
        ),
      )
      .toContain(`${production}\u00A0kWh produced and €${savings} saved`);
  });

  test('equal those of the PDF', async ({ page }) => {
    const { production, savings } = await readTodayFigures(page);

    await openTodayHistory(page);
    await pressButton(page, 'Share a report');
    await page.setContent((await shareReport(page, 'PDF')).text);

    await expect(page.locator('body')).toContainText(
      new RegExp(`Produced\\s*${production}.*?Saved\\s*€${savings}`, 's'),
    );
  });
});
