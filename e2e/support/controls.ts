import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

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

export async function openMoreRow(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, name);
}
