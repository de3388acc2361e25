import { expect } from '@playwright/test';

import { fillFields, pressButton, selectOption } from '../support/controls';
import { openApp } from '../support/openApp';
import { addSite, SOLIS_FIELDS } from '../support/setupActions';
import { test } from '../support/test';

test('a new user gets from Welcome to a live Dashboard', async ({ page }) => {
  await openApp(page);

  await addSite(page);

  await fillFields(page, SOLIS_FIELDS);
  await pressButton(page, 'Find my plant');
  await selectOption(page, /kWp/);
  await pressButton(page, 'Test');

  await expect(page.getByText(/^Updated/)).toBeVisible();
  await expect(page.getByLabel(/^Producing now, [\d.]+\skW/)).toBeVisible();
});
