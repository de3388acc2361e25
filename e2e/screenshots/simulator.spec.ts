import { expect } from '@playwright/test';

import { openApp } from '../support/openApp';
import { saveScreenshot } from '../support/saveScreenshot';
import {
  COSTS,
  fillUpgrade,
  openSimulator,
  saveScenario,
} from '../support/simulator';
import { test } from '../support/test';

const FIELDS_BY_FIXTURE = {
  demo: COSTS,
  unlinked: COSTS,
  'no-meter': COSTS,
  backfilling: COSTS,
  'first-day': COSTS,
  tiny: { 'Panel cost': '250', 'Battery cost': '300' },
  huge: { 'Panel cost': '210000', 'Battery cost': '320000' },
};

for (const [fixture, fields] of Object.entries(FIELDS_BY_FIXTURE)) {
  test(`simulator: ${fixture}`, async ({ page }) => {
    await openApp(page, { fixture });
    await openSimulator(page);
    await fillUpgrade(page, fields);

    await expect(page.getByText(/NaN|Infinity/)).toHaveCount(0);
    await saveScreenshot(page, `simulator-${fixture}`, { fullHeight: true });
  });
}

test('simulator: inputs', async ({ page }) => {
  await openApp(page, { fixture: 'no-battery' });
  await openSimulator(page);
  await saveScreenshot(page, 'simulator-initial');

  await fillUpgrade(page, { 'Added panels': '0', 'Added battery': '0' });
  await saveScreenshot(page, 'simulator-no-upgrade');

  await fillUpgrade(page, {
    'Added panels': '3',
    'Added battery': '10',
    ...COSTS,
  });
  await saveScreenshot(page, 'simulator-result');

  await fillUpgrade(page, { 'Added panels': '0.5', 'Added battery': '0' });
  await saveScreenshot(page, 'simulator-unused-cost');

  await fillUpgrade(page, {
    'Added panels': '3000',
    'Added battery': '5',
    'Battery cost': '',
  });
  await saveScreenshot(page, 'simulator-invalid');
});

test('simulator: scenarios', async ({ page }) => {
  await openApp(page, { fixture: 'unlinked' });
  await openSimulator(page);
  await page.getByRole('button', { name: 'Saved scenarios' }).click();
  await saveScreenshot(page, 'simulator-no-scenarios');
  await page.getByRole('button', { name: 'Close' }).click();

  await fillUpgrade(page, COSTS);
  await saveScenario(page, 'Garage roof and a battery');
  await page.getByRole('button', { name: 'Save scenario' }).click();
  await saveScreenshot(page, 'simulator-save');

  await page.getByRole('textbox', { name: 'Name' }).fill('Second quote');
  await page.getByRole('button', { name: 'Save as a new scenario' }).click();
  await page.getByRole('button', { name: 'Saved scenarios' }).click();
  await saveScreenshot(page, 'simulator-scenarios');
});

test('simulator and insights: narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { fixture: 'huge' });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await saveScreenshot(page, 'insights-narrow', { fullHeight: true });

  await openSimulator(page);
  await fillUpgrade(page, FIELDS_BY_FIXTURE.huge);
  await saveScreenshot(page, 'simulator-narrow', { fullHeight: true });
});
