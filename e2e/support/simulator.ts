import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

export const COSTS = { 'Panel cost': '2900', 'Battery cost': '4500' };

export async function openSimulator(page: Page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Upgrade simulator/ }).click();
}

export async function fillUpgrade(
  page: Page,
  textByLabel: Record<string, string>,
) {
  for (const [name, text] of Object.entries(textByLabel)) {
    const field = page.getByRole('textbox', { name });
    await field.fill(text);
    await field.blur();
  }
}

export async function saveScenario(page: Page, name: string) {
  await page.getByRole('button', { name: 'Save scenario' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByTestId('dialog')).toBeHidden();
}
