import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { openMoreRow, pressButton } from './controls';

export const COSTS = { 'Panel cost': '2900', 'Battery cost': '4500' };

export async function openSimulator(page: Page) {
  await openMoreRow(page, /^Upgrade simulator/);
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
  await pressButton(page, 'Save scenario');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
  await expect(page.getByTestId('dialog')).toBeHidden();
}
