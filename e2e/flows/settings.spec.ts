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

test.describe("a dialog's backdrop", () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install({ time: '2026-05-18T12:00:00Z' });
    await openApp(page, { fixture: 'unlinked' });
    await openMoreRow(page, /^Settings/);
    await page.clock.pauseAt('2026-05-18T12:03:00Z');
    await pressButton(page, /^Theme/);
  });

  test('ignores the second tap of a double tap', async ({ page }) => {
    await page.clock.runFor(200);

    await page.mouse.click(8, 8);

    await expect(page.getByTestId('dialog')).toBeAttached();
  });

  test('dismisses it on a later tap', async ({ page }) => {
    await page.clock.runFor(1000);

    await page.mouse.click(8, 8);

    await expect(page.getByTestId('dialog')).not.toBeAttached();
  });
});
