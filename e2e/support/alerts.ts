import type { Page } from '@playwright/test';

import { openMoreRow } from './controls';
import { openApp } from './openApp';

export async function openAlerts(
  page: Page,
  parameters: Record<string, string>,
) {
  await openApp(page, parameters);
  await openMoreRow(page, /^Alerts/);
}

export async function enableAlerts(page: Page, names: string[]) {
  for (const name of names) await page.getByRole('switch', { name }).check();
}
