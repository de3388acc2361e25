import { expect } from '@playwright/test';

import { openApp } from '../support/openApp';
import {
  COSTS,
  fillUpgrade,
  openSimulator,
  saveScenario,
} from '../support/simulator';
import { test } from '../support/test';

test('an owner checks the payback, saves an upgrade and reopens it', async ({
  page,
}) => {
  await openApp(page, { fixture: 'no-battery' });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(
    page.getByText(/^Pays for itself around \w+ 20\d\d$/),
  ).toBeVisible();

  await openSimulator(page);
  await fillUpgrade(page, {
    'Added panels': '3.275',
    'Added battery': '25.6',
    ...COSTS,
  });
  await expect(
    page.getByRole('group', { name: /^Payback, your history, Year \d+$/ }),
  ).toBeVisible();
  await saveScenario(page, 'Garage roof');

  await page.getByRole('button', { name: 'Back' }).click();
  await page
    .getByRole('button', { name: 'Upgrade simulator, 1 saved scenario' })
    .click();
  await page.getByRole('button', { name: 'Saved scenarios' }).click();
  await page.getByRole('button', { name: /^Garage roof/ }).click();

  await expect(page.getByRole('textbox', { name: 'Added panels' })).toHaveValue(
    '3.275',
  );
  await expect(
    page.getByRole('textbox', { name: 'Added battery' }),
  ).toHaveValue('25.6');
});

test('the result stays visible on a small phone while a slider moves', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { fixture: 'unlinked' });
  await openSimulator(page);
  await fillUpgrade(page, { 'Added panels': '0' });

  await page.getByRole('slider', { name: 'Battery' }).hover();
  await page.mouse.down();
  await page.mouse.move(1, 300, { steps: 10 });

  await expect(page.getByText('Up to €0 a year')).toBeInViewport();
});
