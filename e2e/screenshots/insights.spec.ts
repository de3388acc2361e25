import { expect } from '@playwright/test';

import { openApp } from '../support/openApp';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

const FIXTURES = [
  'demo',
  'no-meter',
  'paid-off',
  'zero-cost',
  'first-day',
  'backfilling',
  'connecting',
  'unlinked',
  'tiny',
  'huge',
];

for (const fixture of FIXTURES) {
  test(`insights: ${fixture}`, async ({ page }) => {
    await openApp(page, { fixture });
    await page.getByRole('tab', { name: 'Insights' }).click();

    await expect(page.getByRole('heading', { name: 'Insights' })).toBeVisible();
    await expect(page.getByText(/NaN|Infinity/)).toHaveCount(0);
    await saveScreenshot(page, `insights-${fixture}`, { fullHeight: true });
  });
}
