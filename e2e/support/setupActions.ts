import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/testLogins';
import { fillFields, pressButton, selectOption } from './controls';

export const SYSTEM_FIELDS = {
  Name: 'Home roof',
  'Peak capacity': '9.8',
  Tilt: '35',
  Direction: '180',
  Latitude: '48.137, 11.575',
};
const PRICE_FIELDS = {
  'Electricity price': '0.32',
  'Feed-in tariff': '0.08',
};
export const SOLIS_FIELDS = {
  'Key ID': TEST_LOGINS.solis.keyId,
  'Key secret': TEST_LOGINS.solis.keySecret,
};

export async function fillCostStep(page: Page) {
  await fillFields(page, { 'System cost': '15000' });
  await pressButton(page, /^Install date/);
  await selectOption(page, /^4 May 2026/);
}

/** Completes the three steps from Welcome, with a fixed price. */
export async function addSite(page: Page, systemFields = SYSTEM_FIELDS) {
  await pressButton(page, 'Add site');
  await fillFields(page, systemFields);
  await pressButton(page, 'Next: tariff');
  await fillFields(page, PRICE_FIELDS);
  await pressButton(page, 'Next: cost');
  await fillCostStep(page);
  await pressButton(page, 'Save site');
}
