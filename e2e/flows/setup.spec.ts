import { expect } from '@playwright/test';

import { openApp } from '../support/openApp';
import {
  fillCostStep,
  fillFields,
  pressButton,
  PRICE_FIELDS,
  selectOption,
  SOLIS_FIELDS,
  SYSTEM_FIELDS,
} from '../support/setupActions';
import { test } from '../support/test';

test('a new user gets from Welcome to a live Dashboard', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Add site');
  await fillFields(page, SYSTEM_FIELDS);
  await pressButton(page, 'Next: tariff');
  await fillFields(page, PRICE_FIELDS);
  await pressButton(page, 'Next: cost');
  await fillCostStep(page);
  await pressButton(page, 'Save site');

  await fillFields(page, SOLIS_FIELDS);
  await pressButton(page, 'Find my plant');
  await selectOption(page, /kWp/);
  await pressButton(page, 'Test');

  await expect(page.getByText(/^Updated/)).toBeVisible();
  await expect(page.getByLabel(/^Producing now, [\d.]+\skW/)).toBeVisible();
});
