import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import { TEST_LOGINS } from '../../dev/testLogins';

export const SYSTEM_FIELDS = {
  Name: 'Home roof',
  'Peak capacity': '9.8',
  Tilt: '35',
  Direction: '180',
  Latitude: '48.137, 11.575',
};
export const PRICE_FIELDS = {
  'Electricity price': '0.32',
  'Feed-in tariff': '0.08',
};
export const SOLIS_FIELDS = {
  'Key ID': TEST_LOGINS.solis.keyId,
  'Key secret': TEST_LOGINS.solis.keySecret,
};

/** A string also matches a list row, whose label continues with its value. */
export function getButton(page: Page, name: string | RegExp) {
  if (name instanceof RegExp) return page.getByRole('button', { name });

  // Playwright normalizes the non-breaking spaces of an accessible name.
  const pattern = escapeRegExp(name.replace(/\s/g, ' '));
  return page.getByRole('button', { name: new RegExp(`^${pattern}(,|$)`) });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name }).first().click();
}

export async function fillFields(
  page: Page,
  textByLabel: Record<string, string>,
) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function fillCostStep(page: Page) {
  await fillFields(page, { 'System cost': '15000' });
  await pressButton(page, /^Install date/);
  await page.getByTestId('react-native-paper-dates-day-2026-4-4').click();
  await pressButton(page, 'Done');
}

export async function openMoreRow(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, name);
}
