import { expect } from '@playwright/test';

import { openMoreRow, pressButton, selectOption } from '../support/controls';
import { openApp } from '../support/openApp';
import { test } from '../support/test';

test('the Dashboard uses the selected unit', async ({ page }) => {
  await openApp(page, { fixture: 'first-day' });
  await openMoreRow(page, /^Settings/);

  await pressButton(page, /^Units/);
  await selectOption(page, /^Megawatt-hours/);
  await pressButton(page, /^Manage sites/);
  await pressButton(page, /On the Dashboard$/);
  await pressButton(page, 'Show on the Dashboard');

  await expect(
    page.getByLabel(/^Produced today, [\d.]+\sMWh/).first(),
  ).toBeVisible();
});

test('deleting all data leads to Welcome, also after a restart', async ({
  page,
}) => {
  const restoreButton = page.getByRole('button', { name: 'Restore backup' });
  await openApp(page, { fixture: 'first-day' });
  await openMoreRow(page, /^Settings/);

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete all');
  await expect(restoreButton).toBeVisible();

  await openApp(page);
  await expect(restoreButton).toBeVisible();
});
